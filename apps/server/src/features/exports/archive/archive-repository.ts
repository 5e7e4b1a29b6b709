import type { MediaType, Place, Relation, Sentence, StoryPerson } from '@oftentold/contracts';
import type { Selectable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database, Tables } from '../../../infrastructure/database/database';
import {
  listPlacesById,
  listResidenceRows,
  type PersonResidenceRow,
} from '../../atlas/atlas-repository';
import { listPersonRows, type PersonRow } from '../../persons/person-repository';
import { listRelations } from '../../persons/relation-repository';
import type { ArchiveAttachment } from './archive-document';

const STORY_COLUMNS = [
  'id',
  'recordingId',
  'startMs',
  'endMs',
  'durationSec',
  'tellerPersonId',
  'title',
  'promptText',
  'yearStart',
  'yearEnd',
  'isDateApproximate',
  'placeIds',
  'createdAt',
] as const;

export type StoryRow = Pick<Selectable<Tables['stories']>, (typeof STORY_COLUMNS)[number]> & {
  mediaType: MediaType;
  sentences: Sentence[] | null;
  isRoughDraft: boolean | null;
  persons: StoryPerson[];
  attachments: Pick<ArchiveAttachment, 'id' | 'kind' | 'caption'>[];
};

export type FileRow = Pick<
  Selectable<Tables['mediaFiles']>,
  'id' | 'role' | 'contentType' | 'sizeBytes' | 'recordingId' | 'attachmentId'
>;

export interface FamilySnapshot {
  family: { id: string; name: string };
  persons: PersonRow[];
  relations: Relation[];
  places: Place[];
  residences: PersonResidenceRow[];
  stories: StoryRow[];
  sameMomentLinks: { storyAId: string; storyBId: string }[];
  /** Also holds the files of deleted stories. Look them up by the ids in `stories`. */
  files: FileRow[];
}

/** Lists the stories that are neither deleted nor uploading, in the order of a book. */
function listStories(database: Database, familyId: string): Promise<StoryRow[]> {
  return database
    .selectFrom('stories')
    .innerJoin('recordings', 'recordings.id', 'stories.recordingId')
    .leftJoin('transcriptRevisions', 'transcriptRevisions.id', 'stories.revisionId')
    .select(STORY_COLUMNS.map((column) => `stories.${column}` as const))
    .select(({ selectFrom }) => [
      'recordings.mediaType',
      'transcriptRevisions.sentences',
      'transcriptRevisions.isRoughDraft',
      jsonArrayFrom(
        selectFrom('storyPersons')
          .select(['personId', 'role'])
          .whereRef('storyPersons.storyId', '=', 'stories.id')
          .where('isRemoved', '=', false),
      ).as('persons'),
      jsonArrayFrom(
        selectFrom('attachments')
          .select(['attachments.id', 'kind', 'caption'])
          .whereRef('attachments.storyId', '=', 'stories.id')
          .where('attachments.status', '=', 'ready')
          .orderBy('attachments.createdAt'),
      ).as('attachments'),
    ])
    .where('stories.familyId', '=', familyId)
    .where('stories.deletedAt', 'is', null)
    .where('stories.status', '<>', 'uploading')
    .orderBy('stories.yearStart')
    .orderBy('stories.createdAt')
    .orderBy('stories.startMs')
    .execute();
}

function listFiles(database: Database, familyId: string): Promise<FileRow[]> {
  return database
    .selectFrom('mediaFiles')
    .select(['id', 'role', 'contentType', 'sizeBytes', 'recordingId', 'attachmentId'])
    .where('familyId', '=', familyId)
    .where('role', 'in', [
      'segment',
      'playback',
      'poster',
      'attachment_original',
      'attachment_display',
    ])
    .where('completedAt', 'is not', null)
    .orderBy('segmentIndex')
    .execute();
}

function listSameMomentLinks(
  database: Database,
  familyId: string,
): Promise<FamilySnapshot['sameMomentLinks']> {
  return database
    .selectFrom('storyLinks')
    .innerJoin('stories', 'stories.id', 'storyLinks.storyAId')
    .select(['storyAId', 'storyBId'])
    .where('storyLinks.familyId', '=', familyId)
    .where('isSameMoment', '=', true)
    .whereRef('tellerBId', '<>', 'stories.tellerPersonId')
    .orderBy('score', 'desc')
    .execute();
}

/** Reads one snapshot, so that every id in the result refers to a row in it. */
export function readFamilySnapshot(database: Database, familyId: string): Promise<FamilySnapshot> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const stories = await listStories(transaction, familyId);
      const residences = await listResidenceRows(transaction, { familyId });
      // A place that only a deleted story names is left out.
      const placeIds = [
        ...stories.flatMap((story) => story.placeIds),
        ...residences.map((residence) => residence.placeId),
      ];
      return {
        family: await transaction
          .selectFrom('families')
          .select(['id', 'name'])
          .where('id', '=', familyId)
          .executeTakeFirstOrThrow(),
        persons: await listPersonRows(transaction, familyId),
        relations: await listRelations(transaction, familyId),
        places: await listPlacesById(transaction, { familyId, placeIds }),
        residences,
        stories,
        sameMomentLinks: await listSameMomentLinks(transaction, familyId),
        files: await listFiles(transaction, familyId),
      };
    });
}
