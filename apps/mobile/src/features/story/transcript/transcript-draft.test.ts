import { createDraft, editSentence, listDraftSentences, rebaseDraft } from './transcript-draft';

function createStory(textsByStartMs: Record<number, string>) {
  return {
    revisionId: 'revision',
    durationSec: 10,
    media: { startMs: 0, endMs: null },
    sentences: Object.entries(textsByStartMs).map(([startMs, text]) => ({
      text,
      startMs: Number(startMs),
      endMs: Number(startMs) + 500,
      isExcluded: false,
    })),
  };
}

const BASE_DRAFT = createDraft(createStory({ 0: 'First.', 1000: 'Second.' }));

describe('listDraftSentences', () => {
  it('omits an emptied sentence', () => {
    const draft = editSentence(BASE_DRAFT, 0, { text: '  ' });

    expect(listDraftSentences(draft)).toMatchObject([{ text: 'Second.' }]);
  });
});

describe('rebaseDraft', () => {
  it('keeps the typed text and reports the other edit of the same sentence', () => {
    const draft = editSentence(BASE_DRAFT, 0, { text: 'Mine.' });

    const { sentences } = rebaseDraft(draft, createStory({ 0: 'Theirs.', 1000: 'Second.' }));

    expect(sentences[0]).toMatchObject({ text: 'Mine.', conflictingText: 'Theirs.' });
  });

  it('combines an exclusion with the other edit of the text', () => {
    const draft = editSentence(BASE_DRAFT, 0, { isExcluded: true });

    const { sentences } = rebaseDraft(draft, createStory({ 0: 'Theirs.', 1000: 'Second.' }));

    expect(sentences[0]).toMatchObject({ text: 'Theirs.', isExcluded: true });
  });

  it('inserts an edited sentence that the current revision removed', () => {
    const draft = editSentence(BASE_DRAFT, 0, { text: 'Mine.' });

    const { sentences } = rebaseDraft(draft, createStory({ 1000: 'Second.' }));

    expect(sentences).toMatchObject([{ text: 'Mine.' }, { text: 'Second.' }]);
  });
});
