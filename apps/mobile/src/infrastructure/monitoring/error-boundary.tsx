import * as Sentry from '@sentry/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState, Screen } from '../../shared/components';
import { createTranslator } from '../../shared/i18n';

const t = createTranslator({
  title: 'Something went wrong',
  message: 'Your stories and recordings are safe.',
  restart: 'Open Oftentold again',
});

function RecoveryScreen({ resetError }: { resetError: () => void }): ReactElement {
  return (
    <Screen contentStyle={styles.content}>
      <EmptyState
        icon="warning"
        title={t('title')}
        message={t('message')}
        action={{ label: t('restart'), onPress: resetError }}
      />
    </Screen>
  );
}

/** Reports a rendering error and offers to mount `children` again. */
export function ErrorBoundary({ children }: PropsWithChildren): ReactElement {
  return <Sentry.ErrorBoundary fallback={RecoveryScreen}>{children}</Sentry.ErrorBoundary>;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
  },
});
