import { createTranslator } from '../../shared/i18n';

export const peopleText = createTranslator({
  bornYear: 'b. %{year}',
  diedYear: 'd. %{year}',
  lifeYears: '%{birthYear}–%{deathYear}',
  spokenBornYear: 'born %{year}',
  spokenDiedYear: 'died %{year}',
  storyCount: { zero: 'No stories yet', one: '1 story', other: '%{count} stories' },
  picker: {
    search: 'Search by name',
    searchOrAdd: 'Search or add a name',
    searchOrAddPlaceholder: 'Search or add',
    add: 'Add “%{name}” to the tree',
    empty: 'Type a name to add the first person.',
    nobodyElse: 'There’s nobody else in the tree yet.',
    noMatch: 'Nobody in the tree has that name.',
    moreMatches: {
      one: '1 more person. Type a name to find them.',
      other: '%{count} more people. Type a name to find them.',
    },
    addOffline: 'Adding someone needs a connection. You can choose anyone listed here.',
  },
});
