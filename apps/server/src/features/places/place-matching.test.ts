import { describe, expect, it } from 'vitest';
import { LISBON } from '../../../test/story-fixtures';
import { findMatchingPlace } from './place-matching';

const FARM = { ...LISBON, name: 'Quinta da Várzea', gazetteerId: null, lat: null, lng: null };

describe('findMatchingPlace', () => {
  it('matches another name with the same gazetteer id', () => {
    expect(findMatchingPlace([LISBON], { ...LISBON, name: 'Lisboa' })).toBe(LISBON);
  });

  it('matches the same name within 25 km', () => {
    expect(findMatchingPlace([LISBON], { ...LISBON, gazetteerId: '1', lat: 38.9 })).toBe(LISBON);
  });

  it('separates the same name beyond 25 km', () => {
    expect(findMatchingPlace([LISBON], { ...LISBON, gazetteerId: '1', lat: 39 })).toBeUndefined();
  });

  it('separates neighboring towns with different names', () => {
    expect(
      findMatchingPlace([LISBON], { ...LISBON, gazetteerId: '1', name: 'Almada' }),
    ).toBeUndefined();
  });

  it('matches a name without coordinates, ignoring case and accents', () => {
    expect(findMatchingPlace([FARM], { ...FARM, name: 'quinta da varzea' })).toBe(FARM);
  });
});
