import type { ReactElement } from 'react';
import { Banner, Button, HeroCard, Text } from '../../shared/components';
import { announceMessage, showErrorToast } from '../../shared/feedback';
import { useRequestRecordingMutation } from '../prompts/prompt-queries';
import { t } from './billing-text';

export interface RequestedPrompt {
  promptId?: string;
  promptText?: string;
}

function getConfirmationText({ hasRecorder }: { hasRecorder: boolean }): string {
  return t(hasRecorder ? 'request.sent' : 'request.waiting');
}

/** Lets a user who cannot record pass a question to the members who can. */
export function RecordingRequestCard({ promptId, promptText }: RequestedPrompt): ReactElement {
  const requestMutation = useRequestRecordingMutation();

  function sendRequest(): void {
    requestMutation.mutate(
      { promptId: promptId || null, promptText: promptText || null },
      {
        onSuccess: (response) => announceMessage(getConfirmationText(response)),
        onError: (error) => showErrorToast(error),
      },
    );
  }

  return (
    <HeroCard>
      <Text variant="eyebrow">{t('request.eyebrow')}</Text>
      {promptText ? <Text variant="section">{promptText}</Text> : null}
      {requestMutation.data ? (
        <Banner icon="checkCircle" message={getConfirmationText(requestMutation.data)} />
      ) : (
        <>
          <Text variant="secondary">{t('request.message')}</Text>
          <Button
            label={t('request.action')}
            isBusy={requestMutation.isPending}
            onPress={sendRequest}
          />
        </>
      )}
    </HeroCard>
  );
}
