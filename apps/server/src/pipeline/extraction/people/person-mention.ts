import type { FilingPerson } from '../../filing';
import type { TokenRange } from '../text/token';

/** Words that refer to someone. `candidates` is empty when the tree has no such person. */
export interface PersonMention extends TokenRange {
  /** The name or kinship word, as a suggestion shows it. */
  label: string;
  isName: boolean;
  candidates: FilingPerson[];
}
