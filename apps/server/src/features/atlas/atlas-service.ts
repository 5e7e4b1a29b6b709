import {
  ApiError,
  type Atlas,
  isPositionEditable,
  type Place,
  type Position,
  type Residence,
} from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import { lockTreeShared, requirePersonRow } from '../persons/person-repository';
import { enqueueGapDetection } from '../prompts/prompt-jobs';
import {
  listPlacedStories,
  listPlacesById,
  listResidenceRows,
  setPlacePosition,
  upsertUserResidence,
} from './atlas-repository';
import { buildAtlasPlaces } from './atlas-rules';

async function requirePlace(database: Database, familyId: string, placeId: string): Promise<Place> {
  const [place] = await listPlacesById(database, { familyId, placeIds: [placeId] });
  if (!place) throw new ApiError('not_found', `placeId ${placeId} names no place of the family`);
  return place;
}

export async function getAtlas(
  database: Database,
  { familyId, personId }: { familyId: string; personId: string },
): Promise<Atlas> {
  await requirePersonRow(database, { familyId, personId });
  const [stories, residenceRows] = await Promise.all([
    listPlacedStories(database, { familyId, personId }),
    listResidenceRows(database, { familyId, personIds: [personId] }),
  ]);
  const placeIds = [...new Set([...stories, ...residenceRows].map((row) => row.placeId))];
  const places = await listPlacesById(database, { familyId, placeIds });
  return { places: buildAtlasPlaces({ places, stories, residenceRows }) };
}

export function updateResidence(
  database: Database,
  { familyId, personId, placeId }: { familyId: string; personId: string; placeId: string },
  residence: Residence,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockTreeShared(transaction, familyId);
    await requirePersonRow(transaction, { familyId, personId });
    await requirePlace(transaction, familyId, placeId);
    await upsertUserResidence(transaction, { ...residence, personId, placeId });
    await enqueueGapDetection(transaction, familyId);
  });
}

export async function updatePlacePosition(
  database: Database,
  { familyId, placeId }: { familyId: string; placeId: string },
  position: Position,
): Promise<void> {
  const place = await requirePlace(database, familyId, placeId);
  if (!isPositionEditable(place)) {
    throw new ApiError(
      'place_position_fixed',
      `placeId ${placeId} has its position from gazetteerId ${place.gazetteerId}`,
    );
  }
  await setPlacePosition(database, placeId, position);
}
