import type { Position } from '@oftentold/contracts';
import { type ReactElement, useState } from 'react';
import { Banner, ListGroup, ListRow, SearchField, Sheet, Text } from '../../shared/components';
import { getErrorMessage } from '../../shared/i18n';
import { usePlaceSuggestionsQuery } from '../story/editing/place-suggestions';
import { listPositions } from './atlas-rules';
import { t } from './atlas-text';

interface TownSearchSheetProps {
  onSelect: (position: Position) => void;
  onClose: () => void;
}

export function TownSearchSheet({ onSelect, onClose }: TownSearchSheetProps): ReactElement {
  const [text, setText] = useState('');
  const { data: suggestions, error } = usePlaceSuggestionsQuery(text);
  const towns = suggestions
    ?.filter(({ location }) => location.kind === 'town')
    .flatMap(({ location, description }) =>
      listPositions([location]).map((position) => ({ location, description, position })),
    );

  return (
    <Sheet isOpen size="tall" title={t('position.search')} onClose={onClose}>
      <SearchField
        label={t('position.search')}
        autoCapitalize="words"
        value={text}
        onChangeText={setText}
      />
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      {towns?.length === 0 && <Text variant="secondary">{t('position.noMatch')}</Text>}
      {towns && towns.length > 0 && (
        <ListGroup>
          {towns.map(({ location, description, position }) => (
            <ListRow
              key={`${location.name}:${position.lat}:${position.lng}`}
              icon="place"
              title={location.name}
              subtitle={description}
              onPress={() => {
                onClose();
                onSelect(position);
              }}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
