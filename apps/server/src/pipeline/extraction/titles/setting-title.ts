import { getDecade } from '@oftentold/contracts';
import type { FiledDate } from '../../filing';
import type { GeocodedPlace } from '../../geocoding/geocoder';
import { capitalizeText, MAX_TITLE_LENGTH } from './title-format';

type TitlePlace = Pick<GeocodedPlace, 'name' | 'spokenName'>;
type TitleDate = Omit<FiledDate, 'evidence'>;

/** "Lisbon, 1962", "Lisbon in the 1960s" or "Memories of Lisbon". Null without a place or a date. */
export function createSettingTitle(
  place: TitlePlace | undefined,
  date: TitleDate | null,
): string | null {
  const title = formatSetting(place && formatPlaceName(place), date);
  return title !== null && title.length <= MAX_TITLE_LENGTH ? title : null;
}

function formatSetting(placeName: string | undefined, date: TitleDate | null): string | null {
  if (!date) return placeName ? `Memories of ${placeName}` : null;
  const isExactYear = !date.isApproximate && date.yearStart === date.yearEnd;
  const period = isExactYear ? date.yearStart : `the ${getDecade(date.yearStart)}s`;
  if (!placeName) return `Memories of ${period}`;
  return isExactYear ? `${placeName}, ${period}` : `${placeName} in ${period}`;
}

/** The teller's name for the place, with capitals if the transcript has none. */
function formatPlaceName({ name, spokenName = name }: TitlePlace): string {
  if (spokenName !== spokenName.toLowerCase()) return spokenName;
  if (spokenName === name.toLowerCase()) return name;
  return spokenName.split(' ').map(capitalizeText).join(' ');
}
