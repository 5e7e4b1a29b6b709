import { zodResolver } from '@hookform/resolvers/zod';
import { storyTitleSchema } from '@oftentold/contracts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, FormTextField, Sheet } from '../../../shared/components';
import { commonText } from '../../../shared/i18n';
import { getStoryTitle } from '../story-labels';
import { t } from './editing-text';
import { SaveErrorBanner } from './save-error-banner';
import { type StoryEditorProps, useStoryEditor } from './use-story-editor';

const titleFormSchema = z.object({ title: storyTitleSchema });

export function TitleSheet(props: StoryEditorProps): ReactElement {
  const { story, isOpen } = props;
  const editor = useStoryEditor(props);
  const form = useForm({
    resolver: zodResolver(titleFormSchema),
    values: { title: story.title },
    resetOptions: { keepDirtyValues: true },
  });

  const submitTitle = form.handleSubmit((changes) =>
    editor.saveChanges(changes, () => {
      form.reset(changes, { keepDirtyValues: false });
      editor.closeEditor();
    }),
  );

  return (
    <Sheet isOpen={isOpen} title={t('title.heading')} onClose={editor.closeEditor}>
      <SaveErrorBanner editor={editor} currentValue={getStoryTitle(story)} />
      <FormTextField
        control={form.control}
        name="title"
        label={t('title.label')}
        errorText={t('title.invalid')}
        autoCapitalize="sentences"
        returnKeyType="done"
        onSubmitEditing={() => submitTitle()}
      />
      <Button label={commonText('save')} isBusy={editor.isSaving} onPress={() => submitTitle()} />
    </Sheet>
  );
}
