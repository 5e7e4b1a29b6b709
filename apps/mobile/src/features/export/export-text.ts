import { MAX_CONCURRENT_EXPORTS } from '@oftentold/contracts';
import { showErrorToast } from '../../shared/feedback';
import { createTranslator } from '../../shared/i18n';

export const exportText = createTranslator({
  queued: 'Waiting to start…',
  percent: '%{percent}%',
  processing: {
    book: 'Setting the pages…',
    archive: 'Packing everything…',
  },
  canLeave: 'You can leave this screen. It will be here when you come back.',
  ready: {
    book: 'Your book is ready',
    archive: 'Your download is ready',
  },
  format: {
    book: 'PDF',
    archive: 'ZIP',
    a5: 'A5',
    '6x9': '6 × 9 in',
  },
  retention: 'Made on %{createdDate}.\nKept here until %{expiryDate}.',
  share: 'Save or share',
  delete: 'Delete this copy',
  downloading: 'Downloading %{received} of %{size}',
  failedTitle: {
    book: 'The book couldn’t be made',
    archive: 'The download couldn’t be made',
  },
  failedMessage: 'Nothing was lost. Every story is still safe here.',
  errors: {
    tooManyExports: 'You can prepare %{count} things at a time. Wait for one to finish.',
    bookWithoutStories: 'This book has no finished stories yet.',
    insufficientStorage: 'This phone doesn’t have enough free space. Free some and try again.',
  },
});

export function showExportError(error: unknown): void {
  showErrorToast(error, {
    too_many_exports: exportText('errors.tooManyExports', { count: MAX_CONCURRENT_EXPORTS }),
    book_without_stories: exportText('errors.bookWithoutStories'),
  });
}
