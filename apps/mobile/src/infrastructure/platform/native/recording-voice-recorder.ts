import {
  AudioModule,
  AudioQuality,
  type AudioRecorder,
  IOSOutputFormat,
  type RecordingOptions,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';
import {
  DIGITAL_SILENCE_DB,
  type SegmentCapture,
  type SegmentRecorder,
  VOICE_BITS_PER_SECOND,
} from '../recording-services';

// ADTS frames are self-contained, so a file that was cut off still decodes. An M4A file does not.
const RECORDING_OPTIONS: RecordingOptions = {
  directory: 'document',
  extension: '.aac',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: VOICE_BITS_PER_SECOND,
  isMeteringEnabled: true,
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  // AVAudioRecorder takes the container from the extension.
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

async function createPreparedRecorder(allowsBackgroundRecording: boolean): Promise<AudioRecorder> {
  // Android reads allowsBackgroundRecording when the recorder is constructed.
  await setAudioModeAsync({
    allowsRecording: true,
    allowsBackgroundRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
  // useAudioRecorder would release the recorder on unmount. The constructor takes flat options.
  const platformOptions = Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
  const recorder = new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
  try {
    await recorder.prepareToRecordAsync();
    return recorder;
  } catch (error) {
    recorder.release();
    throw error;
  }
}

/** expo-audio names the file itself, in one subdirectory of the document directory. */
function getRelativePath(uri: string): string {
  return uri.split('/').slice(-2).join('/');
}

async function prepareSegment(maxDurationSec: number): Promise<SegmentCapture> {
  const recorder = await createPreparedRecorder(true).catch((error: unknown) => {
    // Android 13 refuses background recording without the notification permission.
    if (Platform.OS === 'android') return createPreparedRecorder(false);
    throw error;
  });
  const path = getRelativePath(recorder.uri ?? '');

  // After an encoder error Android still reports isRecording, so the event is the only signal.
  let hasEnded = false;
  const subscription = recorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
    hasEnded ||= isFinished;
  });

  return {
    path,
    contentType: 'audio/aac',
    // iOS refuses to start a recorder in the background, so a restart would end a locked recording.
    canRecoverByRestart: Platform.OS === 'android',

    async startCapture() {
      recorder.record({ forDuration: maxDurationSec });
      // On iOS, record ignores AVAudioRecorder's refusal, and getStatus then claims to be recording.
      if (!recorder.isRecording) throw new Error(`AudioRecorder for ${path} did not start`);
    },

    getStatus() {
      const status = recorder.getStatus();
      return {
        // During an iOS call, only the isRecording property turns false.
        isCapturing: !hasEnded && recorder.isRecording && status.isRecording,
        durationMs: status.durationMillis,
        levelDb: status.metering ?? DIGITAL_SILENCE_DB,
      };
    },

    async stopCapture() {
      subscription.remove();
      try {
        await recorder.stop();
      } finally {
        // iOS restarts every unreleased recorder after a call, which can overwrite its file.
        recorder.release();
      }
    },
  };
}

export const nativeVoiceRecorder: SegmentRecorder = { prepareSegment };
