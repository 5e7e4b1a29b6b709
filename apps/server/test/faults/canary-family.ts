import { randomUUID } from 'node:crypto';
import { routes } from '@oftentold/contracts';
import sharp from 'sharp';
import { addMember, addPerson, createFamily, type TestFamily } from '../account-fixtures';
import { uploadAttachment } from '../attachment-fixtures';
import { addStory, LISBON } from '../story-fixtures';
import type { TestServer } from '../test-server';

export interface CanaryFamily extends TestFamily {
  /** One id per kind of resource, under the name that routes give it. */
  ids: Record<string, string>;
}

const PHOTO = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
  .jpeg()
  .toBuffer();

/** Creates a family with one resource of every kind. Every text in it contains `canary`. */
export async function createCanaryFamily(
  server: TestServer,
  canary: string,
): Promise<CanaryFamily> {
  const family = await createFamily(server, { name: canary, plan: 'family_legacy' });
  const { familyId, owner } = family;
  const member = await addMember(server, family, { displayName: canary });
  const personId = await addPerson(server, family, {
    displayName: canary,
    aliases: [canary],
    birthYear: 1940,
  });
  const duplicatePersonId = await addPerson(server, family, { displayName: `${canary} Junior` });
  const storyId = await addStory(server, family, {
    tellerPersonId: personId,
    title: canary,
    yearStart: 1962,
    sentenceTexts: [`${canary} came home.`, `${canary} left again.`],
    places: [{ ...LISBON, name: canary }],
    mentionedPersonIds: [duplicatePersonId],
    audio: Buffer.from(canary),
  });
  const attachmentId = await uploadAttachment(server, family, {
    storyId,
    bytes: PHOTO,
    caption: canary,
  });
  const params = { familyId };
  const invite = await owner.callRoute(routes.createInvite, { params, body: { personId } });
  await owner.callRoute(routes.askQuestion, {
    params,
    body: { targetPersonId: personId, text: `Where was ${canary}?` },
  });
  await owner.callRoute(routes.assignSeat, { params: { familyId, userId: member.userId } });
  const archive = await owner.callRoute(routes.createArchiveExport, { params });
  await server.runJobs();

  const story = await owner.callRoute(routes.getStory, { params: { familyId, storyId } });
  const prompt = await server.database
    .selectFrom('prompts')
    .select('id')
    .where('familyId', '=', familyId)
    .executeTakeFirstOrThrow();
  await server.database
    .insertInto('qrLinks')
    .values({ token: randomUUID(), familyId, createdBy: owner.userId, personId, storyId })
    .execute();
  const passkeyId = randomUUID();
  await server.database
    .insertInto('passkeys')
    .values({
      id: passkeyId,
      userId: owner.userId,
      credentialId: passkeyId,
      publicKey: PHOTO,
      signatureCount: 0,
      deviceName: canary,
      createdAt: new Date(),
    })
    .execute();
  return {
    ...family,
    ids: {
      familyId,
      userId: member.userId,
      personId,
      duplicatePersonId,
      storyId,
      revisionId: story.revisionId!,
      placeId: story.places[0]!.id,
      mediaFileId: story.media.files[0]!.id,
      attachmentId,
      inviteId: invite.id,
      promptId: prompt.id,
      passkeyId,
      exportId: archive.id,
    },
  };
}
