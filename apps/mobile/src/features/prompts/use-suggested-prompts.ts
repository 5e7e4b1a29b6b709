import { formatPromptText } from '@oftentold/contracts';
import { useMemo } from 'react';
import { EMPTY_PROGRESS, listLibrarySuggestions } from './library-rules';
import { createFamilyItem, createLibraryItem } from './prompt-item';
import { useLibraryProgressQuery, usePersonPromptsQuery } from './prompt-queries';

interface SuggestedPrompt {
  id: string;
  text: string;
  label: string;
}

/** Lists the teller's open prompts, then the library. The list is never empty, also offline. */
export function useSuggestedPrompts(tellerPersonId: string | null): SuggestedPrompt[] {
  const personPrompts = usePersonPromptsQuery(tellerPersonId).data;
  const progress = useLibraryProgressQuery().data ?? EMPTY_PROGRESS;

  return useMemo(() => {
    const ownPrompts = personPrompts?.filter((prompt) => !prompt.isRemembrance) ?? [];
    return [
      ...ownPrompts.map(createFamilyItem),
      ...listLibrarySuggestions(progress, tellerPersonId).map(createLibraryItem),
    ].map((item) => ({ id: item.id, text: formatPromptText(item), label: item.eyebrow }));
  }, [personPrompts, progress, tellerPersonId]);
}
