import type { Person } from '@oftentold/contracts';
import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../../shared/components';
import { useIsLargeText, useIsNarrowWindow } from '../../shared/theme';
import { PersonAvatar } from './person-avatar';
import { describePerson, formatLifeYears, formatStoryCount } from './person-labels';

interface PersonRowProps extends Partial<ListRowProps> {
  person: Person;
}

export function PersonRow({ person, ...rowProps }: PersonRowProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  const separator = useIsLargeText() || isNarrowWindow ? '\n' : ' · ';
  const details = [formatLifeYears(person), formatStoryCount(person.storyCount)];
  return (
    <ListRow
      title={person.displayName}
      titleVariant="cardTitle"
      subtitle={details.filter(Boolean).join(separator)}
      accessibilityLabel={describePerson(person)}
      leading={<PersonAvatar person={person} size={48} />}
      {...rowProps}
    />
  );
}
