import { placeNameSchema, type PlaceReference } from '@oftentold/contracts';
import { type ReactElement, useState } from 'react';
import { IconButton, ListGroup, ListRow, Sheet, Text, TextField } from '../../../shared/components';
import { commonText } from '../../../shared/i18n';
import { t } from './editing-text';
import { describeLocation, usePlaceSuggestionsQuery } from './place-suggestions';
import { SaveErrorBanner } from './save-error-banner';
import { type StoryEditorProps, useStoryEditor } from './use-story-editor';

export function PlacesSheet(props: StoryEditorProps): ReactElement {
  const { story, isOpen } = props;
  const editor = useStoryEditor(props);
  const [searchText, setSearchText] = useState('');
  const typedName = searchText.trim();
  const suggestionsQuery = usePlaceSuggestionsQuery(typedName);
  const placeIds = story.places.map((place) => place.id);

  function addPlace(reference: PlaceReference): void {
    editor.saveChanges({ addedPlaces: [reference] }, () => setSearchText(''));
  }

  return (
    <Sheet isOpen={isOpen} size="tall" title={t('places.heading')} onClose={editor.closeEditor}>
      <SaveErrorBanner editor={editor} />
      <TextField
        icon="search"
        label={t('places.search')}
        value={searchText}
        maxLength={placeNameSchema.maxLength ?? undefined}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={setSearchText}
      />
      {typedName !== '' && (
        <ListGroup>
          {suggestionsQuery.data?.map(({ location, reference, description }) => (
            <ListRow
              key={JSON.stringify(reference)}
              icon="place"
              title={location.name}
              subtitle={description}
              isSelected={'placeId' in reference && placeIds.includes(reference.placeId)}
              onPress={() => addPlace(reference)}
            />
          ))}
          <ListRow
            icon="add"
            title={t('places.addTyped', { name: typedName })}
            subtitle={t('places.addTypedHint')}
            hasChevron={false}
            onPress={() => addPlace({ name: typedName })}
          />
        </ListGroup>
      )}
      {suggestionsQuery.isError && (
        <Text variant="secondary" color="textSecondary">
          {t('places.searchFailed')}
        </Text>
      )}
      {story.places.length > 0 && (
        <ListGroup title={t('places.current')}>
          {story.places.map((place) => (
            <ListRow
              key={place.id}
              icon="place"
              title={place.name}
              subtitle={describeLocation(place)}
              trailing={
                <IconButton
                  icon="close"
                  label={commonText('removeItem', { name: place.name })}
                  onPress={() => editor.saveChanges({ removedPlaceIds: [place.id] })}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
