import type { TranscriptRevision } from '@oftentold/contracts';
import { t } from './transcript-text';

export function formatRevisionAuthor({ source, authorName }: TranscriptRevision): string {
  if (source === 'ai') return t('revisions.automatic');
  return authorName ? t('revisions.correctedBy', { name: authorName }) : t('revisions.corrected');
}
