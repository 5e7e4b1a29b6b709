import { ApiError, findLibraryPrompt, MAX_OPEN_QUESTIONS_PER_MEMBER } from '@oftentold/contracts';
import type { MemberActor } from '../../infrastructure/http/authorization';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { listRecorderUserIds } from '../billing/entitlement-service';
import { requirePersonRow } from '../persons/person-repository';
import { createVersionQuestion, DEFAULT_RECORDING_QUESTION } from './gap-questions';
import { lockFamilyPrompts } from './gap-repository';
import { isRemembrance } from './life-record';
import {
  findLinkedPersonId,
  findStoryTellerName,
  insertPrompt,
  listOpenQuestions,
  markRecordingRequested,
  type OpenQuestion,
} from './prompt-repository';
import { parsePromptText } from './quotation-rules';

type Question = Omit<OpenQuestion, 'id'>;

/** Returns the id of the caller's identical open question, or else of a new one. */
function saveQuestion(
  { database, clock }: ServerDependencies,
  actor: MemberActor,
  question: Question,
): Promise<string> {
  const { familyId, userId } = actor;
  return database.transaction().execute(async (transaction) => {
    await lockFamilyPrompts(transaction, familyId);
    const target =
      question.targetPersonId &&
      (await requirePersonRow(transaction, { familyId, personId: question.targetPersonId }));
    const openQuestions = await listOpenQuestions(transaction, actor);
    const duplicate = openQuestions.find(
      ({ text, targetPersonId, sourceStoryId }) =>
        text === question.text &&
        targetPersonId === question.targetPersonId &&
        sourceStoryId === question.sourceStoryId,
    );
    if (duplicate) return duplicate.id;
    if (openQuestions.length >= MAX_OPEN_QUESTIONS_PER_MEMBER) {
      throw new ApiError(
        'limit_exceeded',
        `userId ${userId} has reached MAX_OPEN_QUESTIONS_PER_MEMBER ${MAX_OPEN_QUESTIONS_PER_MEMBER}`,
      );
    }

    const now = clock.getNow();
    return insertPrompt(transaction, {
      ...question,
      familyId,
      kind: 'member_question',
      askedByUserId: userId,
      isRemembrance: target ? isRemembrance(target, now.getUTCFullYear()) : false,
      createdAt: now,
    });
  });
}

export function askQuestion(
  dependencies: ServerDependencies,
  actor: MemberActor,
  question: { targetPersonId: string; text: string },
): Promise<string> {
  return saveQuestion(dependencies, actor, { ...question, sourceStoryId: null });
}

export async function requestStoryVersion(
  dependencies: ServerDependencies,
  actor: MemberActor,
  { storyId, targetPersonId }: { storyId: string; targetPersonId: string },
): Promise<string> {
  const tellerName = await findStoryTellerName(dependencies.database, actor.familyId, storyId);
  if (!tellerName)
    throw new ApiError('not_found', `storyId ${storyId} names no story of the family`);
  return saveQuestion(dependencies, actor, {
    targetPersonId,
    sourceStoryId: storyId,
    text: createVersionQuestion(tellerName),
  });
}

/** An open prompt of the family is passed on as it is. Any other question becomes a new prompt. */
export async function requestRecording(
  dependencies: ServerDependencies,
  actor: MemberActor,
  { promptId, promptText }: { promptId: string | null; promptText: string | null },
): Promise<{ promptId: string; hasRecorder: boolean }> {
  const { database, clock } = dependencies;
  const recorderUserIds = await listRecorderUserIds(database, actor.familyId, clock.getNow());
  const hasRecorder = recorderUserIds.some((userId) => userId !== actor.userId);
  if (promptId && (await markRecordingRequested(database, actor, promptId)))
    return { promptId, hasRecorder };

  const libraryText = promptId ? findLibraryPrompt(promptId)?.text : undefined;
  const questionId = await saveQuestion(dependencies, actor, {
    targetPersonId: await findLinkedPersonId(database, actor),
    sourceStoryId: null,
    text: libraryText ?? parsePromptText(promptText ?? DEFAULT_RECORDING_QUESTION).text,
  });
  await markRecordingRequested(database, actor, questionId);
  return { promptId: questionId, hasRecorder };
}
