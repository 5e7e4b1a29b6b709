import type { PlaybackServices } from '../playback-services';
import { createNativeAudioPlayer } from './playback-audio-player';
import { createNativeVideoPlayer } from './playback-video-player';

export function createNativePlaybackServices(): PlaybackServices {
  return {
    createMediaPlayer: (mediaType, listener) =>
      mediaType === 'video' ? createNativeVideoPlayer(listener) : createNativeAudioPlayer(listener),
  };
}
