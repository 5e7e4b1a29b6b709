import { zodResolver } from '@hookform/resolvers/zod';
import {
  type AttachmentDetails,
  attachmentDetailsSchema,
  attachmentKindSchema,
  MAX_CAPTION_LENGTH,
} from '@oftentold/contracts';
import { type ReactElement, useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Banner, Button, FormTextField, SegmentedControl } from '../../shared/components';
import { t } from './attachment-text';

interface AttachmentDetailsFormProps {
  defaultValues: AttachmentDetails;
  submitLabel: string;
  isBusy: boolean;
  errorMessage: string | null;
  onDirtyChange?: (isDirty: boolean) => void;
  onSubmit: (details: AttachmentDetails) => void;
}

export function AttachmentDetailsForm({
  defaultValues,
  submitLabel,
  isBusy,
  errorMessage,
  onDirtyChange,
  onSubmit,
}: AttachmentDetailsFormProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(attachmentDetailsSchema),
    defaultValues,
  });
  const { field: kindField } = useController({ control, name: 'kind' });
  const { isDirty } = formState;
  const submitForm = handleSubmit((details) => onSubmit(details));

  useEffect(() => onDirtyChange?.(isDirty), [isDirty, onDirtyChange]);

  return (
    <>
      <SegmentedControl
        label={t('kindLabel')}
        segmentRole="radio"
        options={attachmentKindSchema.options.map((value) => ({
          value,
          label: t(`kind.${value}`),
        }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <FormTextField
        control={control}
        name="caption"
        label={t('caption')}
        placeholder={t('captionPlaceholder')}
        errorText={t('captionTooLong', { count: MAX_CAPTION_LENGTH })}
        returnKeyType="done"
      />
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Button label={submitLabel} isBusy={isBusy} onPress={() => void submitForm()} />
    </>
  );
}
