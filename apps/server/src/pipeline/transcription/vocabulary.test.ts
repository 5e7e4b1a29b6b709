import { expect, it } from 'vitest';
import { buildVocabulary } from './vocabulary';

it('orders the teller, close relatives, places and then distant people', () => {
  const persons = ['Stranger', 'Cousin', 'Brother', 'Aunt', 'Mother', 'Teller'].map((name) => ({
    id: name,
    displayName: name,
    aliases: [],
    soundsLike: null,
  }));
  const relations = [
    { fromPersonId: 'Mother', toPersonId: 'Teller' },
    { fromPersonId: 'Mother', toPersonId: 'Brother' },
    { fromPersonId: 'Grandmother', toPersonId: 'Mother' },
    { fromPersonId: 'Grandmother', toPersonId: 'Aunt' },
    { fromPersonId: 'Aunt', toPersonId: 'Cousin' },
  ];

  const vocabulary = buildVocabulary({
    tellerPersonId: 'Teller',
    persons,
    relations,
    placeNames: ['Lisbon'],
  });

  expect(vocabulary.map((entry) => entry.spelling)).toEqual([
    'Teller',
    'Mother',
    'Brother',
    'Lisbon',
    'Aunt',
    'Cousin',
    'Stranger',
  ]);
});
