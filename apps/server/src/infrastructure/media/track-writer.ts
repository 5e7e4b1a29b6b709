/** Each step writes some media and yields the time, in seconds, that the track has reached. */
export type TrackWriter = AsyncGenerator<number, void>;

/** Always advances the track that is furthest behind, so that the file can play while it loads. */
export async function runTrackWriters(writers: TrackWriter[], signal: AbortSignal): Promise<void> {
  let activeTracks = writers.map((writer) => ({ writer, positionSec: 0 }));
  try {
    while (activeTracks.length > 0) {
      signal.throwIfAborted();
      const track = activeTracks.reduce((a, b) => (b.positionSec < a.positionSec ? b : a));
      const step = await track.writer.next();
      if (step.done) activeTracks = activeTracks.filter((other) => other !== track);
      else track.positionSec = step.value;
    }
  } finally {
    await Promise.all(writers.map((writer) => writer.return()));
  }
}
