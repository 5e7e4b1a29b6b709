import type { Database } from '../../infrastructure/database/database';
import { enqueueBackgroundJobs } from '../../infrastructure/queue/jobs';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import {
  deletePrompts,
  listFamilyIds,
  listGapPrompts,
  lockFamilyPrompts,
  markGapPromptsAnswered,
  type StoredGapPrompt,
  upsertOpenGapPrompts,
} from './gap-repository';
import { type GapPrompt, getGapKey, isGapFilled, planGapPrompts } from './gap-rules';
import { loadLifeRecords, type PersonScope } from './life-record-repository';
import { detectGapsJob } from './prompt-jobs';
import { updateQuestionStates } from './prompt-repository';

const FAMILY_BATCH_SIZE = 500;

function isUpToDate(stored: StoredGapPrompt | undefined, planned: GapPrompt): boolean {
  return (
    stored?.state === 'open' &&
    stored.text === planned.text &&
    stored.isRemembrance === planned.isRemembrance &&
    stored.sourceStoryId === planned.sourceStoryId
  );
}

/** Makes the stored prompts match the rules. The caller holds `lockFamilyPrompts`. */
export async function reconcileGapPrompts(
  transaction: Database,
  scope: PersonScope,
  now: Date,
): Promise<void> {
  const records = await loadLifeRecords(transaction, scope);
  const storedPrompts = await listGapPrompts(transaction, scope);

  const closedGapKeys = new Set(
    storedPrompts
      .filter((prompt) => prompt.state === 'dismissed' || prompt.hasAnswer)
      .map(getGapKey),
  );
  const context = { currentYear: now.getUTCFullYear(), closedGapKeys };
  const plannedPrompts = records.flatMap((record) => planGapPrompts(record, context));
  const plannedKeys = new Set(plannedPrompts.map(getGapKey));

  const recordsById = new Map(records.map((record) => [record.id, record]));
  const answeredIds: string[] = [];
  const obsoleteIds: string[] = [];
  for (const prompt of storedPrompts) {
    if (prompt.state !== 'open' || plannedKeys.has(getGapKey(prompt))) continue;
    const record = recordsById.get(prompt.targetPersonId);
    const isAnswered = prompt.hasAnswer || (record !== undefined && isGapFilled(record, prompt));
    (isAnswered ? answeredIds : obsoleteIds).push(prompt.id);
  }
  await markGapPromptsAnswered(transaction, answeredIds);
  await deletePrompts(transaction, obsoleteIds);

  const storedByKey = new Map(storedPrompts.map((prompt) => [getGapKey(prompt), prompt]));
  const prompts = plannedPrompts.filter(
    (prompt) => !isUpToDate(storedByKey.get(getGapKey(prompt)), prompt),
  );
  await upsertOpenGapPrompts(transaction, { familyId: scope.familyId, prompts, now });
}

export function detectGaps(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  familyId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockFamilyPrompts(transaction, familyId);
    await reconcileGapPrompts(transaction, { familyId }, clock.getNow());
    await updateQuestionStates(transaction, familyId);
  });
}

export async function enqueueNightlyGapDetection(database: Database): Promise<void> {
  let familyIds: string[] = [];
  do {
    familyIds = await listFamilyIds(database, {
      afterId: familyIds.at(-1),
      limit: FAMILY_BATCH_SIZE,
    });
    const payloads = familyIds.map((familyId) => ({ familyId }));
    await enqueueBackgroundJobs(database, detectGapsJob, payloads);
  } while (familyIds.length === FAMILY_BATCH_SIZE);
}
