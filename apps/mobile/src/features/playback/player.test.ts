import { createFakePlaybackServices } from '../../../test/fakes/playback-services';
import { Player } from './player';
import type { Track, TrackMedia } from './track';

function createTrack(id: string, media: Partial<TrackMedia> = {}): Track {
  let loadCount = 0;
  return {
    id,
    storyId: id,
    mediaType: 'audio',
    title: `Title of ${id}`,
    artist: 'Ada',
    durationMs: 60_000,
    loadMedia: async () => ({
      files: [{ uri: `${id}?signature=${++loadCount}` }],
      startMs: 0,
      endMs: null,
      expiresAtMs: null,
      ...media,
    }),
  };
}

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

function createFixture() {
  const services = createFakePlaybackServices();
  const player = new Player(services);
  return {
    services,
    player,
    getState: player.store.getState,
    async playTrack(...parameters: Parameters<Player['playTrack']>) {
      player.playTrack(...parameters);
      await flushPromises();
      return services.mediaPlayers.at(-1)!;
    },
  };
}

describe('Player', () => {
  it('passes the title and artist to the lock screen', async () => {
    const mediaPlayer = await createFixture().playTrack(createTrack('a'));

    expect(mediaPlayer.source).toMatchObject({ title: 'Title of a', artist: 'Ada' });
  });

  it('reports positions relative to startMs', async () => {
    const { playTrack, getState } = createFixture();
    const mediaPlayer = await playTrack(createTrack('a', { startMs: 30_000 }));

    mediaPlayer.emitProgress(34_000);

    expect(getState().positionMs).toBe(4_000);
  });

  it('stops at endMs', async () => {
    const { playTrack, getState } = createFixture();
    const mediaPlayer = await playTrack(createTrack('a', { endMs: 60_000 }));

    mediaPlayer.emitProgress(60_100);

    expect(mediaPlayer.isReleased).toBe(true);
    expect(getState().track).toBeNull();
  });

  it('continues with the next file when one ends', async () => {
    const files = [
      { uri: 'first', durationMs: 20_000 },
      { uri: 'second', durationMs: 40_000 },
    ];
    const mediaPlayer = await createFixture().playTrack(createTrack('a', { files }));

    mediaPlayer.listener.onEnded();
    await flushPromises();

    expect(mediaPlayer).toMatchObject({
      source: { uri: 'second' },
      positionMs: 0,
      isPlaying: true,
    });
  });

  it('measures earlier files to seek into a later one', async () => {
    const { services, playTrack } = createFixture();
    services.mediaDurationsMs.set('first', 20_000);
    const track = createTrack('a', { files: [{ uri: 'first' }, { uri: 'second' }] });

    const mediaPlayer = await playTrack(track, { positionMs: 25_000 });

    expect(mediaPlayer).toMatchObject({ source: { uri: 'second' }, positionMs: 5_000 });
  });

  it('resumes a track at its saved position after another track', async () => {
    const { playTrack } = createFixture();
    const mediaPlayer = await playTrack(createTrack('a'));
    mediaPlayer.emitProgress(12_000);
    await playTrack(createTrack('b'));

    await playTrack(createTrack('a'));

    expect(mediaPlayer.positionMs).toBe(12_000);
  });

  it('clears the saved position of a finished track', async () => {
    const { playTrack, getState } = createFixture();
    const mediaPlayer = await playTrack(createTrack('a'));
    mediaPlayer.emitProgress(59_000);

    mediaPlayer.listener.onEnded();

    expect(getState().savedPositions).toEqual({});
  });

  it('plays the next queued track at the same rate', async () => {
    const { player, playTrack } = createFixture();
    const mediaPlayer = await playTrack(createTrack('a'), { upcomingTracks: [createTrack('b')] });
    player.setRate(1.5);

    mediaPlayer.listener.onEnded();
    await flushPromises();

    expect(mediaPlayer).toMatchObject({
      source: { uri: 'b?signature=1' },
      isPlaying: true,
      rate: 1.5,
    });
  });

  it('resumes with a new URL at the same position when the URL expired during a pause', async () => {
    const { player, playTrack } = createFixture();
    const track = createTrack('a', { expiresAtMs: Date.now() - 1 });
    const mediaPlayer = await playTrack(track);
    mediaPlayer.emitProgress(42_000);
    player.pausePlayback();

    await playTrack(track);

    expect(mediaPlayer).toMatchObject({
      source: { uri: 'a?signature=2' },
      positionMs: 42_000,
      isPlaying: true,
    });
  });

  it('fetches a new URL when playback stalls on an expired one', async () => {
    const mediaPlayer = await createFixture().playTrack(createTrack('a', { expiresAtMs: 0 }));
    mediaPlayer.emitProgress(42_000);

    mediaPlayer.listener.onProgress({ positionMs: 42_000, isPlaying: true, isBuffering: true });
    await flushPromises();

    expect(mediaPlayer).toMatchObject({ source: { uri: 'a?signature=2' }, positionMs: 42_000 });
  });

  it('retries a playback error with a new URL at the same position', async () => {
    const mediaPlayer = await createFixture().playTrack(createTrack('a'));
    mediaPlayer.emitProgress(42_000);

    mediaPlayer.listener.onError(new Error('HTTP 403'));
    await flushPromises();

    expect(mediaPlayer).toMatchObject({
      source: { uri: 'a?signature=2' },
      positionMs: 42_000,
      isPlaying: true,
    });
  });

  it('reports the error when the retry fails too', async () => {
    const { services, playTrack, getState } = createFixture();
    services.isUnplayableUri = () => true;

    await playTrack(createTrack('a'));

    expect(getState()).toMatchObject({
      isPlaying: false,
      error: new Error('Cannot load a?signature=2'),
    });
  });

  it('stays paused when pausePlayback is called during loading', async () => {
    const { services, player } = createFixture();

    player.playTrack(createTrack('a'));
    player.pausePlayback();
    await flushPromises();

    expect(services.mediaPlayers[0]?.isPlaying).toBe(false);
  });

  it('loads a track without playing it', async () => {
    const { services, player } = createFixture();

    player.loadTrack(createTrack('a'));
    await flushPromises();

    expect(services.mediaPlayers[0]).toMatchObject({
      source: { uri: 'a?signature=1' },
      isPlaying: false,
    });
  });

  it('loads nothing when stopPlayback is called during loading', async () => {
    const { services, player } = createFixture();

    player.playTrack(createTrack('a'));
    player.stopPlayback();
    await flushPromises();

    expect(services.mediaPlayers[0]?.source).toBeNull();
  });

  it('follows a pause from the lock screen', async () => {
    const { playTrack, getState } = createFixture();
    const mediaPlayer = await playTrack(createTrack('a'));

    mediaPlayer.listener.onProgress({ positionMs: 3_000, isPlaying: false, isBuffering: false });

    expect(getState().isPlaying).toBe(false);
  });

  it('releases the audio player before a video track', async () => {
    const { playTrack } = createFixture();
    const audioPlayer = await playTrack(createTrack('a'));

    const videoPlayer = await playTrack({ ...createTrack('b'), mediaType: 'video' });

    expect([audioPlayer.isReleased, videoPlayer.mediaType]).toEqual([true, 'video']);
  });
});
