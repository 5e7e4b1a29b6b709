import { createTranslator } from '../../../shared/i18n';

export const t = createTranslator({
  conflict: {
    title: 'Someone else just changed this story',
    value: 'It now says “%{value}”. Save again to use yours.',
    retry: 'Your change was not saved. Check the list and make it again.',
  },
  title: {
    heading: 'Name this story',
    label: 'Title',
    invalid: 'Enter a title of up to 160 characters.',
  },
  date: {
    heading: 'When was this?',
    evidence: 'Dated from the words',
    quote: '“%{text}”',
    yearStart: 'Year',
    yearEnd: 'Until (optional)',
    isApproximate: 'Roughly then',
    invalidYear: 'Enter a year, like 1962.',
    invalidRange: 'Enter a later year.',
    clear: 'Leave it undated',
  },
  teller: {
    heading: 'Who told this story?',
    moved: 'Moved to %{name}’s book',
  },
  places: {
    heading: 'Where was this?',
    search: 'Add a town, region or country',
    current: 'In this story',
    region: 'Region',
    country: 'Country',
    addTyped: 'Add “%{name}”',
    addTypedHint: 'Just as you typed it',
    searchFailed: 'Suggestions could not be loaded.',
  },
  persons: {
    heading: 'Who is in this story?',
    add: 'Add someone',
    mentioned: 'Mentioned',
    present: 'Was there',
    mentionedLabel: '%{name} is mentioned. Change to “was there”',
    presentLabel: '%{name} was there. Change to “mentioned”',
    openBook: 'Open %{name}’s book',
    none: 'No one else is named yet.',
  },
  saved: 'Saved',
});
