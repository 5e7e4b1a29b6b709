import type { Person } from '@oftentold/contracts';
import type { ReactElement } from 'react';
import { useFamily } from '../../../infrastructure/session/family-context';
import { useUser } from '../../../infrastructure/session/session-context';
import { ListGroup, SwitchRow } from '../../../shared/components';
import { formText } from './person-form-text';
import { isLivingUser } from './person-form-values';
import type { PersonForm } from './use-person-form';

interface StatusSwitchesProps {
  personForm: PersonForm;
  storedPerson?: Person;
}

export function StatusSwitches({ personForm, storedPerson }: StatusSwitchesProps): ReactElement {
  const { personId, tree, values, setValues } = personForm;
  const { id: userId } = useUser();
  const { role } = useFamily();
  const selfPerson = tree.persons.find(({ linkedUserId }) => linkedUserId === userId);
  const isLinkedToSelf = selfPerson?.id === personId;
  const canBeSelf = isLinkedToSelf || values.isSelf || (!selfPerson && !storedPerson?.linkedUserId);

  function getSelfDescription(): string | undefined {
    if (!values.isSelf || isLinkedToSelf || role === 'owner') return undefined;
    if (tree.claims.some((claim) => claim.personId === personId)) return formText('claimPending');
    return storedPerson?.storyCount ? formText('claimNeeded') : undefined;
  }

  return (
    <ListGroup>
      {canBeSelf && (
        <SwitchRow
          label={formText('isSelf')}
          description={getSelfDescription()}
          value={values.isSelf}
          onChange={(isSelf) => setValues({ isSelf })}
        />
      )}
      {!isLivingUser(values) && (
        <SwitchRow
          label={formText('isDeceased')}
          value={values.isDeceased || values.deathYear.trim() !== ''}
          onChange={(isDeceased) =>
            setValues(isDeceased ? { isDeceased } : { isDeceased, deathYear: '' })
          }
        />
      )}
    </ListGroup>
  );
}
