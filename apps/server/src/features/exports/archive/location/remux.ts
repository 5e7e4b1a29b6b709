import {
  ADTS,
  AdtsOutputFormat,
  Conversion,
  FilePathSource,
  FilePathTarget,
  FLAC,
  FlacOutputFormat,
  Input,
  type InputFormat,
  MATROSKA,
  MkvOutputFormat,
  MovOutputFormat,
  MP3,
  Mp3OutputFormat,
  MP4,
  Mp4OutputFormat,
  OGG,
  OggOutputFormat,
  Output,
  type OutputFormat,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';

const OUTPUT_FORMATS = new Map<InputFormat, () => OutputFormat>([
  [MP4, () => new Mp4OutputFormat({ fastStart: false })],
  [QTFF, () => new MovOutputFormat({ fastStart: false })],
  [MATROSKA, () => new MkvOutputFormat()],
  [WEBM, () => new WebMOutputFormat()],
  [OGG, () => new OggOutputFormat()],
  [FLAC, () => new FlacOutputFormat()],
  [MP3, () => new Mp3OutputFormat()],
  [ADTS, () => new AdtsOutputFormat()],
]);
/** These tags name the encoder, in Vorbis comments, Matroska and ID3. */
const ENCODER_TAG_NAME = /^(vendor|encoder|TSSE)$/i;

export class RemuxError extends Error {}

function openInput(path: string): Input {
  return new Input({ source: new FilePathSource(path), formats: [...OUTPUT_FORMATS.keys()] });
}

export async function hasDescriptiveTags(path: string): Promise<boolean> {
  using input = openInput(path);
  // A file whose container cannot be parsed has no tags to read.
  const tags = await input.getMetadataTags().catch(() => null);
  return Object.keys(tags?.raw ?? {}).some((name) => !ENCODER_TAG_NAME.test(name));
}

/** Copies the audio and video packets into a new container of the same kind, without any tag. */
export async function remuxWithoutTags(inputPath: string, outputPath: string): Promise<void> {
  using input = openInput(inputPath);
  let output: Output | undefined;
  try {
    const format = OUTPUT_FORMATS.get(await input.getFormat())?.() ?? new MkvOutputFormat();
    output = new Output({ format, target: new FilePathTarget(outputPath) });
    const conversion = await Conversion.init({
      input,
      output,
      tags: {},
      copy: { mode: 'forced', shiftTolerance: Infinity },
      showWarnings: false,
    });
    await conversion.execute();
  } catch (error) {
    if (output?.state === 'started') await output.cancel();
    const isSystemError = error instanceof Error && 'syscall' in error;
    throw isSystemError ? error : new RemuxError(`Cannot remux ${inputPath}`, { cause: error });
  }
}
