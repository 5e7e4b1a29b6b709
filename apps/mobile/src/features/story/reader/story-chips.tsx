import type { Story } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../shared/components';
import { usePersonsById } from '../../people/person-queries';
import type { StoryEditorName } from '../editing/story-editors';
import { SuggestionChip } from '../editing/suggestion-chip';
import { formatStoryDate, getPersonName } from '../story-labels';
import { t } from '../story-text';

const MAX_CHIPS_PER_KIND = 3;

interface StoryChipsProps {
  story: Story;
  onEdit(editorName: StoryEditorName): void;
}

export function StoryChips({ story, onEdit }: StoryChipsProps): ReactElement {
  const personsById = usePersonsById();
  const date = formatStoryDate(story);
  const placeNames = story.places.map((place) => place.name);
  const personNames = story.persons.map(({ personId }) => getPersonName(personsById.get(personId)));

  return (
    <View style={styles.chips}>
      <Chip
        icon="calendar"
        label={date}
        accessibilityLabel={t('chips.date', { date })}
        tone={story.yearStart === null ? 'dashed' : 'tonal'}
        onPress={() => onEdit('date')}
      />
      {placeNames.length === 0 && (
        <Chip
          icon="place"
          label={t('chips.addPlace')}
          tone="dashed"
          onPress={() => onEdit('places')}
        />
      )}
      <NameChips kind="place" names={placeNames} onPress={() => onEdit('places')} />
      <NameChips kind="person" names={personNames} onPress={() => onEdit('persons')} />
      {story.personSuggestions.slice(0, MAX_CHIPS_PER_KIND).map((suggestion) => (
        <SuggestionChip key={suggestion.name} story={story} suggestion={suggestion} />
      ))}
    </View>
  );
}

interface NameChipsProps {
  kind: 'place' | 'person';
  names: string[];
  onPress(): void;
}

function NameChips({ kind, names, onPress }: NameChipsProps): ReactElement {
  const visibleNames =
    names.length > MAX_CHIPS_PER_KIND ? names.slice(0, MAX_CHIPS_PER_KIND - 1) : names;
  const hiddenCount = names.length - visibleNames.length;

  return (
    <>
      {visibleNames.map((name, index) => (
        <Chip
          key={index}
          icon={kind}
          label={name}
          accessibilityLabel={t(`chips.${kind}`, { name })}
          onPress={onPress}
        />
      ))}
      {hiddenCount > 0 && (
        <Chip icon={kind} label={t('chips.more', { count: hiddenCount })} onPress={onPress} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
});
