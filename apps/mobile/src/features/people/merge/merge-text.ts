import { createTranslator } from '../../../shared/i18n';

export const mergeText = createTranslator({
  title: 'Merge a duplicate',
  intro: 'Is %{name} in the tree twice? Choose the other entry to see the result first.',
  stays: 'Stays',
  mergedIn: 'Merged in',
  choose: 'Choose the duplicate',
  result: 'After merging',
  aliases: 'Also known as %{names}',
  gains: 'Gains these relatives',
  droppedBirthYear: 'The duplicate’s year of birth, %{year}, is dropped.',
  droppedDeathYear: 'The duplicate’s year of death, %{year}, is dropped.',
  droppedPhoto: 'The duplicate’s photo is dropped.',
  merge: 'Merge',
  confirmTitle: 'Merge %{duplicate} into %{name}?',
  confirmMessage: 'Every story moves into one book. This can’t be undone.',
  merged: 'Merged into %{name}',
  ownerOnlyTitle: 'Only the owner can merge',
  ownerOnlyMessage: 'Ask the family’s owner to merge these two people.',
  errors: {
    title: 'These two can’t be merged',
    relation_cycle: 'One is an ancestor of the other. Remove that relation first.',
    person_already_linked: 'Each is a different member of the family. Unlink one first.',
    years: 'Their years of birth and death don’t fit together. Correct them first.',
    limit_exceeded: 'Together they have too many other names. Remove a few first.',
  },
});
