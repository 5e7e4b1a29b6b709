import {
  LIBRARY_PROMPTS,
  type LibraryProgress,
  type LibraryPrompt,
  type LifeStage,
} from '@oftentold/contracts';

export const EMPTY_PROGRESS: LibraryProgress = { dismissedPromptIds: [], answers: [] };

/** Coprime with LIBRARY_PROMPTS.length, so the daily index covers every prompt before it repeats. */
const DAILY_STRIDE = 101;

interface LibraryEntry extends LibraryPrompt {
  tellerPersonIds: string[];
}

/** Omits dismissed prompts and lists answered ones last. */
export function listStageEntries(
  lifeStage: LifeStage,
  { dismissedPromptIds, answers }: LibraryProgress,
): LibraryEntry[] {
  return LIBRARY_PROMPTS.filter(
    (prompt) => prompt.lifeStage === lifeStage && !dismissedPromptIds.includes(prompt.id),
  )
    .map((prompt) => ({
      ...prompt,
      tellerPersonIds: answers
        .filter((answer) => answer.promptId === prompt.id)
        .map((answer) => answer.tellerPersonId),
    }))
    .sort(
      (left, right) =>
        Math.sign(left.tellerPersonIds.length) - Math.sign(right.tellerPersonIds.length),
    );
}

/** Lists what the user has not dismissed and the teller has not answered. */
function listAvailablePrompts(
  prompts: LibraryPrompt[],
  { dismissedPromptIds, answers }: LibraryProgress,
  tellerPersonId: string | null,
): LibraryPrompt[] {
  const hiddenIds = new Set([
    ...dismissedPromptIds,
    ...answers
      .filter((answer) => answer.tellerPersonId === tellerPersonId)
      .map((answer) => answer.promptId),
  ]);
  return prompts.filter((prompt) => !hiddenIds.has(prompt.id));
}

export function findDailyPrompt(
  dayNumber: number,
  progress: LibraryProgress,
  tellerPersonId: string | null,
): LibraryPrompt | undefined {
  const startIndex = (dayNumber * DAILY_STRIDE) % LIBRARY_PROMPTS.length;
  const rotatedPrompts = [
    ...LIBRARY_PROMPTS.slice(startIndex),
    ...LIBRARY_PROMPTS.slice(0, startIndex),
  ];
  return listAvailablePrompts(rotatedPrompts, progress, tellerPersonId)[0];
}

/** Takes the first question of each life stage, then the second of each, and so on. Never empty. */
export function listLibrarySuggestions(
  progress: LibraryProgress,
  tellerPersonId: string | null,
): LibraryPrompt[] {
  const availablePrompts = listAvailablePrompts(LIBRARY_PROMPTS, progress, tellerPersonId);
  const prompts = availablePrompts.length > 0 ? availablePrompts : LIBRARY_PROMPTS;
  return prompts
    .map((prompt, index) => ({
      prompt,
      indexInStage: index - prompts.findIndex(({ lifeStage }) => lifeStage === prompt.lifeStage),
    }))
    .sort((left, right) => left.indexInStage - right.indexInStage)
    .map(({ prompt }) => prompt);
}
