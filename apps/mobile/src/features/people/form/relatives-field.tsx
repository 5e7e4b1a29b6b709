import type { Relative, RelativeRole } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  FieldMessage,
  IconButton,
  LabelledRule,
  ListGroup,
} from '../../../shared/components';
import { showActionMenu } from '../../../shared/feedback';
import { PersonPickerSheet } from '../person-picker-sheet';
import { usePerson } from '../person-queries';
import { PersonRow } from '../person-row';
import { formText } from './person-form-text';

const ADDABLE_ROLES = ['parent', 'spouse', 'child'] as const;
const ROLE_ORDER: RelativeRole[] = ['parent', 'spouse', 'former_spouse', 'child'];

type AddableRole = (typeof ADDABLE_ROLES)[number];

interface RelativesFieldProps {
  relatives: Relative[];
  onChange: (relatives: Relative[]) => void;
  personId: string;
  error?: string;
}

export function RelativesField({
  personId,
  relatives,
  error,
  onChange,
}: RelativesFieldProps): ReactElement {
  const [pickedRole, setPickedRole] = useState<AddableRole | null>(null);
  const sortedRelatives = ROLE_ORDER.flatMap((role) =>
    relatives.filter((relative) => relative.role === role),
  );

  function replaceRelative(relative: Relative, replacements: Relative[]): void {
    onChange(relatives.flatMap((other) => (other === relative ? replacements : other)));
  }

  return (
    <View style={styles.field}>
      <LabelledRule label={formText('relatives.title')} />
      {relatives.length > 0 && (
        <ListGroup>
          {sortedRelatives.map((relative) => (
            <RelativeRow
              key={`${relative.role}:${relative.personId}`}
              relative={relative}
              onChangeRole={(role) => replaceRelative(relative, [{ ...relative, role }])}
              onRemove={() => replaceRelative(relative, [])}
            />
          ))}
        </ListGroup>
      )}
      <FieldMessage error={error} />
      <View style={styles.chips}>
        {ADDABLE_ROLES.map((role) => (
          <Chip
            key={role}
            icon="add"
            label={formText(`relatives.${role}`)}
            accessibilityLabel={formText(`relatives.add.${role}`)}
            onPress={() => setPickedRole(role)}
          />
        ))}
      </View>
      {pickedRole && (
        <PersonPickerSheet
          isOpen
          title={formText(`relatives.choose.${pickedRole}`)}
          excludedPersonIds={[personId, ...relatives.map((relative) => relative.personId)]}
          onClose={() => setPickedRole(null)}
          onSelect={({ id }) => onChange([...relatives, { personId: id, role: pickedRole }])}
        />
      )}
    </View>
  );
}

interface RelativeRowProps {
  relative: Relative;
  onChangeRole: (role: RelativeRole) => void;
  onRemove: () => void;
}

function RelativeRow({
  relative: { personId, role },
  onChangeRole,
  onRemove,
}: RelativeRowProps): ReactElement | null {
  const person = usePerson(personId);
  if (!person) return null;

  const name = person.displayName;
  const roleLabel = formText(`relatives.${role}`);
  const removeLabel = formText('relatives.remove', { name });
  const isSpouse = role === 'spouse' || role === 'former_spouse';

  function showSpouseMenu(): void {
    const isFormer = role === 'former_spouse';
    showActionMenu({
      title: name,
      actions: [
        {
          label: formText(isFormer ? 'relatives.markCurrent' : 'relatives.markFormer'),
          icon: 'swap',
          onPress: () => onChangeRole(isFormer ? 'spouse' : 'former_spouse'),
        },
        { label: removeLabel, icon: 'personRemove', isDestructive: true, onPress: onRemove },
      ],
    });
  }

  return (
    <PersonRow
      person={person}
      subtitle={roleLabel}
      accessibilityLabel={formText('relatives.row', { name, role: roleLabel })}
      trailing={
        <IconButton
          icon={isSpouse ? 'more' : 'close'}
          color="textSecondary"
          label={isSpouse ? formText('relatives.change', { name }) : removeLabel}
          onPress={isSpouse ? showSpouseMenu : onRemove}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  field: {
    gap: spacing.md,
  },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
});
