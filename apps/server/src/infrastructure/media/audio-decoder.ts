import { setImmediate } from 'node:timers/promises';
import { Decoder, Demuxer, FFmpegError, FilterAPI } from 'node-av';
import { registerCodecs } from './media-input';

// Playlist formats, which make the demuxer open other files or URLs, are left out.
const ACCEPTED_CONTAINERS = 'aac,caf,flac,matroska,mov,mp3,ogg,wav';

export interface PcmFormat {
  sampleRate: number;
  channelCount: number;
}

/** The container cannot be opened, or its audio codec has no decoder. */
export class UnreadableMediaError extends Error {}

/** Returns the format of the first audio track, or null when the file has none. */
export async function readAudioFormat(path: string): Promise<PcmFormat | null> {
  await using demuxer = await openDemuxer(path);
  const parameters = demuxer.audio()?.codecpar;
  return parameters
    ? { sampleRate: parameters.sampleRate, channelCount: parameters.channels }
    : null;
}

/**
 * Yields the first audio track as interleaved 16-bit PCM, one second at a time. Corrupt packets are
 * skipped. This uses NodeAV, the codec binding under Mediabunny, because Mediabunny reads neither
 * CAF nor ALAC and resamples without a low-pass filter.
 */
export async function* decodeAudio(path: string, format: PcmFormat): AsyncGenerator<Int16Array> {
  await using demuxer = await openDemuxer(path);
  const stream = demuxer.audio();
  if (!stream) return;

  const channelLayout = format.channelCount === 1 ? 'mono' : 'stereo';
  using filter = FilterAPI.create(
    `aformat=sample_fmts=s16:sample_rates=${format.sampleRate}:channel_layouts=${channelLayout},` +
      `asetnsamples=nb_out_samples=${format.sampleRate}:pad=0`,
    { threads: 1, allowReinit: true },
  );
  try {
    using decoder = Decoder.createSync(stream, { exitOnError: false, threadCount: 1 });
    const decodedFrames = decoder.framesSync(demuxer.packetsSync(stream.index));
    for (using frame of filter.framesSync(decodedFrames)) {
      const bytes = frame?.data?.[0];
      if (!frame || !bytes) continue;
      const samples = new Int16Array(frame.nbSamples * format.channelCount);
      new Uint8Array(samples.buffer).set(bytes.subarray(0, samples.byteLength));
      yield samples;
      // The synchronous calls are several times faster, but the event loop must run between them.
      await setImmediate();
    }
  } catch (error) {
    throw new UnreadableMediaError(`Cannot decode the audio of path ${path}`, { cause: error });
  }
}

async function openDemuxer(path: string): Promise<Demuxer> {
  registerCodecs();
  try {
    return await Demuxer.open(path, { options: { format_whitelist: ACCEPTED_CONTAINERS } });
  } catch (error) {
    if (!(error instanceof FFmpegError)) throw error;
    throw new UnreadableMediaError(`Cannot open path ${path} as media`, { cause: error });
  }
}
