import type { TokenRange } from '../text/token';

/** Words that may date the story. The token range is the evidence that the user sees. */
export interface DateCandidate extends TokenRange {
  yearStart: number;
  yearEnd: number;
  isApproximate: boolean;
  /** 1 for a plain statement of when something happened; lower for weaker evidence. */
  weight: number;
}

export interface DateContext {
  birthYear: number | null;
  recordedAt: Date;
  /** No event of the story is later: the year of the recording or of the teller's death. */
  latestYear: number;
}

export const MAX_AGE = 105;
