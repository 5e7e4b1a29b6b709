import { createTranslator } from './create-translator';

export const commonText = createTranslator({
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  delete: 'Delete',
  loading: 'Loading',
  more: 'More',
  ok: 'OK',
  openSettings: 'Open Settings',
  remove: 'Remove',
  removeItem: 'Remove %{name}',
  retry: 'Try again',
  save: 'Save',
  search: 'Search',
  undo: 'Undo',
  offlineNotice: 'You’re offline. This is what’s saved on your phone.',
  errorState: {
    title: 'This didn’t load',
    offlineTitle: 'You’re offline',
    offlineMessage: 'This isn’t saved on your phone yet. Connect to the internet to open it.',
  },
  unsavedChanges: {
    title: 'Leave without saving?',
    message: 'Your changes will be lost.',
    discard: 'Discard changes',
    continueEditing: 'Keep editing',
  },
  duration: {
    seconds: '%{count}\u00A0sec',
    minutes: '%{count}\u00A0min',
    hours: '%{count}\u00A0h',
    hoursAndMinutes: '%{hours}\u00A0h %{minutes}\u00A0min',
  },
  fileSize: {
    kilobytes: '%{size} KB',
    megabytes: '%{size} MB',
    gigabytes: '%{size} GB',
  },
});
