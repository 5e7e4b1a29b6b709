import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '../../../shared/components';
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
});
