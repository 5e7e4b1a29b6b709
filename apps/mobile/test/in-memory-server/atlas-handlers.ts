import { ApiError, isPositionEditable, type Place, type Residence } from '@oftentold/contracts';
import { buildAtlasPlaces } from '../../../server/src/features/atlas/atlas-rules';
import { type Handlers, requireEntity } from './handler';
import { defineStateSlice, type ServerState } from './state';

/** Only what users edited. The in-memory server extracts no residence from a story. */
export const getResidences = defineStateSlice(
  () => [] as (Residence & { personId: string; placeId: string })[],
);

/** Each story holds its own copy of a place. */
function listPlaceCopies(state: ServerState, familyId: string): Place[] {
  return state.stories
    .filter((story) => story.familyId === familyId)
    .flatMap((story) => story.places);
}

function requirePlaceCopies(state: ServerState, familyId: string, placeId: string): Place[] {
  const copies = listPlaceCopies(state, familyId).filter((place) => place.id === placeId);
  if (copies.length === 0) throw new ApiError('not_found', `placeId ${placeId} is unknown`);
  return copies;
}

export const atlasHandlers: Handlers = {
  getAtlas({ state, params: { familyId, personId } }) {
    requireEntity(state.persons, familyId, personId);
    const stories = state.stories
      .filter((story) => story.deletedAt === null)
      .filter(
        (story) =>
          story.tellerPersonId === personId ||
          story.persons.some((tag) => tag.personId === personId && tag.role === 'present'),
      )
      .sort((left, right) => (left.yearStart ?? Infinity) - (right.yearStart ?? Infinity))
      .flatMap((story) => story.places.map((place) => ({ ...story, placeId: place.id })));
    const places = [
      ...new Map(listPlaceCopies(state, familyId).map((place) => [place.id, place])).values(),
    ];
    const residenceRows = getResidences(state)
      .filter((row) => row.personId === personId)
      .map((row) => ({ ...row, sourceStoryId: null }));
    return { places: buildAtlasPlaces({ places, stories, residenceRows }) };
  },

  updateResidence({ state, params: { familyId, personId, placeId }, body }) {
    requireEntity(state.persons, familyId, personId);
    requirePlaceCopies(state, familyId, placeId);
    const existing = getResidences(state).find(
      (row) => row.personId === personId && row.placeId === placeId,
    );
    if (existing) Object.assign(existing, body);
    else getResidences(state).push({ ...body, personId, placeId });
    return {};
  },

  updatePlacePosition({ state, params: { familyId, placeId }, body }) {
    const copies = requirePlaceCopies(state, familyId, placeId);
    if (!copies.every(isPositionEditable)) {
      throw new ApiError('place_position_fixed', `placeId ${placeId} has a gazetteer position`);
    }
    for (const place of copies) Object.assign(place, body);
    return {};
  },
};
