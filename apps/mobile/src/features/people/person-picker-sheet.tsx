import { type Person, personNameSchema } from '@oftentold/contracts';
import { type ReactElement, useMemo, useState } from 'react';
import { useServices } from '../../infrastructure/platform/services-context';
import {
  Banner,
  Button,
  ErrorState,
  ListGroup,
  SearchField,
  Sheet,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../shared/components';
import { getErrorMessage } from '../../shared/i18n';
import { peopleText } from './people-text';
import { useCreatePersonMutation } from './person-mutations';
import { useTreeQuery } from './person-queries';
import { PersonRow } from './person-row';
import { filterPersons, findPersonWithSameName, sortPersonsByName } from './person-search';

const MAX_VISIBLE_PERSONS = 40;

interface PersonPickerSheetProps {
  isOpen: boolean;
  title: string;
  /** Also called just before `onSelect`. */
  onClose: () => void;
  onSelect: (person: Person) => void;
  selectedPersonId?: string | null;
  excludedPersonIds?: string[];
  canAddPerson?: boolean;
}

export function PersonPickerSheet(props: PersonPickerSheetProps): ReactElement | null {
  return props.isOpen ? <OpenPersonPicker {...props} /> : null;
}

function OpenPersonPicker({
  title,
  onClose,
  onSelect,
  selectedPersonId,
  excludedPersonIds = [],
  canAddPerson = true,
}: PersonPickerSheetProps): ReactElement {
  const { createId } = useServices();
  const [newPersonId] = useState(createId);
  const [query, setQuery] = useState('');
  const { data: tree, error, refetch } = useTreeQuery();
  const createMutation = useCreatePersonMutation();
  const persons = useMemo(() => sortPersonsByName(tree?.persons ?? []), [tree]);

  const matches = filterPersons(persons, query).filter(({ id }) => !excludedPersonIds.includes(id));
  const hiddenCount = matches.length - MAX_VISIBLE_PERSONS;
  const newName = personNameSchema.safeParse(query).data;

  function selectPerson(person: Person): void {
    onClose();
    onSelect(person);
  }

  function getEmptyMessage(): string {
    if (query.trim() !== '') return peopleText('picker.noMatch');
    return peopleText(canAddPerson ? 'picker.empty' : 'picker.nobodyElse');
  }

  return (
    <Sheet isOpen size="tall" title={title} onClose={onClose}>
      <SearchField
        label={peopleText(canAddPerson ? 'picker.searchOrAdd' : 'picker.search')}
        placeholder={peopleText(canAddPerson ? 'picker.searchOrAddPlaceholder' : 'picker.search')}
        autoCapitalize="words"
        value={query}
        onChangeText={setQuery}
      />
      {!tree && error && <ErrorState error={error} onRetry={refetch} />}
      {!tree && !error && (
        <SkeletonGroup>
          <Skeleton height={220} />
        </SkeletonGroup>
      )}
      {tree && matches.length === 0 && <Text variant="secondary">{getEmptyMessage()}</Text>}
      {matches.length > 0 && (
        <ListGroup>
          {matches.slice(0, MAX_VISIBLE_PERSONS).map((person) => (
            <PersonRow
              key={person.id}
              person={person}
              isSelected={person.id === selectedPersonId}
              onPress={() => selectPerson(person)}
            />
          ))}
        </ListGroup>
      )}
      {hiddenCount > 0 && (
        <Text variant="secondary">{peopleText('picker.moreMatches', { count: hiddenCount })}</Text>
      )}
      {createMutation.isError && (
        <Banner
          tone="error"
          message={getErrorMessage(createMutation.error, {
            unreachable: peopleText('picker.addOffline'),
          })}
        />
      )}
      {tree && canAddPerson && newName && (
        <Button
          label={peopleText('picker.add', { name: newName })}
          icon="personAdd"
          variant={findPersonWithSameName(matches, newName) ? 'text' : 'tonal'}
          isBusy={createMutation.isPending}
          onPress={() =>
            createMutation.mutate(
              { id: newPersonId, displayName: newName },
              { onSuccess: selectPerson },
            )
          }
        />
      )}
    </Sheet>
  );
}
