import {
  type InputAudioTrack,
  type InputVideoTrack,
  type Rotation,
  VideoSampleSink,
} from 'mediabunny';
import { AAC_LC_CODEC } from './aac-encoder';
import { describeEncodedTrack, type EncodedTrack, openMediaInput } from './media-input';

// The Baseline, Main and High profiles, which are 8-bit 4:2:0.
const PORTABLE_H264_CODEC_PATTERN = /^avc1\.(42|4d|64)/i;
const MAX_PORTABLE_SIDE_PIXELS = 1920;

export interface VideoTrack extends EncodedTrack {
  displayWidth: number;
  displayHeight: number;
  rotation: Rotation;
  flip: boolean;
  /** iOS and Android both play these packets as they are. */
  isPortable: boolean;
}

export interface ProbedTracks {
  video: VideoTrack | null;
  /** Null unless the audio is mono or stereo AAC-LC. */
  portableAudio: EncodedTrack | null;
}

export async function probeTracks(path: string): Promise<ProbedTracks> {
  using input = openMediaInput(path);
  try {
    const videoTrack = await input.getPrimaryVideoTrack();
    const [audioTrack] = await input.getAudioTracks();
    return {
      video: videoTrack && (await describeVideoTrack(videoTrack)),
      portableAudio: audioTrack ? await describePortableAudioTrack(audioTrack) : null,
    };
  } catch {
    // The file is corrupt or in an audio-only container. `decodeAudio` may still read it.
    return { video: null, portableAudio: null };
  }
}

async function describeVideoTrack(track: InputVideoTrack): Promise<VideoTrack | null> {
  const decoderConfig = await track.getDecoderConfig();
  if (!decoderConfig || !(await canDecodeFirstFrame(track))) return null;

  const rotation = await track.getRotation();
  const flip = await track.getFlip();
  const encodedTrack = await describeEncodedTrack(track, { decoderConfig, rotation, flip });
  const displayWidth = await track.getDisplayWidth();
  const displayHeight = await track.getDisplayHeight();
  const isPortable =
    PORTABLE_H264_CODEC_PATTERN.test(decoderConfig.codec) &&
    Math.max(displayWidth, displayHeight) <= MAX_PORTABLE_SIDE_PIXELS &&
    // A trimmed video starts with frames before time 0, which must not be shown.
    encodedTrack.startSec >= 0;
  return { ...encodedTrack, displayWidth, displayHeight, rotation, flip, isPortable };
}

async function canDecodeFirstFrame(track: InputVideoTrack): Promise<boolean> {
  if (!(await track.canDecode())) return false;
  const sink = new VideoSampleSink(track, { hardwareAcceleration: 'prefer-software' });
  using sample = await sink.getSample(Math.max(0, await track.getFirstTimestamp()));
  return sample !== null;
}

async function describePortableAudioTrack(track: InputAudioTrack): Promise<EncodedTrack | null> {
  const decoderConfig = await track.getDecoderConfig();
  if (decoderConfig?.codec !== AAC_LC_CODEC || decoderConfig.numberOfChannels > 2) return null;
  return describeEncodedTrack(track, decoderConfig);
}
