import { setAudioModeAsync } from 'expo-audio';

/**
 * Undoes the recorder's settings of the audio session, which video playback shares on iOS.
 * Lock-screen controls need `doNotMix`.
 */
export function setPlaybackAudioMode(): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: false,
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
}
