import { getOriginalText, type Transcript } from '../text/transcript';

export function createTitle(transcript: Transcript): string {
  return getOriginalText(transcript, {
    startIndex: 0,
    endIndex: Math.min(6, transcript.tokens.length),
  });
}
