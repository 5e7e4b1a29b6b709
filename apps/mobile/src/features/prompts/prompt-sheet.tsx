import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, type ButtonProps, Sheet, Text } from '../../shared/components';
import type { PromptItem } from './prompt-item';
import { PromptQuote } from './prompt-quote';
import { t } from './prompt-text';

export interface PromptDetails {
  item: PromptItem;
  primaryAction?: ButtonProps;
  dismissAction: ButtonProps;
}

interface PromptSheetProps extends PromptDetails {
  onClose: () => void;
}

export function PromptSheet({
  item,
  primaryAction,
  dismissAction,
  onClose,
}: PromptSheetProps): ReactElement {
  const { sourceStoryId } = item;

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet isOpen title={item.eyebrow} onClose={onClose}>
      <Text variant="transcript">{item.text}</Text>
      <PromptQuote quote={item.quote} />
      {primaryAction && (
        <Button {...primaryAction} onPress={() => closeAndRun(primaryAction.onPress)} />
      )}
      {sourceStoryId !== null && (
        <Button
          label={t('openStory')}
          icon="book"
          variant="secondary"
          onPress={() => closeAndRun(() => router.push(`/story/${sourceStoryId}`))}
        />
      )}
      <Button
        variant="text"
        {...dismissAction}
        onPress={() => closeAndRun(dismissAction.onPress)}
      />
    </Sheet>
  );
}
