import { type AtlasPlace, ApiError, type Position } from '@oftentold/contracts';
import { radius, spacing } from '@oftentold/tokens';
import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import {
  Banner,
  Button,
  IconButton,
  navigateBack,
  QueryFallback,
  Screen,
  Skeleton,
  SkeletonGroup,
  StackHeader,
  Text,
} from '../../shared/components';
import { showToast } from '../../shared/feedback';
import { getErrorMessage } from '../../shared/i18n';
import { createThemedStyles, useIsLargeText } from '../../shared/theme';
import { AtlasMap } from './atlas-map';
import { useAtlasQuery, useUpdatePositionMutation } from './atlas-queries';
import { listPositions } from './atlas-rules';
import { t } from './atlas-text';
import { TownSearchSheet } from './town-search-sheet';

const PIN_HEAD_SIZE = 26;
const PIN_STEM_HEIGHT = 18;

export function PlacePositionScreen(): ReactElement {
  const { personId, placeId } = useLocalSearchParams<{ personId: string; placeId: string }>();
  const { data: atlas, error, refetch } = useAtlasQuery(personId);
  const place = atlas?.places.find(({ id }) => id === placeId);
  if (atlas && place) return <PositionEditor place={place} places={atlas.places} />;

  const loadError = atlas
    ? new ApiError('not_found', `placeId ${placeId} is not in the atlas`)
    : error;
  return (
    <Screen header={<StackHeader backIcon="close" />}>
      <QueryFallback query={{ error: loadError, refetch }} skeleton={<PositionSkeleton />} />
    </Screen>
  );
}

function PositionSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={420} radius={radius.card} />
    </SkeletonGroup>
  );
}

function PositionEditor({
  place,
  places,
}: {
  place: AtlasPlace;
  places: AtlasPlace[];
}): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const mutation = useUpdatePositionMutation(place.id);
  const [fittedPositions, setFittedPositions] = useState(() =>
    listPositions(place.lat === null ? places : [place]),
  );
  const [center, setCenter] = useState<Position | null>(null);
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function savePosition(): void {
    if (!center) return;
    mutation.mutate(center, {
      onSuccess() {
        showToast({ message: t('position.saved', { name: place.name }) });
        navigateBack();
      },
    });
  }

  return (
    <Screen
      isScrollable={false}
      contentStyle={styles.content}
      header={
        <StackHeader
          eyebrow={t('position.eyebrow')}
          title={t('position.title', { name: place.name })}
          backIcon="close"
          actions={
            <IconButton
              icon="search"
              label={t('position.search')}
              onPress={() => setIsSearchOpen(true)}
            />
          }
        />
      }
      footer={
        <>
          {mutation.isError && <Banner tone="error" message={getErrorMessage(mutation.error)} />}
          <Button
            label={t('position.save')}
            isDisabled={!center}
            isBusy={mutation.isPending}
            onPress={savePosition}
          />
        </>
      }
    >
      {/* Dragging the map from its left edge must not close the screen. */}
      <Stack.Screen options={{ animation: 'slide_from_bottom', gestureEnabled: false }} />
      {!isLargeText && <Text variant="secondary">{t('position.hint')}</Text>}
      <AtlasMap pins={[]} fittedPositions={fittedPositions} onMove={setCenter} style={styles.map}>
        <View style={styles.pin}>
          <View style={styles.pinHead} />
          <View style={styles.pinStem} />
        </View>
      </AtlasMap>
      {isSearchOpen && (
        <TownSearchSheet
          onSelect={(position) => setFittedPositions([position])}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    paddingTop: spacing.sm,
  },
  map: {
    flex: 1,
    marginBottom: spacing.sm,
  },
  // The lower end of the stem is the center of the map.
  pin: {
    position: 'absolute',
    right: 0,
    bottom: '50%',
    left: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pinHead: {
    width: PIN_HEAD_SIZE,
    height: PIN_HEAD_SIZE,
    borderWidth: 8,
    borderColor: colors.primary,
    borderRadius: PIN_HEAD_SIZE,
    backgroundColor: colors.accent,
  },
  pinStem: {
    width: 3,
    height: PIN_STEM_HEIGHT,
    marginTop: -1,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
}));
