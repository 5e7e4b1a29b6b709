import type { MediaType, SegmentContentType } from '@oftentold/contracts';
import {
  ADTS,
  CustomSource,
  FLAC,
  Input,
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
  hasAudioTrack: boolean;
}

async function readMediaProperties(input: Input): Promise<MediaProperties | null> {
  const contentTypes = CONTENT_TYPES_BY_FORMAT.get(await input.getFormat());
  if (!contentTypes) return null;
  const videoContentType = (await input.getVideoTracks()).length > 0 && contentTypes.video;
  return {
    mediaType: videoContentType ? 'video' : 'audio',
    contentType: videoContentType || contentTypes.audio,
    durationMs: Math.round((await input.computeDuration()) * 1000),
    hasAudioTrack: (await input.getAudioTracks()).length > 0,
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
