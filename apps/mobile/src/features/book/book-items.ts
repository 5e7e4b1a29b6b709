import type { BookStory, StorySummary } from '@oftentold/contracts';
import type { QueuedRecording } from '../uploads/upload-hooks';
import { t } from './book-text';
import type { Chapter, Gap } from './chapters';

/** A row of the book's list. */
export type BookItem = { key: string } & (
  | { kind: 'heading'; title: string; caption?: string }
  | { kind: 'story'; story: BookStory }
  | { kind: 'mention'; story: StorySummary }
  | { kind: 'upload'; recording: QueuedRecording }
  | { kind: 'gap'; gap: Gap }
);

/** A story that has no chapter yet because it has not been processed. */
export function isAwaitingChapter(story: StorySummary): boolean {
  return story.status !== 'ready' && story.chapterDecade === null;
}

function createSection(key: string, title: string, items: BookItem[]): BookItem[] {
  return items.length > 0 ? [{ kind: 'heading', key, title }, ...items] : [];
}

function listChapterItems({ key, title, caption, stories, gap }: Chapter): BookItem[] {
  const items: BookItem[] = gap
    ? [{ kind: 'gap', key: `${key}/gap`, gap }]
    : stories.map((story) => ({ kind: 'story', key: `${key}/${story.id}`, story }));
  return [{ kind: 'heading', key, title, caption }, ...items];
}

interface BookItemsInput {
  queuedRecordings: QueuedRecording[];
  unfiledStories: BookStory[];
  chapters: Chapter[];
  mentioningStories: StorySummary[];
}

/** A queued recording replaces the server's story with the same id, because it has the progress. */
export function listBookItems(input: BookItemsInput): BookItem[] {
  const queuedIds = new Set(input.queuedRecordings.map((recording) => recording.id));
  const recentItems = [
    ...input.queuedRecordings.map((recording): BookItem => ({
      kind: 'upload',
      key: recording.id,
      recording,
    })),
    ...input.unfiledStories
      .filter((story) => !queuedIds.has(story.id))
      .map((story): BookItem => ({ kind: 'story', key: story.id, story })),
  ];
  const mentionItems = input.mentioningStories.map((story): BookItem => ({
    kind: 'mention',
    key: story.id,
    story,
  }));

  return [
    ...createSection('recent', t('chapters.recent'), recentItems),
    ...input.chapters.flatMap(listChapterItems),
    ...createSection('toldByOthers', t('chapters.toldByOthers'), mentionItems),
  ];
}
