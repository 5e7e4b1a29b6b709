import { idSchema, promptTextSchema } from '@oftentold/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useSuggestedPrompts } from '../../prompts/use-suggested-prompts';
import { t } from '../recording-text';

interface ChosenPrompt {
  id: string | null;
  text: string;
  label: string;
}

export interface PromptChoice {
  prompt: ChosenPrompt | null;
  showNextPrompt(): void;
  setIsPromptHidden(isHidden: boolean): void;
  /** Selects the next suggestion after a recording has started, and leaves a hidden prompt hidden. */
  advancePrompt(): void;
}

/** A prompt in the route takes precedence over the suggestions until the user replaces it. */
export function usePromptChoice(tellerPersonId: string): PromptChoice {
  const params = useLocalSearchParams<{ promptId?: string; promptText?: string }>();
  const suggestions = useSuggestedPrompts(tellerPersonId);
  const [suggestionIndex, setSuggestionIndex] = useState(0);
  const [isHidden, setIsHidden] = useState(false);

  const routeText = promptTextSchema.safeParse(params.promptText).data;
  const routeId = idSchema.safeParse(params.promptId).data ?? null;
  const routePrompt = routeText ? { id: routeId, text: routeText, label: t('question') } : null;
  const suggestion = isHidden ? null : suggestions[suggestionIndex % suggestions.length];

  function clearRoutePrompt(): void {
    router.setParams({ promptId: undefined, promptText: undefined });
  }

  function advancePrompt(): void {
    clearRoutePrompt();
    setSuggestionIndex(suggestionIndex + 1);
  }

  return {
    prompt: routePrompt ?? suggestion ?? null,
    advancePrompt,
    showNextPrompt() {
      advancePrompt();
      setIsHidden(false);
    },
    setIsPromptHidden(shouldHide) {
      clearRoutePrompt();
      setIsHidden(shouldHide);
    },
  };
}
