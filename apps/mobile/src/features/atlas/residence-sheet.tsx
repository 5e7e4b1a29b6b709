import { zodResolver } from '@hookform/resolvers/zod';
import type { AtlasPlace, Residence } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, FormTextField, Text } from '../../shared/components';
import { announceMessage, FormSheet } from '../../shared/feedback';
import { commonText, getErrorMessage } from '../../shared/i18n';
import { useIsLargeText } from '../../shared/theme';
import { useUpdateResidenceMutation } from './atlas-queries';
import { t } from './atlas-text';
import { createResidenceFormValues, residenceFormSchema } from './residence-form';

const YEAR_FIELD_NAMES = ['yearFrom', 'yearTo'] as const;

interface ResidenceSheetProps {
  personId: string;
  place: AtlasPlace;
  onClose: () => void;
}

export function ResidenceSheet({ personId, place, onClose }: ResidenceSheetProps): ReactElement {
  const isLargeText = useIsLargeText();
  const mutation = useUpdateResidenceMutation(personId, place.id);
  const {
    control,
    handleSubmit,
    formState: { isDirty, errors },
  } = useForm({
    resolver: zodResolver(residenceFormSchema),
    defaultValues: createResidenceFormValues(place),
  });

  function saveResidence(residence: Residence): void {
    mutation.mutate(residence, {
      onSuccess() {
        announceMessage(t('residence.saved'));
        onClose();
      },
    });
  }

  return (
    <FormSheet
      title={t('residence.title', { name: place.name })}
      isDirty={isDirty}
      onClose={onClose}
    >
      <View style={[styles.fields, !isLargeText && styles.row]}>
        {YEAR_FIELD_NAMES.map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`residence.${name}`)}
            errorText={t(
              errors[name]?.type === 'custom' ? 'residence.yearsReversed' : 'residence.yearInvalid',
            )}
            keyboardType="number-pad"
            maxLength={4}
            containerStyle={!isLargeText && styles.field}
          />
        ))}
      </View>
      <Text variant="secondary">{t('residence.hint')}</Text>
      {mutation.isError && <Banner tone="error" message={getErrorMessage(mutation.error)} />}
      <Button
        label={commonText('save')}
        isBusy={mutation.isPending}
        onPress={handleSubmit(saveResidence)}
      />
      {place.isResidence && (
        <Button
          label={t('residence.remove')}
          variant="text"
          isDisabled={mutation.isPending}
          onPress={() => saveResidence({ yearFrom: null, yearTo: null })}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  fields: {
    gap: spacing.md,
  },
  row: {
    flexDirection: 'row',
  },
  field: {
    flex: 1,
  },
});
