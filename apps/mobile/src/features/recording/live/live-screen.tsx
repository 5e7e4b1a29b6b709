import { darkColors } from '@oftentold/tokens';
import { Redirect, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet, View } from 'react-native';
import { ThemeScope } from '../../../shared/theme';
import { recordingRequestStore } from '../recording-navigation';
import { LiveRecording } from './live-recording';

export function LiveScreen(): ReactElement {
  const [request] = useState(recordingRequestStore.getState().request);
  const { bottom: paddingBottom } = useSafeAreaInsets();

  useEffect(() => () => recordingRequestStore.setState({ request: null }), []);

  if (!request) return <Redirect href="/record" />;
  return (
    <ThemeScope scheme="dark">
      <Stack.Screen options={{ gestureEnabled: false, animation: 'fade' }} />
      <StatusBar style="light" />
      <View style={[styles.screen, { paddingBottom }]}>
        <LiveRecording request={request} />
      </View>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    backgroundColor: darkColors.background,
  },
});
