import type { Person, Relative, RelativeRole } from '@oftentold/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl, Text } from '../../../shared/components';
import { formText } from './person-form-text';

interface AnchorRelationFieldProps {
  anchor: Person;
  relatives: Relative[];
  onChange: (relatives: Relative[]) => void;
}

/** Asks what the new person is to `anchor`. Each option's value is the anchor's role in return. */
export function AnchorRelationField({
  anchor,
  relatives,
  onChange,
}: AnchorRelationFieldProps): ReactElement {
  const label = formText('relatives.anchorLabel', { name: anchor.displayName });
  const otherRelatives = relatives.filter(({ personId }) => personId !== anchor.id);
  return (
    <View style={styles.anchor}>
      <Text variant="label">{label}</Text>
      <SegmentedControl<RelativeRole>
        label={label}
        segmentRole="radio"
        options={[
          { value: 'child', label: formText('relatives.parent') },
          { value: 'spouse', label: formText('relatives.spouse') },
          { value: 'parent', label: formText('relatives.child') },
        ]}
        value={relatives.find(({ personId }) => personId === anchor.id)?.role ?? null}
        onChange={(role) => onChange([...otherRelatives, { personId: anchor.id, role }])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    gap: 6,
  },
});
