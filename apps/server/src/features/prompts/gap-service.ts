import { ApiError, type Gaps, type MentionGap } from '@oftentold/contracts';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { createMentionQuestion } from './gap-questions';
import { listGapPrompts, listUntoldMentions } from './gap-repository';
import { describeLifeDecades, type Gap, getGapKey } from './gap-rules';
import { isRemembrance } from './life-record';
import { loadLifeRecords } from './life-record-repository';

/** Gaps are derived on every request, so the answer does not wait for gap detection. */
export async function getGaps(
  { database, clock }: ServerDependencies,
  { familyId, personId }: { familyId: string; personId: string },
): Promise<Gaps> {
  const currentYear = clock.getNow().getUTCFullYear();
  const mentions = await listUntoldMentions(database, { familyId, tellerPersonId: personId });
  const scope = { familyId, personIds: [personId, ...mentions.map((mention) => mention.personId)] };
  const [records, prompts] = await Promise.all([
    loadLifeRecords(database, scope),
    listGapPrompts(database, scope),
  ]);

  const recordsById = new Map(records.map((record) => [record.id, record]));
  const record = recordsById.get(personId);
  if (!record)
    throw new ApiError('not_found', `personId ${personId} names no person of the family`);

  const openPrompts = prompts.filter((prompt) => prompt.state === 'open');
  const promptIds = new Map(openPrompts.map((prompt) => [getGapKey(prompt), prompt.id]));
  const findPromptId = (gap: Gap): string | null => promptIds.get(getGapKey(gap)) ?? null;

  const mentionGaps = mentions.flatMap((mention): MentionGap[] => {
    const mentioned = recordsById.get(mention.personId);
    if (!mentioned) return [];
    return [
      {
        ...mention,
        displayName: mentioned.displayName,
        isRemembrance: isRemembrance(mentioned, currentYear),
        question: createMentionQuestion(mentioned, record.displayName, currentYear),
        promptId: findPromptId({ targetPersonId: mentioned.id, kind: 'gap_mention', decade: null }),
      },
    ];
  });

  return {
    birthYear: record.birthYear,
    isRemembrance: isRemembrance(record, currentYear),
    decades: describeLifeDecades(record, currentYear).map((entry) => ({
      ...entry,
      promptId:
        entry.question &&
        findPromptId({ targetPersonId: personId, kind: 'gap_decade', decade: entry.decade }),
    })),
    mentionGaps,
  };
}
