import { createTranslator } from '../../shared/i18n';

export const t = createTranslator({
  fieldLabel: 'Search the stories',
  introTitle: 'Find anything that was said',
  introMessage: 'Try a name, a town, a year, or a few words you remember.',
  noResultsTitle: 'Nothing found',
  noResultsMessage: 'No story, person or place matches “%{text}”. Try fewer or shorter words.',
  offlineTitle: 'Search needs a connection',
  offlineMessage: 'The books you’ve already opened can still be read.',
  people: 'People',
  places: 'Places',
  stories: 'Stories',
  shownCount: '%{shownCount} of %{totalCount}',
  resultCount: { one: '1 result', other: '%{count} results' },
  noPlaceStories: 'No story is set here any more',
});
