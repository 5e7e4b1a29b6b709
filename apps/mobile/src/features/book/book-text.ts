import { createTranslator } from '../../shared/i18n';

export const t = createTranslator({
  eyebrow: {
    born: 'Born %{birthYear}',
    lived: '%{birthYear}–%{deathYear}',
    died: 'Died %{deathYear}',
    unknown: 'The book of',
  },
  listen: 'Listen',
  pause: 'Pause',
  tabs: {
    label: 'Parts of the book',
    stories: 'Stories',
    atlas: 'Atlas',
    gaps: 'Gaps',
  },
  grouping: {
    year: 'By year',
    place: 'By place',
    person: 'By person',
    selected: '%{label}, selected',
  },
  chapters: {
    recent: 'Just recorded',
    beforeBirth: 'Before I was born',
    undated: 'Undated',
    toldByOthers: 'Told by others',
    noPlace: 'No place named',
    noPerson: 'No one else named',
  },
  filed: {
    decade: 'Filed under the %{decade}',
    undated: 'Filed at the end of the book, without a date',
  },
  recordDecade: 'Record a story about the %{decade}',
  empty: {
    title: 'Every book begins with one story',
    message: 'Record a memory, and it is dated, placed and filed here.',
    action: 'Record a story',
  },
  missing: {
    title: 'This book is not here',
    message: 'The person may have been removed, or merged with another.',
    action: 'Back to the tree',
  },
  menu: {
    record: 'Record a story',
    edit: 'Edit %{name}',
    download: 'Download for offline listening',
    updateDownload: 'Download the new stories',
    cancelDownload: 'Stop downloading',
    removeDownload: 'Remove the download',
    print: 'Make a printed book',
    deleted: 'Recently deleted',
  },
  download: {
    progress: 'Downloading %{storyNumber} of %{count}…',
    complete: 'Audio is on this phone',
    partial: '%{storedCount} of %{count} audio stories on this phone',
    done: 'You can now listen without internet.',
    removed: 'Removed from this phone. The stories stay in the book.',
    failed: 'The download stopped. Check your connection and try again.',
    noSpace: 'There is not enough free space on this phone.',
  },
});
