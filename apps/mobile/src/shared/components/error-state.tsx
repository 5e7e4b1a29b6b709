import type { ReactElement } from 'react';
import { commonText, type ErrorMessageOverrides, getErrorMessage } from '../i18n';
import { EmptyState } from './empty-state';
import { useIsOnline } from './use-is-online';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  messageOverrides?: ErrorMessageOverrides;
}

/** Replaces content that failed to load. While the device is offline, it names that cause. */
export function ErrorState({ error, onRetry, messageOverrides }: ErrorStateProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? 'error' : 'offline'}
      title={commonText(isOnline ? 'errorState.title' : 'errorState.offlineTitle')}
      message={
        isOnline
          ? getErrorMessage(error, messageOverrides)
          : commonText('errorState.offlineMessage')
      }
      action={{
        label: commonText('retry'),
        icon: 'refresh',
        variant: 'secondary',
        onPress: () => void onRetry(),
      }}
    />
  );
}
