import {
  getAgeRange,
  isWholeDecade,
  type Person,
  type Sentence,
  type Story,
  type StorySummary,
} from '@oftentold/contracts';
import { formatDuration, formatTimer } from '../../shared/i18n';
import type { LifeYears } from '../people/person-labels';
import { t } from './story-text';

export type StoryDateFields = Pick<StorySummary, 'yearStart' | 'yearEnd' | 'isDateApproximate'>;

export function getStoryTitle({ title, status }: Pick<StorySummary, 'title' | 'status'>): string {
  return title || t(status === 'ready' ? 'untitled' : 'newStory');
}

export function getPersonName(person: Pick<Person, 'displayName'> | undefined): string {
  return person?.displayName ?? t('unknownPerson');
}

export function formatStoryStatus(story: StorySummary): string | null {
  if (story.status === 'ready') return null;
  if (story.isAwaitingQuota) return t('status.awaitingQuota');
  if (story.status === 'processing' && story.progressPercent > 0) {
    return t('status.processingPercent', { percent: story.progressPercent });
  }
  return t(`status.${story.status}`);
}

export function formatDecade(decade: number): string {
  return t('decade', { decade });
}

export function formatAgeRange(
  decade: number,
  person: LifeYears,
  currentYear = new Date().getFullYear(),
): string | undefined {
  const ageRange = getAgeRange(decade, person, currentYear);
  if (!ageRange) return undefined;
  const { firstAge, lastAge } = ageRange;
  if (lastAge === firstAge) return t('age', { age: firstAge });
  return t('ageRange', { firstAge, lastAge });
}

export function formatStoryDate({
  yearStart,
  yearEnd,
  isDateApproximate,
}: StoryDateFields): string {
  if (yearStart === null || yearEnd === null) return t('undated');
  if (isWholeDecade(yearStart, yearEnd)) {
    return formatDecade(yearStart);
  }
  const date = yearStart === yearEnd ? String(yearStart) : t('yearRange', { yearStart, yearEnd });
  return isDateApproximate ? t('approximateDate', { date }) : date;
}

export function joinLabels(labels: (string | false | null | undefined)[]): string {
  return labels.filter(Boolean).join(' · ');
}

export function formatDateAndPlace(story: StorySummary): string {
  return joinLabels([story.yearStart !== null && formatStoryDate(story), story.places[0]?.name]);
}

/** `hasDate` is false where the surrounding layout already shows the whole date. */
export function formatStoryDetails(story: StorySummary, hasDate: boolean): string {
  return joinLabels([
    hasDate ? formatDateAndPlace(story) : story.places[0]?.name,
    story.mediaType === 'video' && t('video'),
    formatDuration(story.durationSec),
  ]);
}

/** Names the teller, with their age when the story has one year that falls in their life. */
export function formatTellerLabel(story: StoryDateFields, teller: Person | undefined): string {
  const year = story.yearStart === story.yearEnd ? story.yearStart : null;
  const birthYear = teller?.birthYear ?? null;
  const hasAge =
    year !== null && birthYear !== null && year > birthYear && year <= (teller?.deathYear ?? year);
  return joinLabels([
    t('toldBy', { name: getPersonName(teller) }),
    hasAge && t('age', { age: year - birthYear }),
  ]);
}

/** The time of a sentence on the story's own timeline. */
export function formatSentenceTime(story: Story, sentence: Sentence): string {
  return formatTimer((sentence.startMs - story.media.startMs) / 1000);
}
