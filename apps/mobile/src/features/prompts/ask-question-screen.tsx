import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_QUESTION_LENGTH, type Person, routes } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  FieldMessage,
  FormTextField,
  ListGroup,
  ListRow,
  navigateBack,
  Screen,
  StackHeader,
  Text,
} from '../../shared/components';
import { showToast, useUnsavedChangesGuard } from '../../shared/feedback';
import { getErrorMessage } from '../../shared/i18n';
import { PersonAvatar } from '../people/person-avatar';
import { PersonPickerSheet } from '../people/person-picker-sheet';
import { usePerson } from '../people/person-queries';
import { getPersonName } from '../story/story-labels';
import { useAskQuestionMutation } from './prompt-queries';
import { t } from './prompt-text';

function describeRecipients({ linkedUserId, isDeceased, displayName }: Person): string {
  return linkedUserId !== null && !isDeceased
    ? t('ask.linkedHint', { name: displayName })
    : t('ask.unlinkedHint');
}

export function AskQuestionScreen(): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const askMutation = useAskQuestionMutation();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(routes.askQuestion.body),
    defaultValues: { targetPersonId: '', text: '' },
  });
  const target = usePerson(useWatch({ control, name: 'targetPersonId' }));
  const { allowNavigation } = useUnsavedChangesGuard(formState.dirtyFields.text === true);

  const submitForm = handleSubmit((question) =>
    askMutation.mutate(question, {
      onSuccess() {
        showToast({ message: t('ask.sent', { name: getPersonName(target) }) });
        allowNavigation();
        navigateBack();
      },
    }),
  );

  return (
    <Screen
      header={<StackHeader eyebrow={t('title')} title={t('ask.title')} backIcon="close" />}
      contentStyle={styles.form}
      footer={
        <>
          {askMutation.isError && (
            <Banner
              tone="error"
              message={getErrorMessage(askMutation.error, { limit_exceeded: t('ask.tooMany') })}
            />
          )}
          <Button
            label={t('ask.send')}
            icon="send"
            isBusy={askMutation.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <View style={styles.field}>
        <Text variant="label">{t('ask.who')}</Text>
        <ListGroup>
          <ListRow
            title={target?.displayName ?? t('ask.choose')}
            titleVariant={target ? 'cardTitle' : 'body'}
            icon={target ? undefined : 'person'}
            leading={target && <PersonAvatar person={target} size={44} />}
            accessibilityLabel={`${t('ask.who')} ${target?.displayName ?? t('ask.choose')}`}
            onPress={() => setIsPickerOpen(true)}
          />
        </ListGroup>
        <FieldMessage
          error={formState.errors.targetPersonId && t('ask.whoMissing')}
          hint={target && describeRecipients(target)}
        />
      </View>
      <FormTextField
        control={control}
        name="text"
        label={t('ask.question')}
        placeholder={t('ask.placeholder')}
        errorText={
          formState.errors.text?.type === 'too_big'
            ? t('ask.questionTooLong', { maxLength: MAX_QUESTION_LENGTH })
            : t('ask.questionMissing')
        }
        autoCapitalize="sentences"
        multiline
      />
      <PersonPickerSheet
        isOpen={isPickerOpen}
        title={t('ask.who')}
        selectedPersonId={target?.id}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(person) => setValue('targetPersonId', person.id, { shouldValidate: true })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: {
    gap: spacing.lg,
  },
  field: {
    gap: spacing.sm,
  },
});
