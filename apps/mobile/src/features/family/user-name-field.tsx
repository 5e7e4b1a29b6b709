import { MAX_NAME_LENGTH } from '@oftentold/contracts';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '../../shared/components';
import { t } from './family-text';

export function UserNameField<Values extends FieldValues>(
  props: Pick<FormTextFieldProps<Values, Values>, 'control' | 'name'>,
): ReactElement {
  return (
    <FormTextField
      {...props}
      label={t('userName.label')}
      hint={t('userName.hint')}
      errorText={t('userName.error')}
      maxLength={MAX_NAME_LENGTH}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}
