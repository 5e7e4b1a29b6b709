import { type AtlasPlace, type AtlasStory, isPositionEditable } from '@oftentold/contracts';
import { type Href, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Button, ListGroup, ListRow, Sheet, Text } from '../../shared/components';
import { formatDuration } from '../../shared/i18n';
import { usePerson } from '../people/person-queries';
import { formatStoryDate, getStoryTitle, joinLabels } from '../story/story-labels';
import { formatYears } from './atlas-rules';
import { t } from './atlas-text';
import { ResidenceSheet } from './residence-sheet';

interface PlaceSheetProps {
  personId: string;
  /** Several places are offered as a choice. */
  places: AtlasPlace[];
  onSelect: (placeIds: string[]) => void;
}

export function PlaceSheet({ personId, places, onSelect }: PlaceSheetProps): ReactElement | null {
  const [place] = places;
  const closeSheet = (): void => onSelect([]);

  if (!place) return null;
  if (places.length === 1)
    return <PlaceDetailsSheet personId={personId} place={place} onClose={closeSheet} />;
  return (
    <Sheet isOpen title={t('placeCount', { count: places.length })} onClose={closeSheet}>
      <ListGroup>
        {places.map((option) => (
          <ListRow
            key={option.id}
            title={option.name}
            titleVariant="cardTitle"
            value={formatYears(option) ?? undefined}
            onPress={() => onSelect([option.id])}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

interface PlaceDetailsSheetProps {
  personId: string;
  place: AtlasPlace;
  onClose: () => void;
}

function PlaceDetailsSheet({ personId, place, onClose }: PlaceDetailsSheetProps): ReactElement {
  const [isEditingYears, setIsEditingYears] = useState(false);
  const years = formatYears(place);

  function openScreen(href: Href): void {
    onClose();
    router.push(href);
  }

  if (isEditingYears)
    return (
      <ResidenceSheet personId={personId} place={place} onClose={() => setIsEditingYears(false)} />
    );
  return (
    <Sheet isOpen title={place.name} onClose={onClose}>
      {years !== null && (
        <Text variant="eyebrow">{place.isResidence ? t('years.lived', { years }) : years}</Text>
      )}
      {place.stories.length > 0 && (
        <ListGroup>
          {place.stories.map((story) => (
            <PlaceStoryRow
              key={story.id}
              story={story}
              hasTeller={story.tellerPersonId !== personId}
              onPress={() => openScreen(`/story/${story.id}`)}
            />
          ))}
        </ListGroup>
      )}
      {isPositionEditable(place) && (
        <Button
          label={t(place.lat === null ? 'position.add' : 'position.move')}
          icon="place"
          variant={place.lat === null ? 'primary' : 'tonal'}
          onPress={() =>
            openScreen({ pathname: '/place-position', params: { personId, placeId: place.id } })
          }
        />
      )}
      <Button
        label={t(place.isResidence ? 'residence.edit' : 'residence.add')}
        icon="calendar"
        variant="tonal"
        onPress={() => setIsEditingYears(true)}
      />
    </Sheet>
  );
}

interface PlaceStoryRowProps {
  story: AtlasStory;
  hasTeller: boolean;
  onPress: () => void;
}

function PlaceStoryRow({ story, hasTeller, onPress }: PlaceStoryRowProps): ReactElement {
  const teller = usePerson(story.tellerPersonId);
  return (
    <ListRow
      title={getStoryTitle({ ...story, status: 'ready' })}
      titleVariant="serifBody"
      subtitle={joinLabels([
        formatStoryDate(story),
        formatDuration(story.durationSec),
        hasTeller && teller?.displayName,
      ])}
      onPress={onPress}
    />
  );
}
