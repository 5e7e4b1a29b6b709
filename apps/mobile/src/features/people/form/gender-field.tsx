import { genderSchema } from '@oftentold/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldMessage, SegmentedControl, Text } from '../../../shared/components';
import { formText } from './person-form-text';
import type { PersonForm } from './use-person-form';

export function GenderField({
  personForm: { values, setValues },
}: {
  personForm: PersonForm;
}): ReactElement {
  return (
    <View style={styles.gender}>
      <Text variant="label">{formText('gender.label')}</Text>
      <SegmentedControl
        label={formText('gender.label')}
        segmentRole="radio"
        options={genderSchema.options.map((value) => ({
          value,
          label: formText(`gender.${value}`),
        }))}
        value={values.gender}
        onChange={(gender) => setValues({ gender: gender === values.gender ? null : gender })}
      />
      <FieldMessage hint={formText('gender.hint')} />
    </View>
  );
}

const styles = StyleSheet.create({
  gender: {
    gap: 6,
  },
});
