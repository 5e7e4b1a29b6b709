import type { LinkedStory } from '@oftentold/contracts';
import type { StoredStory } from './state';

const MAX_NARROW_YEAR_SPAN = 2;
const SAME_MOMENT_SCORE = 100;

function hasOverlappingYears(left: StoredStory, right: StoredStory): boolean {
  if (left.yearStart === null || right.yearStart === null) return false;
  return left.yearStart <= right.yearEnd! && right.yearStart <= left.yearEnd!;
}

function createLink(story: StoredStory, other: StoredStory): LinkedStory {
  const hasSharedYears = hasOverlappingYears(story, other);
  const isSamePeriod =
    hasSharedYears &&
    [story, other].every(({ yearStart, yearEnd }) => yearEnd! - yearStart! <= MAX_NARROW_YEAR_SPAN);
  const listPersonIds = ({ personIds, tellerPersonId }: StoredStory) =>
    isSamePeriod ? [...personIds, tellerPersonId] : personIds;
  const place = story.places.find(({ id }) => other.places.some((entry) => entry.id === id));
  const personId = listPersonIds(story).find((id) => listPersonIds(other).includes(id));
  const isSameMoment = isSamePeriod && Boolean(place ?? personId);

  return {
    story: other,
    reason: (place && 'place') || (personId && 'person') || 'year',
    score:
      (isSameMoment ? SAME_MOMENT_SCORE : 0) +
      (place ? 4 : 0) +
      (personId ? 2 : 0) +
      (hasSharedYears ? 1 : 0),
    isSameMoment,
    sharedPlaceName: place?.name ?? null,
    sharedPersonId: personId ?? null,
  };
}

export function listLinks(story: StoredStory, familyStories: StoredStory[]): LinkedStory[] {
  return familyStories
    .filter((other) => other.tellerPersonId !== story.tellerPersonId)
    .map((other) => createLink(story, other))
    .filter((link) => link.score > 0)
    .sort((left, right) => right.score - left.score);
}
