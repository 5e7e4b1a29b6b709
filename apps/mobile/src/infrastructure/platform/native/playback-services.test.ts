import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createAdtsBytes } from '../../../../test/fakes/recording-recorder';
import { createNativePlaybackServices } from './playback-services';

function createMockPlayer() {
  const listeners = new Map<string, (event: unknown) => void>();
  return {
    isLoaded: true,
    duration: 12,
    currentTime: 0,
    playing: false,
    playbackRate: 1,
    play: jest.fn(),
    pause: jest.fn(),
    replace: jest.fn(),
    replaceAsync: jest.fn(async () => {}),
    seekTo: jest.fn(async () => {}),
    setActiveForLockScreen: jest.fn(),
    addListener: (name: string, listener: (event: unknown) => void) =>
      listeners.set(name, listener),
    emit: (name: string, event: object) => listeners.get(name)?.(event),
  };
}

let mockPlayer = createMockPlayer();

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: async () => {},
}));
jest.mock('expo-video', () => ({ createVideoPlayer: () => mockPlayer, VideoView: 'VideoView' }));

/** Returns once the adapter has handed the source to the native player. */
async function startLoading(mediaType: 'audio' | 'video', uri = 'file:///a') {
  mockPlayer = createMockPlayer();
  const listener = { onProgress: jest.fn(), onEnded: jest.fn(), onError: jest.fn() };
  const mediaPlayer = createNativePlaybackServices().createMediaPlayer(mediaType, listener);
  const loadResult = mediaPlayer.loadSource({ uri, title: 'The trunk', artist: 'Ada' });
  await new Promise((resolve) => setImmediate(resolve));
  return { listener, mediaPlayer, loadResult };
}

describe('native audio player', () => {
  it('resolves loadSource with the duration in milliseconds', async () => {
    const { loadResult } = await startLoading('audio');

    mockPlayer.emit('playbackStatusUpdate', { isLoaded: true });

    await expect(loadResult).resolves.toEqual({ durationMs: 12_000 });
  });

  it('rejects loadSource on a status error', async () => {
    const { loadResult } = await startLoading('audio');

    mockPlayer.emit('playbackStatusUpdate', { error: 'Source error' });

    await expect(loadResult).rejects.toThrow('Source error');
  });

  it('activates the lock-screen controls with the title and artist', async () => {
    await startLoading('audio');

    expect(mockPlayer.setActiveForLockScreen).toHaveBeenCalledWith(
      true,
      { title: 'The trunk', artist: 'Ada' },
      { showSeekBackward: true, showSeekForward: true },
    );
  });

  it('seeks with zero tolerance', async () => {
    const { mediaPlayer } = await startLoading('audio');

    await mediaPlayer.seekTo(1_500);

    expect(mockPlayer.seekTo).toHaveBeenCalledWith(1.5, 0, 0);
  });

  it('skips a seek to the current position', async () => {
    const { mediaPlayer } = await startLoading('audio');
    mockPlayer.currentTime = 42.1;

    await mediaPlayer.seekTo(42_000);

    expect(mockPlayer.seekTo).not.toHaveBeenCalled();
  });

  it('reports a player that waits for data as playing', async () => {
    const { listener } = await startLoading('audio');
    mockPlayer.emit('playbackStatusUpdate', { isLoaded: true });

    mockPlayer.emit('playbackStatusUpdate', {
      currentTime: 2,
      playing: false,
      isBuffering: true,
      timeControlStatus: 'waitingToPlayAtSpecifiedRate',
    });

    expect(listener.onProgress).toHaveBeenCalledWith({
      positionMs: 2_000,
      isPlaying: true,
      isBuffering: true,
    });
  });
});

describe('native audio player with an ADTS file on Android', () => {
  const sourceBytes = createAdtsBytes(800_000);

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.restoreAllMocks());

  async function seekInAdtsFile(positionMs: number) {
    const sourceFile = new File(Paths.document, 'segment.aac');
    sourceFile.write(sourceBytes);
    const { listener, mediaPlayer } = await startLoading('audio', sourceFile.uri);
    mockPlayer.emit('playbackStatusUpdate', { isLoaded: true });
    const seekResult = mediaPlayer.seekTo(positionMs);
    mockPlayer.emit('playbackStatusUpdate', { isLoaded: true });
    await seekResult;
    const loadedBytes = await new File(mockPlayer.replace.mock.lastCall[0].uri).bytes();
    return { listener, loadedBytes };
  }

  it('loads the frames from the position onwards', async () => {
    const { loadedBytes } = await seekInAdtsFile(400_000);

    expect(loadedBytes.length / sourceBytes.length).toBeCloseTo(0.5);
    expect([...loadedBytes.subarray(0, 7)]).toEqual([...sourceBytes.subarray(0, 7)]);
  });

  it('reports positions in the source file after a seek', async () => {
    const { listener } = await seekInAdtsFile(400_000);

    mockPlayer.emit('playbackStatusUpdate', { currentTime: 2 });

    expect(listener.onProgress.mock.lastCall[0].positionMs).toBeCloseTo(402_000, -3);
  });

  it('loads the last frames for a position beyond the end', async () => {
    const { loadedBytes } = await seekInAdtsFile(900_000);

    expect(loadedBytes.length).toBeGreaterThan(7000);
    expect(loadedBytes.length).toBeLessThanOrEqual(8192);
  });
});

describe('native video player', () => {
  it('resolves loadSource on sourceLoad', async () => {
    const { loadResult } = await startLoading('video');

    mockPlayer.emit('sourceLoad', { duration: 3 });

    await expect(loadResult).resolves.toEqual({ durationMs: 3_000 });
  });

  it('reports an error after loading to the listener', async () => {
    const { listener } = await startLoading('video');
    mockPlayer.emit('sourceLoad', { duration: 3 });

    mockPlayer.emit('statusChange', { status: 'error', error: { message: 'HTTP 403' } });

    expect(listener.onError).toHaveBeenCalledWith(new Error('HTTP 403'));
  });

  it('defers a rate change until startPlayback is called', async () => {
    const { mediaPlayer } = await startLoading('video');

    mediaPlayer.setRate(1.5);
    const pausedRate = mockPlayer.playbackRate;
    mediaPlayer.startPlayback();

    expect([pausedRate, mockPlayer.playbackRate]).toEqual([1, 1.5]);
  });
});
