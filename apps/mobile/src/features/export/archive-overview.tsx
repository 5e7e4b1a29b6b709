import type { Person } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookCover, HeroCard, ListGroup, ListRow, Text } from '../../shared/components';
import { formatStoryCount } from '../people/person-labels';
import { joinLabels } from '../story/story-labels';
import { archiveText } from './archive-text';

const CONTENT_ROWS = [
  { key: 'books', icon: 'book' },
  { key: 'recordings', icon: 'waveform' },
  { key: 'attachments', icon: 'photo' },
  { key: 'tree', icon: 'tree' },
] as const;

const COVER_WIDTH = 96;
const SIDE_COVER_WIDTH = 80;

/** Shows the three longest books, the longest in the center. Two covers would be asymmetric. */
function CoverGroup({ persons }: { persons: Person[] }): ReactElement {
  const [centerPerson, ...sidePersons] = [...persons]
    .sort((left, right) => right.storyCount - left.storyCount)
    .slice(0, persons.length >= 3 ? 3 : 1);
  return (
    <View style={styles.covers}>
      {sidePersons.map(({ id, displayName }, index) => (
        <BookCover
          key={id}
          id={id}
          name={displayName}
          width={SIDE_COVER_WIDTH}
          style={index === 0 ? styles.leftCover : styles.rightCover}
        />
      ))}
      {centerPerson && (
        <BookCover
          hasName
          id={centerPerson.id}
          name={centerPerson.displayName}
          width={COVER_WIDTH}
        />
      )}
    </View>
  );
}

export function ArchiveHero({ persons }: { persons: Person[] }): ReactElement {
  const storyCount = persons.reduce((sum, person) => sum + person.storyCount, 0);
  return (
    <HeroCard>
      <CoverGroup persons={persons} />
      <View style={styles.labels}>
        <Text variant="eyebrow" align="center">
          {joinLabels([
            archiveText('personCount', { count: persons.length }),
            formatStoryCount(storyCount),
          ])}
        </Text>
        <Text variant="section" align="center">
          {archiveText('heroTitle')}
        </Text>
        <Text variant="secondary" align="center">
          {archiveText('heroMessage')}
        </Text>
      </View>
    </HeroCard>
  );
}

export function ArchiveContents(): ReactElement {
  return (
    <>
      <ListGroup title={archiveText('contents.title')}>
        {CONTENT_ROWS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={archiveText(`contents.${key}Title`)}
            subtitle={archiveText(`contents.${key}Detail`)}
          />
        ))}
      </ListGroup>
      <Text variant="secondary">{archiveText('contents.omitted')}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  covers: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  leftCover: {
    position: 'absolute',
    transform: [{ translateX: -72 }, { translateY: 8 }, { rotate: '-9deg' }],
  },
  rightCover: {
    position: 'absolute',
    transform: [{ translateX: 72 }, { translateY: 8 }, { rotate: '9deg' }],
  },
  labels: {
    gap: spacing.xs,
  },
});
