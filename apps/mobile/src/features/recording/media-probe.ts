// mediabunny reads the TextDecoder global when it loads, and decodes the UTF-16 tags of WAV and FLAC.
import '../../infrastructure/platform/utf16-text-decoder';
import type { MediaType, SegmentContentType } from '@oftentold/contracts';
import {
  ADTS,
  CustomSource,
  EncodedPacketSink,
  FLAC,
  Input,
  type InputAudioTrack,
  type InputFormat,
  MATROSKA,
  MP3,
  MP4,
  OGG,
  QTFF,
  WAVE,
  WEBM,
} from 'mediabunny';
import type { FileStore } from '../../infrastructure/platform/core-services';

const MAX_SILENT_BYTE_VALUE_COUNT = 32;
const MAX_SILENT_PACKET_COUNT = 4;

type ContentTypes = { audio: SegmentContentType; video?: SegmentContentType };

const CONTENT_TYPES_BY_FORMAT = new Map<InputFormat, ContentTypes>([
  [MP4, { audio: 'audio/mp4', video: 'video/mp4' }],
  [QTFF, { audio: 'audio/mp4', video: 'video/quicktime' }],
  [WEBM, { audio: 'audio/webm', video: 'video/webm' }],
  [MATROSKA, { audio: 'audio/webm', video: 'video/webm' }],
  [WAVE, { audio: 'audio/wav' }],
  [OGG, { audio: 'audio/ogg' }],
  [FLAC, { audio: 'audio/flac' }],
  [MP3, { audio: 'audio/mpeg' }],
  [ADTS, { audio: 'audio/aac' }],
]);

export interface MediaProperties {
  mediaType: MediaType;
  contentType: SegmentContentType;
  durationMs: number;
  /** False without an audio track, and when every sample is zero. */
  hasSound: boolean;
}

/**
 * Needs no decoder: every codec stores digital silence as a few repeated packets of few byte values.
 * FLAC numbers its packets, so only their byte values count. Real sound ends the scan at once.
 */
async function containsSound(track: InputAudioTrack): Promise<boolean> {
  const isFlac = (await track.getCodec()) === 'flac';
  const distinctPackets = new Set<string>();
  for await (const { data } of new EncodedPacketSink(track).packets()) {
    if (new Set(data).size > MAX_SILENT_BYTE_VALUE_COUNT) return true;
    if (!isFlac && distinctPackets.add(data.join()).size > MAX_SILENT_PACKET_COUNT) return true;
  }
  return false;
}

async function readMediaProperties(input: Input): Promise<MediaProperties | null> {
  const contentTypes = CONTENT_TYPES_BY_FORMAT.get(await input.getFormat());
  if (!contentTypes) return null;
  const videoContentType = (await input.getVideoTracks()).length > 0 && contentTypes.video;
  const [audioTrack] = await input.getAudioTracks();
  return {
    mediaType: videoContentType ? 'video' : 'audio',
    contentType: videoContentType || contentTypes.audio,
    durationMs: Math.round((await input.computeDuration()) * 1000),
    hasSound: audioTrack !== undefined && (await containsSound(audioTrack)),
  };
}

/** Reads the container, whatever the file's extension. Returns null when it is not readable. */
export async function probeMedia(
  fileStore: FileStore,
  { path, sizeBytes }: { path: string; sizeBytes: number },
): Promise<MediaProperties | null> {
  const input = new Input({
    formats: [...CONTENT_TYPES_BY_FORMAT.keys()],
    source: new CustomSource({
      getSize: () => sizeBytes,
      read: (start, end) => fileStore.readBytes(path, start, end - start),
      prefetchProfile: 'fileSystem',
    }),
  });
  try {
    return await readMediaProperties(input);
  } catch {
    // The demuxers throw untyped errors for every kind of damaged input.
    return null;
  } finally {
    input.dispose();
  }
}
