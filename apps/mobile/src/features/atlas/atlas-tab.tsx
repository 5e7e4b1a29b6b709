import type { AtlasPlace } from '@oftentold/contracts';
import { radius, spacing } from '@oftentold/tokens';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  OfflineNotice,
  QueryFallback,
  Skeleton,
  SkeletonGroup,
  useIsOnline,
} from '../../shared/components';
import { announceMessage } from '../../shared/feedback';
import { usePerson } from '../people/person-queries';
import { useAnswerPrompt } from '../prompts/use-answer-prompt';
import { formatDecade } from '../story/story-labels';
import { AtlasMap } from './atlas-map';
import { useAtlasQuery } from './atlas-queries';
import { createPins, isInDecade, listAtlasDecades, listPositions } from './atlas-rules';
import { t } from './atlas-text';
import { PlaceSheet } from './place-sheet';
import { PlaceTimeline } from './place-timeline';

const MAX_MAP_HEIGHT = 360;
/** The map captures every drag, so the page needs an area outside it for scrolling. */
const MAX_MAP_HEIGHT_RATIO = 0.55;

export function AtlasTab({ personId }: { personId: string }): ReactElement {
  const atlasQuery = useAtlasQuery(personId);
  const atlas = atlasQuery.data;

  if (!atlas) return <QueryFallback query={atlasQuery} skeleton={<AtlasSkeleton />} />;
  if (atlas.places.length === 0) return <EmptyAtlas personId={personId} />;
  return <AtlasContent personId={personId} places={atlas.places} />;
}

function AtlasContent({
  personId,
  places,
}: {
  personId: string;
  places: AtlasPlace[];
}): ReactElement {
  // Only the state at opening counts, so that the layout does not jump when the connection changes.
  const [isMapOpen, setIsMapOpen] = useState(useIsOnline());
  const { height: windowHeight } = useWindowDimensions();
  const [selectedDecade, setSelectedDecade] = useState<number | null>(null);
  const [selectedPlaceIds, setSelectedPlaceIds] = useState<string[]>([]);

  const decades = listAtlasDecades(places);
  const decade = decades.find((option) => option === selectedDecade) ?? null;
  const decadePlaces = places.filter((place) => isInDecade(place, decade));
  const allPositions = listPositions(places);
  const decadePositions = listPositions(decadePlaces);

  function selectDecade(option: number | null): void {
    setSelectedDecade(option);
    announceMessage(
      t('placeCount', { count: places.filter((place) => isInDecade(place, option)).length }),
    );
  }

  return (
    <View style={styles.tab}>
      <OfflineNotice />
      {allPositions.length > 0 && isMapOpen && (
        <AtlasMap
          pins={createPins(places, { decade, selectedPlaceIds })}
          fittedPositions={decadePositions.length > 0 ? decadePositions : allPositions}
          onSelect={setSelectedPlaceIds}
          style={{ height: Math.min(MAX_MAP_HEIGHT, windowHeight * MAX_MAP_HEIGHT_RATIO) }}
        />
      )}
      {allPositions.length > 0 && !isMapOpen && (
        <Button
          label={t('map.show')}
          icon="map"
          variant="tonal"
          onPress={() => setIsMapOpen(true)}
        />
      )}
      {places.length > 1 && decades.length > 1 && (
        <ChipRow>
          {[null, ...decades].map((option) => (
            <Chip
              key={option}
              label={option === null ? t('allYears') : formatDecade(option)}
              isSelected={option === decade}
              onPress={() => selectDecade(option)}
            />
          ))}
        </ChipRow>
      )}
      <PlaceTimeline places={decadePlaces} onSelect={(placeId) => setSelectedPlaceIds([placeId])} />
      <PlaceSheet
        personId={personId}
        places={places.filter((place) => selectedPlaceIds.includes(place.id))}
        onSelect={setSelectedPlaceIds}
      />
    </View>
  );
}

function EmptyAtlas({ personId }: { personId: string }): ReactElement {
  const answerPrompt = useAnswerPrompt();
  const canBeRecorded = usePerson(personId)?.isDeceased === false;
  const request = {
    promptId: null,
    text: t('empty.question'),
    targetPersonId: personId,
    isRemembrance: false,
  };

  return (
    <EmptyState
      icon="map"
      title={t('empty.title')}
      message={t('empty.message')}
      action={
        canBeRecorded
          ? { label: t('empty.record'), icon: 'microphone', onPress: () => answerPrompt(request) }
          : undefined
      }
    />
  );
}

function AtlasSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={MAX_MAP_HEIGHT} radius={radius.card} />
      <Skeleton height={96} />
      <Skeleton height={96} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  tab: {
    gap: spacing.md,
  },
});
