import type { SearchResults } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  LabelledRule,
  ListGroup,
  ListRow,
  ListSeparator,
  ScreenList,
} from '../../shared/components';
import { formatNumber } from '../../shared/i18n';
import { formatStoryCount } from '../people/person-labels';
import { usePersonsById } from '../people/person-queries';
import { PersonRow } from '../people/person-row';
import { t } from './search-text';
import { StoryResultCard } from './story-result-card';

function ResultHeader({ results }: { results: SearchResults }): ReactElement {
  const { personIds, places, stories, totalStoryCount } = results;
  const personsById = usePersonsById();
  const persons = personIds.flatMap((personId) => personsById.get(personId) ?? []);
  const totalCount = formatNumber(totalStoryCount);
  const storyCountText =
    stories.length < totalStoryCount
      ? t('shownCount', { shownCount: stories.length, totalCount })
      : totalCount;

  return (
    <View style={styles.header}>
      {persons.length > 0 && (
        <ListGroup title={t('people')}>
          {persons.map((person) => (
            <PersonRow
              key={person.id}
              person={person}
              onPress={() => router.push(`/book/${person.id}`)}
            />
          ))}
        </ListGroup>
      )}
      {places.length > 0 && (
        <ListGroup title={t('places')}>
          {places.map((place) => (
            <ListRow
              key={place.id}
              icon="place"
              title={place.name}
              titleVariant="cardTitle"
              value={formatStoryCount(place.storyCount)}
              onPress={() => router.push(`/place/${place.id}`)}
            />
          ))}
        </ListGroup>
      )}
      {stories.length > 0 && <LabelledRule label={t('stories')} trailing={storyCountText} />}
    </View>
  );
}

export function SearchResultList({ results }: { results: SearchResults }): ReactElement {
  return (
    <ScreenList
      data={results.stories}
      keyExtractor={({ story }) => story.id}
      renderItem={({ item }) => <StoryResultCard result={item} />}
      ItemSeparatorComponent={ListSeparator}
      ListHeaderComponent={<ResultHeader results={results} />}
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
