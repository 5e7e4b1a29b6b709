import { zodResolver } from '@hookform/resolvers/zod';
import { familyNameSchema, MAX_NAME_LENGTH, userNameSchema } from '@oftentold/contracts';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, FormTextField } from '../../shared/components';
import { FormSheet } from '../../shared/feedback';
import { commonText } from '../../shared/i18n';
import { getFamilyErrorMessage, t } from './family-text';

const FORM_SCHEMAS = {
  userName: z.object({ name: userNameSchema }),
  familyName: z.object({ name: familyNameSchema }),
};

interface NameSheetProps {
  field: keyof typeof FORM_SCHEMAS;
  currentName: string;
  renameMutation: UseMutationResult<unknown, Error, string>;
  onClose: () => void;
}

export function NameSheet({
  field,
  currentName,
  renameMutation,
  onClose,
}: NameSheetProps): ReactElement {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(FORM_SCHEMAS[field]),
    defaultValues: { name: currentName },
  });

  const saveName = handleSubmit(({ name }) =>
    renameMutation.mutate(name, {
      onSuccess: onClose,
      onError: (error) =>
        setError('name', { type: 'server', message: getFamilyErrorMessage(error) }),
    }),
  );

  return (
    <FormSheet title={t(`${field}.change`)} isDirty={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t(`${field}.label`)}
        errorText={t(`${field}.error`)}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => void saveName()}
      />
      <Button
        label={commonText('save')}
        isBusy={renameMutation.isPending}
        onPress={() => void saveName()}
      />
    </FormSheet>
  );
}
