import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

export interface MediaCut {
  inputPath: string;
  outputPath: string;
  startMs: number;
  /** Null cuts to the end of the input. */
  endMs: number | null;
}

/** Copies the packets of a range of a playback copy. Video includes the key frame before the range. */
export async function cutMedia({ inputPath, outputPath, startMs, endMs }: MediaCut): Promise<void> {
  using input = new Input({ source: new FilePathSource(inputPath), formats: [MP4] });
  const conversion = await Conversion.init({
    input,
    output: new Output({
      format: new Mp4OutputFormat({ fastStart: false }),
      target: new FilePathTarget(outputPath),
    }),
    trim: { start: startMs / 1000, end: endMs === null ? undefined : endMs / 1000 },
    copy: { mode: 'forced', shiftTolerance: Infinity },
  });
  await conversion.execute();
}
