import {
  EncodedPacketSink,
  EncodedVideoPacketSource,
  type Output,
  Quality,
  VideoSampleSource,
} from 'mediabunny';
import { openMediaInput, haveSameConfiguration } from './media-input';
import type { ProbedRecording, ProbedSegment } from './recording-probe';
import type { VideoTrack } from './track-probe';
import type { TrackWriter } from './track-writer';
import { decodeVideo } from './video-decoder';

const MAX_ENCODED_SIDE_PIXELS = 1280;
const ENCODED_BITS_PER_PIXEL_SEC = 3;

type VideoSegment = ProbedSegment & { video: VideoTrack };

/** Adds an 8-bit H.264 track that joins the segments. Packets are copied when they all allow it. */
export function addVideoTrack(output: Output, recording: ProbedRecording): TrackWriter {
  const segments = recording.segments.filter(
    (segment): segment is VideoSegment => segment.video !== null,
  );
  const [firstSegment] = segments;
  if (!firstSegment) throw new Error('recording.segments contains no video track');
  const tracks = segments.map((segment) => segment.video);
  const maximumPacketCount = tracks.reduce((sum, track) => sum + track.packetCount, 0);

  if (tracks.every((track) => track.isPortable) && haveSameConfiguration(tracks)) {
    const source = new EncodedVideoPacketSource('avc');
    const { rotation, flip } = firstSegment.video;
    output.addVideoTrack(source, { maximumPacketCount, rotation, flip });
    return copyVideoPackets(segments, source);
  }

  const size = chooseEncodedSize(firstSegment.video);
  const source = new VideoSampleSource({
    codec: 'avc',
    quality: new Quality({ bitrate: size.width * size.height * ENCODED_BITS_PER_PIXEL_SEC }),
    hardwareAcceleration: 'prefer-software',
  });
  output.addVideoTrack(source, { maximumPacketCount });
  return encodeVideo(segments, size, source);
}

async function* copyVideoPackets(
  segments: VideoSegment[],
  source: EncodedVideoPacketSource,
): TrackWriter {
  for (const segment of segments) {
    using input = openMediaInput(segment.path);
    const track = await input.getPrimaryVideoTrack();
    const decoderConfig = await track?.getDecoderConfig();
    if (!track || !decoderConfig) throw new Error(`path ${segment.path} has no H.264 track`);

    for await (const packet of new EncodedPacketSink(track).packets()) {
      const timestamp = segment.startMs / 1000 + packet.timestamp;
      await source.add(packet.clone({ timestamp }), { decoderConfig });
      yield timestamp;
    }
  }
  source.close();
}

interface FrameSize {
  width: number;
  height: number;
}

/** H.264 needs even dimensions. */
function chooseEncodedSize({ displayWidth, displayHeight }: VideoTrack): FrameSize {
  const scale = Math.min(1, MAX_ENCODED_SIDE_PIXELS / Math.max(displayWidth, displayHeight));
  return {
    width: 2 * Math.ceil((displayWidth * scale) / 2),
    height: 2 * Math.ceil((displayHeight * scale) / 2),
  };
}

async function* encodeVideo(
  segments: VideoSegment[],
  size: FrameSize,
  source: VideoSampleSource,
): TrackWriter {
  for (const segment of segments) {
    for await (const sample of decodeVideo(segment.path)) {
      // The transform also applies the segment's rotation, which can differ between segments.
      using uprightSample = await sample.transform({ ...size, fit: 'contain' });
      uprightSample.setTimestamp(segment.startMs / 1000 + Math.max(0, sample.timestamp));
      await source.add(uprightSample);
      yield uprightSample.timestamp;
    }
  }
  source.close();
}
