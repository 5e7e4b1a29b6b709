import { formatPromptText, type LibraryPrompt, type Prompt } from '@oftentold/contracts';
import { t } from './prompt-text';
import type { AnswerRequest } from './use-answer-prompt';

/** A family's prompt or a library prompt, as the screens show it. */
export interface PromptItem extends Pick<
  Prompt,
  'id' | 'text' | 'quote' | 'targetPersonId' | 'isRemembrance' | 'sourceStoryId'
> {
  eyebrow: string;
}

function formatEyebrow(prompt: Prompt): string {
  const name = prompt.targetName ?? '';
  if (prompt.recordingRequestedByName !== null) {
    return t('eyebrow.recordingRequest', { name: prompt.recordingRequestedByName });
  }
  if (prompt.decade !== null) return t('eyebrow.decade', { name, decade: prompt.decade });
  if (prompt.isRemembrance) return t('eyebrow.remembrance', { name });
  if (prompt.askedByName !== null)
    return t('eyebrow.question', { asker: prompt.askedByName, name });
  return t('eyebrow.mention', { name });
}

export function createFamilyItem(prompt: Prompt): PromptItem {
  return { ...prompt, eyebrow: formatEyebrow(prompt) };
}

export function createAskedItem(prompt: Prompt): PromptItem {
  const eyebrow =
    prompt.recordingRequestedByName === null && prompt.targetName !== null
      ? t('waitingFor', { name: prompt.targetName })
      : t('waitingForRecorder');
  return { ...prompt, eyebrow };
}

export function createLibraryItem({ id, text, lifeStage }: LibraryPrompt): PromptItem {
  const eyebrow = t(`lifeStage.${lifeStage}`);
  return {
    id,
    text,
    eyebrow,
    quote: null,
    targetPersonId: null,
    isRemembrance: false,
    sourceStoryId: null,
  };
}

export function createAnswerRequest(item: PromptItem): AnswerRequest {
  const { id, targetPersonId, isRemembrance } = item;
  return { promptId: id, text: formatPromptText(item), targetPersonId, isRemembrance };
}
