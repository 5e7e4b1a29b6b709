import { zodResolver } from '@hookform/resolvers/zod';
import type { StoryUpdate } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, Card, FormTextField, Sheet, SwitchRow, Text } from '../../../shared/components';
import { commonText } from '../../../shared/i18n';
import { useIsLargeText } from '../../../shared/theme';
import { formatStoryDate } from '../story-labels';
import { createDateFormValues, dateFormSchema } from './date-form';
import { t } from './editing-text';
import { SaveErrorBanner } from './save-error-banner';
import { type StoryEditorProps, useStoryEditor } from './use-story-editor';

export function DateSheet(props: StoryEditorProps): ReactElement {
  const { story, isOpen } = props;
  const editor = useStoryEditor(props);
  const isLargeText = useIsLargeText();
  const form = useForm({
    resolver: zodResolver(dateFormSchema),
    values: createDateFormValues(story),
    resetOptions: { keepDirtyValues: true },
  });

  function saveDate(date: StoryUpdate['date']): void {
    editor.saveChanges({ date }, (savedStory) => {
      form.reset(createDateFormValues(savedStory), { keepDirtyValues: false });
      editor.closeEditor();
    });
  }

  return (
    <Sheet isOpen={isOpen} title={t('date.heading')} onClose={editor.closeEditor}>
      <SaveErrorBanner editor={editor} currentValue={formatStoryDate(story)} />
      {story.dateSource === 'ai' && story.dateEvidence !== null && (
        <Card variant="muted">
          <Text variant="eyebrow">{t('date.evidence')}</Text>
          <Text variant="quote">{t('date.quote', { text: story.dateEvidence })}</Text>
        </Card>
      )}
      <View style={[styles.years, !isLargeText && styles.yearsInRow]}>
        {(['yearStart', 'yearEnd'] as const).map((name) => (
          <View key={name} style={!isLargeText && styles.yearInRow}>
            <FormTextField
              control={form.control}
              name={name}
              label={t(`date.${name}`)}
              errorText={t(name === 'yearStart' ? 'date.invalidYear' : 'date.invalidRange')}
              keyboardType="number-pad"
              maxLength={4}
              selectTextOnFocus
            />
          </View>
        ))}
      </View>
      <Controller
        control={form.control}
        name="isApproximate"
        render={({ field }) => (
          <SwitchRow
            label={t('date.isApproximate')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Button
        label={commonText('save')}
        isBusy={editor.isSaving}
        onPress={() => form.handleSubmit(saveDate)()}
      />
      {story.yearStart !== null && (
        <Button label={t('date.clear')} variant="text" onPress={() => saveDate(null)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  years: {
    gap: spacing.md,
  },
  yearsInRow: {
    flexDirection: 'row',
  },
  yearInRow: {
    flex: 1,
  },
});
