import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createLifeRecord, createMention } from '../../../test/life-record-fixtures';
import { describeLifeDecades, getGapKey, listLifeDecades, planGapPrompts } from './gap-rules';
import type { LifeRecord } from './life-record';

const context = { currentYear: 2027, closedGapKeys: new Set<string>() };

function createStories(...years: (number | null)[]) {
  return years.map((yearStart) => ({ yearStart, placeName: null }));
}

describe('listLifeDecades', () => {
  it.each([
    ['ends in the current decade', { birthYear: 1999 }, [1990, 2000, 2010, 2020]],
    ['ends in the decade of deathYear', { birthYear: 1940, deathYear: 1960 }, [1940, 1950, 1960]],
    ['is empty without birthYear', { birthYear: null }, []],
    ['is empty when birthYear is in the future', { birthYear: 2029 }, []],
  ])('%s', (_title, fields, expectedDecades) => {
    expect(listLifeDecades(createLifeRecord(fields), 2027)).toEqual(expectedDecades);
  });

  it('ends after ASSUMED_LIFESPAN_YEARS when deathYear is unknown', () => {
    expect(listLifeDecades(createLifeRecord({ birthYear: 1700 }), 2027).at(-1)).toBe(1820);
  });
});

describe('planGapPrompts', () => {
  it('asks first about the decade of youth', () => {
    expect(planGapPrompts(createLifeRecord(), context)).toMatchObject([
      { kind: 'gap_decade', decade: 1950 },
    ]);
  });

  it('prefers a gap between two told decades', () => {
    const record = createLifeRecord({ stories: createStories(1972, 1995) });

    expect(planGapPrompts(record, context)).toMatchObject([{ decade: 1980 }]);
  });

  it('takes the newest mention as the source of a mention prompt', () => {
    const record = createLifeRecord({
      birthYear: null,
      mentions: [createMention('newest'), createMention('oldest')],
    });

    expect(planGapPrompts(record, context)).toMatchObject([
      { kind: 'gap_mention', sourceStoryId: 'newest' },
    ]);
  });

  it('plans nothing for a deceased person who is in no story', () => {
    expect(planGapPrompts(createLifeRecord({ isDeceased: true }), context)).toEqual([]);
  });
});

describe('gap rules against brute force', () => {
  const yearArbitrary = fc.integer({ min: 1850, max: 2035 });
  const caseArbitrary = fc.record({
    birthYear: fc.option(yearArbitrary),
    lifespanYears: fc.option(fc.nat(110), { freq: 2 }),
    isMarkedDeceased: fc.boolean(),
    storyYears: fc.array(fc.option(yearArbitrary), { maxLength: 30 }),
    mentionCount: fc.nat(2),
    closedDecades: fc.array(
      fc.integer({ min: 185, max: 203 }).map((value) => value * 10),
      { maxLength: 15 },
    ),
    isMentionClosed: fc.boolean(),
    currentYear: fc.integer({ min: 2019, max: 2031 }),
  });
  const cases = fc.sample(caseArbitrary, { seed: 1962, numRuns: 3_000 }).map((testCase) => {
    const { birthYear, lifespanYears, closedDecades, isMentionClosed } = testCase;
    const deathYear =
      birthYear === null || lifespanYears === null ? null : birthYear + lifespanYears;
    const record = createLifeRecord({
      birthYear,
      deathYear,
      isDeceased: deathYear !== null || testCase.isMarkedDeceased,
      stories: createStories(...testCase.storyYears),
      mentions: Array.from({ length: testCase.mentionCount }, () => createMention()),
    });
    const closedGapKeys = new Set([
      ...closedDecades.map((decade) =>
        getGapKey({ targetPersonId: record.id, kind: 'gap_decade', decade }),
      ),
      ...(isMentionClosed
        ? [getGapKey({ targetPersonId: record.id, kind: 'gap_mention', decade: null })]
        : []),
    ]);
    return { ...testCase, record, prompts: planGapPrompts(record, { ...testCase, closedGapKeys }) };
  });

  function listGapsYearByYear({ birthYear, deathYear, stories }: LifeRecord, currentYear: number) {
    const gaps = new Set<number>();
    for (let year = 1800; year <= currentYear; year++) {
      const isAlive =
        birthYear !== null && year >= birthYear && year <= (deathYear ?? birthYear + 120);
      const prefix = String(year).slice(0, 3);
      if (isAlive && !stories.some((story) => String(story.yearStart).startsWith(prefix)))
        gaps.add(Number(`${prefix}0`));
    }
    return [...gaps];
  }

  it('finds the same gaps', () => {
    for (const { record, currentYear } of cases) {
      const gaps = describeLifeDecades(record, currentYear)
        .filter((entry) => entry.question !== null)
        .map((entry) => entry.decade);

      expect(gaps).toEqual(listGapsYearByYear(record, currentYear));
    }
  });

  it('plans one decade prompt exactly when an eligible gap exists', () => {
    for (const { record, currentYear, closedDecades, prompts } of cases) {
      const isAlive = !record.isDeceased && currentYear - (record.birthYear ?? 0) <= 120;
      const isEligible = isAlive || record.stories.length + record.mentions.length > 0;
      const expectedDecades = listGapsYearByYear(record, currentYear).filter(
        (decade) => isEligible && !closedDecades.includes(decade),
      );
      const actualDecades = prompts
        .filter((prompt) => prompt.kind === 'gap_decade')
        .map((prompt) => prompt.decade);

      expect(actualDecades).toHaveLength(Math.min(expectedDecades.length, 1));
      expect(expectedDecades).toEqual(expect.arrayContaining(actualDecades));
    }
  });

  it('plans a mention prompt exactly when a mentioned person has told nothing', () => {
    for (const { mentionCount, storyYears, isMentionClosed, prompts } of cases) {
      const expectedCount = mentionCount > 0 && storyYears.length === 0 && !isMentionClosed ? 1 : 0;

      expect(prompts.filter((prompt) => prompt.kind === 'gap_mention')).toHaveLength(expectedCount);
    }
  });
});
