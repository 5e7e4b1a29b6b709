import { DefaultTheme, ThemeProvider } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect, useMemo } from 'react';
import { UploadQueueProvider } from '../features/uploads/upload-queue-provider';
import { ErrorBoundary } from '../infrastructure/monitoring/error-boundary';
import { FeedbackProvider } from '../shared/feedback';
import { useTheme } from '../shared/theme';
import { AppStack } from './app-stack';
import { SignedInScope } from './signed-in-scope';

export function RootLayout(): ReactElement {
  const { colors, scheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, scheme],
  );

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);
  useEffect(() => {
    void hideAsync();
  }, []);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      <FeedbackProvider>
        <UploadQueueProvider>
          <ErrorBoundary>
            <AppStack />
          </ErrorBoundary>
          <SignedInScope />
        </UploadQueueProvider>
      </FeedbackProvider>
    </ThemeProvider>
  );
}
