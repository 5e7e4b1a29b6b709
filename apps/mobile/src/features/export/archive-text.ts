import { createTranslator } from '../../shared/i18n';

export const archiveText = createTranslator({
  title: 'Download everything',
  fileName: '%{familyName} Oftentold',
  personCount: { one: '1 person', other: '%{count} people' },
  heroTitle: 'Yours to keep',
  heroMessage: 'One ZIP file that opens on any computer, with no app and no internet.',
  prepare: 'Prepare the download',
  prepareAgain: 'Prepare a new one',
  offline: 'You’re offline. Connect to prepare or save the download.',
  unsent: {
    message: {
      one: '1 recording on this phone hasn’t been sent yet, so it won’t be included.',
      other: '%{count} recordings on this phone haven’t been sent yet, so they won’t be included.',
    },
    action: 'Open Uploads',
  },
  contents: {
    title: 'What’s inside',
    booksTitle: 'Every book',
    booksDetail: 'Unzip it and open index.html to read and listen',
    recordingsTitle: 'The original recordings',
    recordingsDetail: 'Each with its words as text and subtitles',
    attachmentsTitle: 'Photos, letters and keepsakes',
    attachmentsDetail: 'At their full size',
    treeTitle: 'The family tree',
    treeDetail: 'As a GEDCOM file for other programs',
    omitted:
      'E-mail addresses, deleted stories and the GPS position of photos and videos are left out.',
  },
  empty: {
    title: 'Nothing to download yet',
    message: 'Once your family has people and stories, you can take them all with you from here.',
    action: 'Add a person',
  },
});
