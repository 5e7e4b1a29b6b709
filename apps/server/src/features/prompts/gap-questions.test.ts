import { describe, expect, it } from 'vitest';
import { createLifeRecord, createMention } from '../../../test/life-record-fixtures';
import { createDecadeQuestion, createMentionQuestion } from './gap-questions';
import { listLifeDecades } from './gap-rules';
import type { LifeRecord } from './life-record';

const porto1955 = { yearStart: 1955, placeName: 'Porto' };
const lisbon1972 = { yearStart: 1972, placeName: 'Lisbon' };
const lisbonResidence = { yearFrom: 1962, yearTo: 1975, placeName: 'Lisbon' };

function createQuestion(decade: number, fields: Partial<LifeRecord> = {}, birthYear = 1940) {
  return createDecadeQuestion({ ...createLifeRecord(fields), birthYear }, decade, 2027);
}

describe('createDecadeQuestion', () => {
  it.each([
    ['the birth year', 1940, {}, 'You were born in 1940. What is your earliest memory?'],
    ['the age', 1950, {}, 'You were ten in 1950. Who was your best friend at school?'],
    [
      'the places on both sides',
      1960,
      { stories: [lisbon1972, porto1955] },
      'You were in Porto in 1955 and Lisbon by 1972. What happened in between, in the 1960s?',
    ],
    [
      'the place before',
      1980,
      { stories: [lisbon1972] },
      'You were in Lisbon in 1972, and 40 when the 1980s began. What changed for you next?',
    ],
    [
      'the place after',
      1960,
      { stories: [lisbon1972] },
      'You were 20 when the 1960s began, and in Lisbon by 1972. What led you there?',
    ],
    [
      'a move',
      1960,
      { residences: [lisbonResidence] },
      'You were 22 when you came to Lisbon in 1962. What were the first days like?',
    ],
    [
      'a residence',
      1970,
      { residences: [lisbonResidence] },
      'You were 30 in 1970 and living in Lisbon. What did an ordinary day look like?',
    ],
    [
      'remembrance for a deceased person',
      1950,
      { isDeceased: true },
      'Ada was ten in 1950. What do you know of those years?',
    ],
  ])('uses %s', (_title, decade, fields, expectedQuestion) => {
    expect(createQuestion(decade, fields)).toBe(expectedQuestion);
  });

  it('ignores a story that is set before the birth', () => {
    const question = createQuestion(
      1950,
      { stories: [{ yearStart: 1941, placeName: 'Porto' }, lisbon1972] },
      1945,
    );

    expect(question).toBe('You were five in 1950. Where did you play, and with whom?');
  });

  it('does not assume a residence between two stays', () => {
    const residences = [
      { yearFrom: 1940, yearTo: 1957, placeName: 'Porto' },
      { yearFrom: 1995, yearTo: 2005, placeName: 'Porto' },
    ];

    expect(createQuestion(1970, { residences })).toBe(
      'You were 30 in 1970. What did an ordinary day look like?',
    );
  });

  it('asks a different question for each decade of a life', () => {
    const decades = listLifeDecades(createLifeRecord({ birthYear: 1933 }), 2027);
    const questions = decades.map((decade) => createQuestion(decade, {}, 1933).split('. ')[1]);

    expect(new Set(questions).size).toBe(10);
  });
});

describe('createMentionQuestion', () => {
  it('addresses a living person', () => {
    expect(createMentionQuestion(createLifeRecord(), 'Rosa', 2027)).toBe(
      'Rosa mentions you in a story. How do you remember it?',
    );
  });

  it('counts the stories about a deceased person', () => {
    const mentions = [createMention(), createMention()];
    const record = createLifeRecord({
      displayName: 'Ben',
      gender: 'male',
      isDeceased: true,
      mentions,
    });

    expect(createMentionQuestion(record, 'Rosa', 2027)).toBe(
      'Ben is in two stories. What do you remember of him?',
    );
  });
});
