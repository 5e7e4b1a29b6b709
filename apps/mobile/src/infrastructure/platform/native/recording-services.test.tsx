import { render } from '@testing-library/react-native';
import { AudioModule, requestNotificationPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { Camera, useVideoOutput, VisionCamera } from 'react-native-vision-camera';
import { ServicesContext } from '../services-context';
import { createNativeRecordingServices } from './recording-services';

jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/src/RecordingConstants'),
  AudioModule: { AudioRecorder: jest.fn() },
  setAudioModeAsync: jest.fn(),
  requestRecordingPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  requestNotificationPermissionsAsync: jest.fn(async () => ({ status: 'denied' })),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: { HD_16_9: { width: 720, height: 1280 } },
  useVideoOutput: jest.fn(),
  VisionCamera: {},
}));
jest.mock('../../monitoring/monitoring', () => ({ reportError: jest.fn() }));

const presetPlatform = Platform.OS;
const isIos = presetPlatform === 'ios';
const core = {
  createId: () => 'id',
  fileStore: { getUri: async (path) => `file:///My%20Documents/${path}` },
};
const services = createNativeRecordingServices(core);

beforeEach(() => jest.clearAllMocks());
afterEach(() => {
  jest.replaceProperty(Platform, 'OS', presetPlatform);
  jest.useRealTimers();
});

describe('voice recorder', () => {
  function mockAudioRecorder() {
    const recorder = {
      uri: isIos
        ? 'file:///var/mobile/Application/A1/Documents/ExpoAudio/recording-1.aac'
        : 'file:///data/user/0/app/files/Audio/recording-1.aac',
      isRecording: true,
      prepareToRecordAsync: jest.fn(async () => {}),
      addListener: jest.fn(() => ({ remove: jest.fn() })),
      record: jest.fn(),
      getStatus: () => ({ isRecording: true, durationMillis: 1500, metering: -30 }),
      stop: jest.fn(async () => {}),
      release: jest.fn(),
    };
    AudioModule.AudioRecorder.mockImplementation(() => recorder);
    return recorder;
  }

  it('records mono ADTS into the document directory', async () => {
    mockAudioRecorder();

    await services.voiceRecorder.prepareSegment(60);

    expect(AudioModule.AudioRecorder.mock.calls[0][0]).toMatchObject({
      directory: 'document',
      extension: '.aac',
      numberOfChannels: 1,
      outputFormat: isIos ? 'aac ' : 'aac_adts',
    });
  });

  it('returns a path relative to the document directory', async () => {
    mockAudioRecorder();

    const { path } = await services.voiceRecorder.prepareSegment(60);

    expect(path).toBe(isIos ? 'ExpoAudio/recording-1.aac' : 'Audio/recording-1.aac');
  });

  it('allows a restart in digital silence on Android only', async () => {
    mockAudioRecorder();

    const { canRecoverByRestart } = await services.voiceRecorder.prepareSegment(60);

    expect(canRecoverByRestart).toBe(!isIos);
  });

  it('passes maxDurationSec to the native timer', async () => {
    const recorder = mockAudioRecorder();

    await (await services.voiceRecorder.prepareSegment(60)).startCapture();

    expect(recorder.record).toHaveBeenCalledWith({ forDuration: 60 });
  });

  it('rejects startCapture when the platform refuses to record', async () => {
    const recorder = mockAudioRecorder();
    const capture = await services.voiceRecorder.prepareSegment(60);

    recorder.isRecording = false;

    await expect(capture.startCapture()).rejects.toThrow('did not start');
  });

  it('does not fall back to foreground recording on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const recorder = mockAudioRecorder();
    recorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('Session is busy'));

    await expect(services.voiceRecorder.prepareSegment(60)).rejects.toThrow('Session is busy');
  });

  it('falls back to foreground recording when Android refuses background recording', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const recorder = mockAudioRecorder();
    recorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('POST_NOTIFICATIONS'));

    await services.voiceRecorder.prepareSegment(60);

    const modes = setAudioModeAsync.mock.calls.map(([mode]) => mode.allowsBackgroundRecording);
    expect(modes).toEqual([true, false]);
  });

  it('reports the duration and level of a running capture', async () => {
    mockAudioRecorder();

    const capture = await services.voiceRecorder.prepareSegment(60);

    expect(capture.getStatus()).toEqual({ isCapturing: true, durationMs: 1500, levelDb: -30 });
  });

  it('reports an end when only the isRecording property is false', async () => {
    const recorder = mockAudioRecorder();
    const capture = await services.voiceRecorder.prepareSegment(60);

    recorder.isRecording = false;

    expect(capture.getStatus().isCapturing).toBe(false);
  });

  it('reports an end after an encoder error', async () => {
    const recorder = mockAudioRecorder();
    const capture = await services.voiceRecorder.prepareSegment(60);

    recorder.addListener.mock.calls[0][1]({ isFinished: true, hasError: true });

    expect(capture.getStatus().isCapturing).toBe(false);
  });

  it('releases the recorder when stop fails', async () => {
    const recorder = mockAudioRecorder();
    recorder.stop.mockRejectedValue(new Error('stop failed'));
    const capture = await services.voiceRecorder.prepareSegment(60);

    await expect(capture.stopCapture()).rejects.toThrow('stop failed');

    expect(recorder.release).toHaveBeenCalled();
  });
});

describe('video recorder', () => {
  async function prepareCapture() {
    const recorder = {
      recordedDuration: NaN,
      startRecording: jest.fn(async () => {}),
      stopRecording: jest.fn(async () => {}),
    };
    const createRecorder = jest.fn(async () => recorder);
    useVideoOutput.mockReturnValue({ createRecorder });
    const onReady = jest.fn();
    render(
      <ServicesContext value={core}>
        <services.CameraPreview position="back" onReady={onReady} />
      </ServicesContext>,
    );
    Camera.mock.calls[0][0].onStarted();
    const capture = await onReady.mock.calls[0][0].prepareSegment(1800);
    return { capture, recorder, createRecorder };
  }

  async function startCapture() {
    const { capture, recorder, createRecorder } = await prepareCapture();
    await capture.startCapture();
    const [finishRecording, failRecording] = recorder.startRecording.mock.calls[0];
    return { capture, recorder, createRecorder, finishRecording, failRecording };
  }

  it('records 720p with audio', async () => {
    await startCapture();

    expect(useVideoOutput.mock.calls[0][0]).toMatchObject({
      targetResolution: { width: 720, height: 1280 },
      enableAudio: true,
    });
  });

  it('writes to a file system path in the document directory, up to maxDurationSec', async () => {
    const { createRecorder } = await startCapture();

    expect(createRecorder).toHaveBeenCalledWith({
      filePath: `/My Documents/videos/id.${isIos ? 'mov' : 'mp4'}`,
      maxDuration: 1800,
    });
  });

  it('rejects startCapture when the camera delivers no frame for 10 seconds', async () => {
    const { capture, recorder } = await prepareCapture();
    recorder.startRecording.mockReturnValue(new Promise(() => {}));
    jest.useFakeTimers();

    const startResult = capture.startCapture();
    jest.advanceTimersByTime(10_000);

    await expect(startResult).rejects.toThrow('startRecording exceeded timeoutMs 10000');
  });

  it('reports a duration of 0 before the first frame', async () => {
    const { capture } = await startCapture();

    expect(capture.getStatus()).toEqual({ isCapturing: true, durationMs: 0, levelDb: null });
  });

  it('resolves stop only after the file is finalized', async () => {
    const { capture, finishRecording } = await startCapture();
    const events = [];

    const stopping = capture.stopCapture().then(() => events.push('stopped'));
    await new Promise(setImmediate);
    events.push('finalized');
    finishRecording();
    await stopping;

    expect(events).toEqual(['finalized', 'stopped']);
  });

  it('does not stop a recorder that an error has ended', async () => {
    const { capture, recorder, failRecording } = await startCapture();

    failRecording(new Error('Session was interrupted'));
    await capture.stopCapture();

    expect(recorder.stopRecording).not.toHaveBeenCalled();
  });
});

describe('permissions', () => {
  it('grants the microphone when notifications are refused', async () => {
    expect(await services.microphonePermission.requestAccess()).toBe('granted');
  });

  it('asks for notifications on Android only', async () => {
    await services.microphonePermission.requestAccess();

    expect(requestNotificationPermissionsAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
  });

  it('treats a restricted camera as denied', async () => {
    VisionCamera.cameraPermissionStatus = 'restricted';

    expect(await services.cameraPermission.getStatus()).toBe('denied');
  });
});

it('releases the wake lock with the tag that acquired it', () => {
  services.acquireWakeLock()();

  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
});
