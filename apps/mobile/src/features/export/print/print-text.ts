import { createTranslator } from '../../../shared/i18n';

export const t = createTranslator({
  title: 'Print the book',
  eyebrow: 'A book to print',
  create: 'Make the PDF',
  offline: 'You’re offline. Connect to make or download the book.',
  createAgain: 'Make it again',
  keepPrevious: 'Keep the one I have',
  printingHint: 'Any print shop can print and bind this file. Ask for both sides, at actual size.',
  pageSize: {
    title: 'Page size',
    a5: 'A5',
    a5Detail: '148 × 210 mm, usual in most countries',
    '6x9': '6 × 9 inches',
    '6x9Detail': 'Usual in the US and Canada',
  },
  unfinished: {
    one: '1 story is still being written down, so it won’t be in the book yet.',
    other: '%{count} stories are still being written down, so they won’t be in the book yet.',
  },
  roughDrafts: {
    title: { one: '1 rough draft', other: '%{count} rough drafts' },
    omit: 'Leave out uncorrected words',
    omitDetail: 'Titles and pictures are still printed. Or open a story to correct it first.',
    showAll: 'Show all %{count}',
  },
  qrCodes: {
    title: 'Their voice',
    label: 'Add QR codes',
    detail: 'A code beside each story plays its voice or video, for anyone who holds the book.',
    revoke: 'Switch off printed codes',
    revokeDetail: { one: '1 code plays now', other: '%{count} codes play now' },
    confirmTitle: 'Switch off the printed codes?',
    confirmMessage:
      'They will stop playing for good, in every copy already printed. A book made later gets new codes.',
    confirm: 'Switch off',
    revoked: 'The printed codes no longer play.',
  },
  empty: {
    title: 'Nothing to print yet',
    message: 'The book can be printed once it has its first story.',
    action: 'Record a story',
  },
});
