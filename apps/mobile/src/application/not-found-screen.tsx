import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../shared/components';
import { t } from './application-text';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="search"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
