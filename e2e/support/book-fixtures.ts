import type { Page } from '@playwright/test';
import { addPerson, createFamily } from '../../apps/server/test/account-fixtures';
import { createSilentWav } from '../../apps/server/test/media-fixtures';
import { addStory, LISBON, type StoryFixture } from '../../apps/server/test/story-fixtures';
import type { Backend } from './backend';

export const TRUNK_TITLE = 'One trunk and a sewing machine';
export const TRUNK_SENTENCES = [
  'We came down to Lisbon the summer I turned twenty-two.',
  'Ben carried the trunk all the way up the hill.',
  'I would not let go of the sewing machine, not for anyone.',
];

const WAVEFORM = Buffer.from(
  Array.from({ length: 120 }, (_value, index) => {
    const level = Math.abs(Math.sin(index / 7) * Math.cos(index / 2.3));
    return Math.round(12 + 88 * level);
  }),
);

/** Ada, born 1940, with one playable story about Lisbon in 1962 that names Ben. */
export async function createBookFixture(backend: Backend, fields: Partial<StoryFixture> = {}) {
  const family = await createFamily(backend, { plan: 'legacy', name: 'The Costas' });
  const adaId = await addPerson(backend, family, { displayName: 'Ada Costa', birthYear: 1940 });
  const benId = await addPerson(backend, family, { displayName: 'Ben', birthYear: 1936 });
  const tomasId = await addPerson(backend, family, { displayName: 'Tomás', birthYear: 1955 });
  const addAdaStory = (fixture: Partial<StoryFixture>) =>
    addStory(backend, family, { tellerPersonId: adaId, durationSec: 245, ...fixture });

  const storyId = await addAdaStory({
    title: TRUNK_TITLE,
    yearStart: 1962,
    dateEvidence: 'the summer I turned twenty-two',
    places: [LISBON],
    mentionedPersonIds: [benId],
    sentenceTexts: TRUNK_SENTENCES,
    durationSec: 15,
    audio: createSilentWav(15),
    ...fields,
  });
  await backend.database
    .updateTable('recordings')
    .set({ waveform: WAVEFORM })
    .where('id', '=', storyId)
    .execute();

  // Inserting a revision clears these columns, so they are set afterwards.
  await backend.database
    .updateTable('stories')
    .set({
      nameSpans: JSON.stringify([
        { sentenceIndex: 1, startIndex: 0, endIndex: 3, personId: benId },
      ]),
      splitSentenceIndexes: fields.splitSentenceIndexes ?? [],
    })
    .where('id', '=', storyId)
    .execute();

  function addSameMomentStory() {
    return addStory(backend, family, {
      tellerPersonId: tomasId,
      title: 'The day the Costas arrived',
      yearStart: 1962,
      places: [LISBON],
      sentenceTexts: [
        'My mother always said the whole street came out to look.',
        'I was seven, and all I remember is the black iron wheel of that machine.',
        'Nobody was allowed to touch it.',
      ],
      audio: createSilentWav(15),
    });
  }

  return { family, adaId, benId, tomasId, storyId, addAdaStory, addSameMomentStory };
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}
