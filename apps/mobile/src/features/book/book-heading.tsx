import type { Book, Person } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookCover, Text } from '../../shared/components';
import { formatDuration } from '../../shared/i18n';
import { useIsLargeText, useIsNarrowWindow } from '../../shared/theme';
import { formatStoryCount, type LifeYears } from '../people/person-labels';
import { isStoryPlayable } from '../story/use-story-track';
import { t } from './book-text';
import { ListenButton } from './listen-button';

export const COVER_WIDTH = 86;
const NARROW_COVER_WIDTH = 68;

function formatEyebrow({ birthYear, deathYear }: LifeYears): string {
  if (birthYear && deathYear) return t('eyebrow.lived', { birthYear, deathYear });
  if (birthYear) return t('eyebrow.born', { birthYear });
  return deathYear ? t('eyebrow.died', { deathYear }) : t('eyebrow.unknown');
}

interface BookHeadingProps {
  teller: Person;
  book: Book | undefined;
}

export function BookHeading({ teller, book }: BookHeadingProps): ReactElement {
  const isLargeText = useIsLargeText();
  const coverWidth = useIsNarrowWindow() ? NARROW_COVER_WIDTH : COVER_WIDTH;
  const stories = book?.stories.filter(isStoryPlayable) ?? [];
  const durationSec = stories.reduce((sum, story) => sum + story.durationSec, 0);

  const summary = stories.length > 0 && (
    <View style={styles.summary}>
      <ListenButton tellerPersonId={teller.id} stories={stories} />
      <View accessible>
        <Text variant="secondary">{formatStoryCount(stories.length)}</Text>
        <Text variant="mono">{formatDuration(durationSec)}</Text>
      </View>
    </View>
  );

  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <BookCover id={teller.id} name={teller.displayName} width={coverWidth} />
        <View style={styles.titles}>
          <Text variant="eyebrow">{formatEyebrow(teller)}</Text>
          <Text variant="title" role="heading">
            {teller.displayName}
          </Text>
          {!isLargeText && summary}
        </View>
      </View>
      {isLargeText && summary}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: spacing.md,
    paddingBottom: spacing.xs,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md + spacing.xs,
  },
  titles: {
    flex: 1,
  },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingTop: spacing.sm,
  },
});
