import type { ReactElement } from 'react';
import { Banner, Button, Text } from '../../shared/components';
import { announce, showErrorToast } from '../../shared/feedback';
import { useRequestRecordingMutation } from '../prompts/prompt-queries';
import { t } from './billing-text';

export interface RecordingRequestProps {
  promptId?: string;
  promptText?: string;
}

function getConfirmationText({ hasRecorder }: { hasRecorder: boolean }): string {
  return t(hasRecorder ? 'request.sent' : 'request.waiting');
}

/** Lets a user who cannot record pass a question to the members who can. */
export function RecordingRequest({ promptId, promptText }: RecordingRequestProps): ReactElement {
  const requestMutation = useRequestRecordingMutation();

  function sendRequest(): void {
    requestMutation.mutate(
      { promptId: promptId || null, promptText: promptText || null },
      {
        onSuccess: (response) => announce(getConfirmationText(response)),
        onError: (error) => showErrorToast(error),
      },
    );
  }

  return (
    <>
      {promptText ? <Text variant="quote">{promptText}</Text> : null}
      {requestMutation.data ? (
        <Banner icon="checkCircle" message={getConfirmationText(requestMutation.data)} />
      ) : (
        <Button
          label={t('request.action')}
          isBusy={requestMutation.isPending}
          onPress={sendRequest}
        />
      )}
    </>
  );
}
