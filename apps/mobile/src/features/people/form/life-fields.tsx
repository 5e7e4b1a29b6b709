import { genderSchema } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldMessage, FormTextField, SegmentedControl, Text } from '../../../shared/components';
import { useIsLargeText } from '../../../shared/theme';
import { formText } from './person-form-text';
import { isLivingUser } from './person-form-values';
import type { PersonForm } from './use-person-form';

export function YearFields({
  personForm: { form, values },
}: {
  personForm: PersonForm;
}): ReactElement {
  const isStacked = useIsLargeText();
  const fieldNames = isLivingUser(values)
    ? (['birthYear'] as const)
    : (['birthYear', 'deathYear'] as const);

  // Each year constrains the other year and the relatives.
  function revalidateForm(): void {
    if (form.formState.isSubmitted) void form.trigger();
  }

  return (
    <View style={[styles.years, isStacked && styles.stacked]}>
      {fieldNames.map((name) => (
        <FormTextField
          key={name}
          control={form.control}
          name={name}
          label={formText(name)}
          inputMode="numeric"
          maxLength={4}
          onChangeText={revalidateForm}
          containerStyle={!isStacked && styles.year}
        />
      ))}
    </View>
  );
}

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
  years: {
    flexDirection: 'row',
    gap: spacing.md,
  },
  stacked: {
    flexDirection: 'column',
  },
  year: {
    flex: 1,
  },
  gender: {
    gap: 6,
  },
});
