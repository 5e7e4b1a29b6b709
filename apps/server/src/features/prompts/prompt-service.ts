import { ApiError, findLibraryPrompt, type Prompt, type PromptInbox } from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import type { MemberActor } from '../../infrastructure/http/authorization';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { findAllowance } from '../billing/entitlement-service';
import { requirePersonRow } from '../persons/person-repository';
import { reconcileGapPrompts } from './gap-detection';
import { lockFamilyPrompts } from './gap-repository';
import {
  findPromptAccess,
  listAddressedPrompts,
  listAskedPrompts,
  listTargetPrompts,
  type PromptAccess,
  type Recipient,
} from './inbox-repository';
import { deleteLibraryDismissal, insertLibraryDismissal, updatePrompt } from './prompt-repository';

async function getRecipient(
  { database, clock }: ServerDependencies,
  { familyId, userId }: MemberActor,
): Promise<Recipient> {
  const allowance = await findAllowance(database, userId, clock.getNow());
  return { familyId, userId, isRecorder: allowance !== undefined };
}

export async function getPromptInbox(
  dependencies: ServerDependencies,
  actor: MemberActor,
): Promise<PromptInbox> {
  const recipient = await getRecipient(dependencies, actor);
  const [addressed, askedPrompts] = await Promise.all([
    listAddressedPrompts(dependencies.database, recipient),
    listAskedPrompts(dependencies.database, recipient),
  ]);
  return { ...addressed, askedPrompts };
}

export async function listPersonPrompts(
  database: Database,
  { familyId, userId }: MemberActor,
  personId: string,
): Promise<Prompt[]> {
  await requirePersonRow(database, { familyId, personId });
  return listTargetPrompts(database, { familyId, userId, personId });
}

/** Runs `change` under the family's lock, for a prompt that the caller may dismiss or restore. */
async function changeFamilyPrompt(
  dependencies: ServerDependencies,
  { actor, promptId }: { actor: MemberActor; promptId: string },
  change: (transaction: Database, prompt: PromptAccess) => Promise<void>,
): Promise<void> {
  const recipient = await getRecipient(dependencies, actor);
  await dependencies.database.transaction().execute(async (transaction) => {
    await lockFamilyPrompts(transaction, actor.familyId);
    const prompt = await findPromptAccess(transaction, recipient, promptId);
    if (!prompt)
      throw new ApiError('not_found', `promptId ${promptId} names no prompt of the family`);
    if (!prompt.isInvolved) {
      throw new ApiError(
        'not_permitted',
        `promptId ${promptId} is neither addressed to the caller nor asked by the caller`,
      );
    }
    await change(transaction, prompt);
  });
}

export function dismissPrompt(
  dependencies: ServerDependencies,
  actor: MemberActor,
  promptId: string,
): Promise<void> {
  if (findLibraryPrompt(promptId)) {
    return insertLibraryDismissal(dependencies.database, { userId: actor.userId, promptId });
  }
  return changeFamilyPrompt(dependencies, { actor, promptId }, async (transaction, prompt) => {
    if (prompt.state !== 'open') return;
    // Without its source story, a dismissed mention prompt survives the purge of that story.
    const source = prompt.kind === 'gap_mention' ? { sourceStoryId: null } : {};
    await updatePrompt(transaction, promptId, { state: 'dismissed', ...source });
  });
}

export function restorePrompt(
  dependencies: ServerDependencies,
  actor: MemberActor,
  promptId: string,
): Promise<void> {
  if (findLibraryPrompt(promptId)) {
    return deleteLibraryDismissal(dependencies.database, { userId: actor.userId, promptId });
  }
  return changeFamilyPrompt(dependencies, { actor, promptId }, async (transaction, prompt) => {
    if (prompt.state !== 'dismissed') return;
    if (prompt.kind === 'member_question' || prompt.targetPersonId === null) {
      await updatePrompt(transaction, promptId, { state: 'open' });
      return;
    }
    // Another prompt may have opened for the target since. Detection chooses which one is open.
    await updatePrompt(transaction, promptId, { state: 'answered' });
    const scope = { familyId: actor.familyId, personIds: [prompt.targetPersonId] };
    await reconcileGapPrompts(transaction, scope, dependencies.clock.getNow());
  });
}
