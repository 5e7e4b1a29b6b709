import {
  MAX_GEDCOM_BYTES,
  MAX_GEDCOM_PERSON_COUNT,
  MAX_PERSONS_PER_FAMILY,
} from '@oftentold/contracts';
import { createTranslator, getErrorCode, getErrorMessage } from '../../shared/i18n';

export const importText = createTranslator({
  title: 'Import a family tree',
  intro: {
    title: 'Bring the tree you already have',
    message: 'Names, years, parents and marriages come across. Nobody is added twice.',
    stepsTitle: 'How it works',
    exportTitle: 'Save it as a GEDCOM file',
    exportDetail: 'Look for “Export” in Ancestry, MyHeritage or your family tree program.',
    chooseTitle: 'Choose the file here',
    chooseDetail: 'Its name ends in .ged.',
    checkTitle: 'Check the names',
    checkDetail: 'Nothing is added until you say so.',
  },
  offline: 'Importing needs a connection.',
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  reading: 'Reading %{fileName}…',
  preview: {
    personCount: { one: '1 person', other: '%{count} people' },
    newPersons: 'New to your tree',
    existingPersons: 'Already in your tree',
    newRelations: 'New family links',
    skippedRelations: {
      one: '1 family link is left out, because it would make someone their own partner or ancestor.',
      other:
        '%{count} family links are left out, because they would make someone their own partner or ancestor.',
    },
    nothingNew: 'Everyone in this file is already in your tree. There is nothing to add.',
    names: 'Check the names',
    addPersons: { one: 'Add 1 person', other: 'Add %{count} people' },
    addRelations: { one: 'Add 1 family link', other: 'Add %{count} family links' },
  },
  result: {
    title: {
      zero: 'Your tree is up to date',
      one: '1 person added',
      other: '%{count} people added',
    },
    message: 'Everyone in the tree has a book, ready for its first story.',
    openTree: 'Open the tree',
  },
  errors: {
    readTitle: 'We couldn’t use %{fileName}',
    importTitle: 'The import didn’t finish',
    wrongFileType:
      'This isn’t a GEDCOM file. Choose one whose name ends in .ged. If yours ends in .zip or .gdz, unzip it first.',
    encodingInvalid:
      'Its letters are saved in a way we can’t read, so names would come out wrong. Export it again and choose UTF-8.',
    truncated: 'The end of the file is missing. Export or download it again.',
    malformed: 'The file is damaged. Export it again from your family tree program.',
    withoutPersons: 'There are no people in this file.',
    tooManyPersons: 'It holds more than %{count} people. Export one branch at a time.',
    tooLarge: 'It is larger than %{megabytes} MB. Export it without notes and pictures.',
    treeFull: 'A tree can hold %{count} people, and this file would take yours past that.',
    unreadable: 'This phone couldn’t open the file. Save it to the phone, then choose it again.',
  },
});

/** The messages for errors that the same file would cause again. */
const FILE_ERROR_MESSAGES = {
  gedcom_wrong_file_type: importText('errors.wrongFileType'),
  gedcom_encoding_invalid: importText('errors.encodingInvalid'),
  gedcom_truncated: importText('errors.truncated'),
  gedcom_malformed: importText('errors.malformed'),
  gedcom_without_persons: importText('errors.withoutPersons'),
  gedcom_too_many_persons: importText('errors.tooManyPersons', { count: MAX_GEDCOM_PERSON_COUNT }),
  payload_too_large: importText('errors.tooLarge', { megabytes: MAX_GEDCOM_BYTES / 1024 ** 2 }),
  limit_exceeded: importText('errors.treeFull', { count: MAX_PERSONS_PER_FAMILY }),
  file_unreadable: importText('errors.unreadable'),
};

export function getImportErrorMessage(error: unknown): string {
  return getErrorMessage(error, FILE_ERROR_MESSAGES);
}

export function isRetryableImportError(error: unknown): boolean {
  return !Object.hasOwn(FILE_ERROR_MESSAGES, getErrorCode(error) ?? '');
}
