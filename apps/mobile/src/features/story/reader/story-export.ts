import { joinSentences, type Person, type Story } from '@oftentold/contracts';
import { formatDateAndPlace, getPersonName, getStoryTitle, joinLabels } from '../story-labels';
import { t } from '../story-text';
import { groupIntoParagraphs } from './paragraphs';

/** At up to 4 bytes a character, this stays below the 255-byte limit of file systems. */
const MAX_FILE_NAME_LENGTH = 60;

export function formatStoryAsText(story: Story, teller: Person | undefined): string {
  const byline = joinLabels([
    t('toldBy', { name: getPersonName(teller) }),
    formatDateAndPlace(story),
    story.isRoughDraft && t('notice.roughDraftTitle'),
  ]);
  const paragraphs = groupIntoParagraphs(story.sentences, []);
  return [
    `${getStoryTitle(story)}\n${byline}`,
    ...paragraphs.map((paragraph) => joinSentences(paragraph.sentences)),
  ].join('\n\n');
}

/** Keeps letters and digits of any script, so a title cannot form a path or a URI escape. */
export function createFileName(title: string, extension: string): string {
  const words = title.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim();
  const baseName = [...words].slice(0, MAX_FILE_NAME_LENGTH).join('').trim();
  return `${baseName || t('untitled')}.${extension}`;
}
