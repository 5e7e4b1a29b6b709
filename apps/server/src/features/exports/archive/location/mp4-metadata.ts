import { type Box, listBoxes, listSampleRanges, readBoxContent } from './mp4-boxes';
import type { ByteSource, Overwrite } from './overwrites';

/**
 * The boxes that playback needs, by parent. Every other box is erased, because cameras store their
 * position in `udta`, `meta`, `uuid`, `free` and boxes of their own.
 */
const PLAYBACK_BOX_TYPES = {
  file: ['ftyp', 'styp', 'moov', 'mdat', 'moof', 'mfra', 'sidx'],
  movie: ['mvhd', 'iods', 'trak', 'mvex', 'cmov'],
  track: ['tkhd', 'tapt', 'edts', 'mdia'],
};
const PLAYBACK_HANDLER_TYPES = ['vide', 'soun'];

/** Turns the box into a `free` box of zeros. */
function eraseBox({ start, contentStart, end }: Box): Overwrite[] {
  return [
    { start: start + 4, end: start + 8, text: 'free' },
    { start: contentStart, end },
  ];
}

function eraseOtherBoxes(boxes: Box[], keptTypes: string[]): Overwrite[] {
  return boxes.filter(({ type }) => !keptTypes.includes(type)).flatMap(eraseBox);
}

async function isPlaybackTrack(source: ByteSource, track: Box): Promise<boolean> {
  const handler = await readBoxContent(source, track, ['mdia', 'hdlr']);
  return PLAYBACK_HANDLER_TYPES.includes(handler.toString('latin1', 8, 12));
}

interface Mp4Metadata {
  overwrites: Overwrite[];
  /** True when a data track has samples in fragments, which `overwrites` do not reach. */
  hasFragmentedDataTrack: boolean;
}

/**
 * Locates the metadata of the MP4, MOV or M4A file at `offset`, including the data tracks in which
 * action cameras log a route. Returns null when no `moov` box is found.
 */
export async function findMp4Metadata(source: ByteSource, offset = 0): Promise<Mp4Metadata | null> {
  const fileBoxes = await listBoxes(source, { contentStart: offset, end: source.sizeBytes });
  const movie = fileBoxes.find(({ type }) => type === 'moov');
  if (!movie) return null;

  const movieBoxes = await listBoxes(source, movie);
  const overwriteGroups = [
    eraseOtherBoxes(fileBoxes, PLAYBACK_BOX_TYPES.file),
    eraseOtherBoxes(movieBoxes, PLAYBACK_BOX_TYPES.movie),
  ];
  let hasDataTrack = false;
  for (const track of movieBoxes.filter(({ type }) => type === 'trak')) {
    if (await isPlaybackTrack(source, track)) {
      const trackBoxes = await listBoxes(source, track);
      overwriteGroups.push(eraseOtherBoxes(trackBoxes, PLAYBACK_BOX_TYPES.track));
    } else {
      hasDataTrack = true;
      const sampleRanges = await listSampleRanges(source, track);
      overwriteGroups.push(
        eraseBox(track),
        sampleRanges.map(({ start, end }) => ({ start: offset + start, end: offset + end })),
      );
    }
  }
  return {
    overwrites: overwriteGroups.flat(),
    hasFragmentedDataTrack: hasDataTrack && movieBoxes.some(({ type }) => type === 'mvex'),
  };
}
