import { AvFrameVideoSampleResource, toAvFrame } from '@mediabunny/server';
import { VideoSample, VideoSampleSink } from 'mediabunny';
import { FilterAPI, Frame } from 'node-av';
import { openMediaInput } from './media-input';

const TONE_MAPPING_FILTER =
  'tonemapx=tonemap=bt2390:transfer=bt709:matrix=bt709:primaries=bt709:format=yuv420p';
const HDR_TRANSFER_FUNCTIONS: unknown[] = ['hlg', 'pq'];

/** Yields standard-range frames up to the first corrupt one. A frame is valid until the next step. */
export async function* decodeVideo(path: string, startSec = 0): AsyncGenerator<VideoSample> {
  using toneMappingFilter = FilterAPI.create(TONE_MAPPING_FILTER);
  for await (using sample of readDecodableSamples(path, startSec)) {
    if (HDR_TRANSFER_FUNCTIONS.includes(sample.colorSpace.transfer)) {
      yield* applyFilter(sample, toneMappingFilter);
    } else {
      yield sample;
    }
  }
}

async function* readDecodableSamples(path: string, startSec: number): AsyncGenerator<VideoSample> {
  using input = openMediaInput(path);
  const track = await input.getPrimaryVideoTrack();
  if (!track) return;
  try {
    yield* new VideoSampleSink(track, { hardwareAcceleration: 'prefer-software' }).samples(
      startSec,
    );
  } catch {
    // A corrupt frame ends this segment's picture. Its sound and the other segments are kept.
  }
}

async function* applyFilter(sample: VideoSample, filter: FilterAPI): AsyncGenerator<VideoSample> {
  using inputFrame = new Frame();
  inputFrame.alloc();
  await toAvFrame(sample, inputFrame);
  const { timestamp, duration, rotation, flip } = sample;
  for (const outputFrame of await filter.processAll(inputFrame)) {
    const resource = new AvFrameVideoSampleResource(outputFrame);
    using outputSample = new VideoSample(resource, { timestamp, duration, rotation, flip });
    yield outputSample;
  }
}
