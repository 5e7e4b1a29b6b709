import { registerMediabunnyServer } from '@mediabunny/server';
import {
  ADTS,
  FilePathSource,
  Input,
  type InputTrack,
  Logging,
  LogLevel,
  MATROSKA,
  MP4,
  QTFF,
  WEBM,
} from 'mediabunny';
import { AV_LOG_FATAL, Log } from 'node-av';

/** Registers the software codecs. Repeated calls have no further effect. */
export function registerCodecs(): void {
  registerMediabunnyServer({ hardwareContext: null });
  // Both libraries would write a line to stderr for every corrupt packet.
  Log.setLevel(AV_LOG_FATAL);
  Logging.level = LogLevel.Silent;
}

/** Opens the containers that can hold video or AAC packets. */
export function openMediaInput(path: string): Input {
  registerCodecs();
  return new Input({
    source: new FilePathSource(path),
    formats: [MP4, QTFF, MATROSKA, WEBM, ADTS],
  });
}

export interface EncodedTrack {
  /** Packets of two tracks can share an output track only when their keys are equal. */
  configurationKey: string;
  packetCount: number;
  startSec: number;
  endSec: number;
}

export async function describeEncodedTrack(
  track: InputTrack,
  configuration: object,
): Promise<EncodedTrack> {
  return {
    configurationKey: JSON.stringify(configuration),
    packetCount: (await track.computePacketStats()).packetCount,
    startSec: await track.getFirstTimestamp(),
    endSec: await track.computeDuration(),
  };
}

export function haveSameConfiguration(tracks: (EncodedTrack | null)[]): boolean {
  return tracks.every((track) => track?.configurationKey === tracks[0]?.configurationKey);
}
