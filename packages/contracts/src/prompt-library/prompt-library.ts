import { ADULT_LIFE_QUESTIONS } from './adult-life-questions';
import { EARLY_LIFE_QUESTIONS } from './early-life-questions';
import { LATER_LIFE_QUESTIONS } from './later-life-questions';

/** Questions by life stage and serial number. Stories store the number, so it is never reused. */
const QUESTIONS = { ...EARLY_LIFE_QUESTIONS, ...ADULT_LIFE_QUESTIONS, ...LATER_LIFE_QUESTIONS };

export type LifeStage = keyof typeof QUESTIONS;
export const LIFE_STAGES = Object.keys(QUESTIONS) as LifeStage[];

export interface LibraryPrompt {
  id: string;
  lifeStage: LifeStage;
  text: string;
}

function createLibraryPromptId(serialNumber: string): string {
  return `00000000-0000-4000-8000-${serialNumber.padStart(12, '0')}`;
}

/** Bundled with the app, so it works offline. The `prompts` table has a row with each id. */
export const LIBRARY_PROMPTS: LibraryPrompt[] = LIFE_STAGES.flatMap((lifeStage) =>
  Object.entries(QUESTIONS[lifeStage]).map(([serialNumber, text]) => ({
    id: createLibraryPromptId(serialNumber),
    lifeStage,
    text,
  })),
);

export function findLibraryPrompt(promptId: string): LibraryPrompt | undefined {
  return LIBRARY_PROMPTS.find((prompt) => prompt.id === promptId);
}
