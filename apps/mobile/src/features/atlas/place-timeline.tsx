import type { AtlasPlace } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Icon, Text } from '../../shared/components';
import { createThemedStyles } from '../../shared/theme';
import { joinLabels } from '../story/story-labels';
import { formatYears } from './atlas-rules';
import { t } from './atlas-text';

const DOT_SIZE = 11;
const DOT_OFFSET = 18;

interface PlaceTimelineProps {
  places: AtlasPlace[];
  onSelect: (placeId: string) => void;
}

export function PlaceTimeline({ places, onSelect }: PlaceTimelineProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {places.map((place, index) => (
        <View key={place.id} style={styles.row}>
          <View style={styles.rail}>
            <View style={[styles.upperLine, index > 0 && styles.visibleLine]} />
            <View style={[styles.dot, place.isResidence && styles.filledDot]} />
            <View style={[styles.lowerLine, index < places.length - 1 && styles.visibleLine]} />
          </View>
          <PlaceCard place={place} onPress={() => onSelect(place.id)} />
        </View>
      ))}
    </View>
  );
}

function PlaceCard({ place, onPress }: { place: AtlasPlace; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const hasPin = place.lat !== null;
  const years = formatYears(place) ?? t('years.unknown');
  const details = joinLabels([
    place.isResidence && t('livedHere'),
    t('storyCount', { count: place.stories.length }),
    !hasPin && t('noPin'),
  ]);

  return (
    <Card
      variant={hasPin ? 'solid' : 'dashed'}
      accessibilityLabel={`${place.name}, ${years}, ${details}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.labels}>
        <Text variant="mono" color="primary">
          {years}
        </Text>
        <Text variant="cardTitle">{place.name}</Text>
        <Text variant="secondary">{details}</Text>
      </View>
      <Icon name="chevronRight" size={22} color="textSecondary" />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
  },
  rail: {
    alignItems: 'center',
  },
  upperLine: {
    width: 1,
    height: DOT_OFFSET,
  },
  lowerLine: {
    flex: 1,
    width: 1,
  },
  visibleLine: {
    backgroundColor: colors.primaryContainerBorder,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: DOT_SIZE,
  },
  filledDot: {
    backgroundColor: colors.primary,
  },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  labels: {
    flex: 1,
  },
}));
