import { describe, expect, it } from 'vitest';
import { findNameReplacements, replacePhrase } from './name-corrections';

const PERSONS = [
  { id: 'siobhan', displayName: 'Siobhán Kelly', aliases: [] },
  { id: 'ada', displayName: 'Ada', aliases: [] },
  { id: 'ben-1', displayName: 'Ben Costa', aliases: [] },
  { id: 'ben-2', displayName: 'Ben Kelly', aliases: [] },
];

describe('findNameReplacements', () => {
  it('finds several words that were replaced with a given name', () => {
    expect(
      findNameReplacements('then shove on came home', 'Then Siobhán came home.', PERSONS),
    ).toEqual([{ personId: 'siobhan', heardAs: 'shove on', correctName: 'Siobhán' }]);
  });

  it('omits the possessive ending', () => {
    expect(
      findNameReplacements("at Chevonne's house", "at Siobhán's house", PERSONS),
    ).toMatchObject([{ heardAs: 'Chevonne', correctName: 'Siobhán' }]);
  });

  it('ignores a change from one relative to another', () => {
    expect(findNameReplacements('Ada came home', 'Siobhán came home', PERSONS)).toEqual([]);
  });

  it('ignores a name that two persons share', () => {
    expect(findNameReplacements('then bin came', 'then Ben came', PERSONS)).toEqual([]);
  });

  it('ignores a change that introduces no name', () => {
    expect(findNameReplacements('the red hat', 'the blue hat', PERSONS)).toEqual([]);
  });
});

describe('replacePhrase', () => {
  it('replaces whole words only', () => {
    expect(replacePhrase('Aida met a maiden', 'aida', 'Ada')).toBe('Ada met a maiden');
  });

  it('treats the phrase and the replacement as literal text', () => {
    expect(replacePhrase('a.c abc', 'a.c', '$&')).toBe('$& abc');
  });
});
