import type { ReactElement } from 'react';
import { Banner } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/i18n';
import { t } from './editing-text';
import type { StoryEditor } from './use-story-editor';

interface SaveErrorBannerProps {
  editor: StoryEditor;
  /** The value on the server, for an editor that replaces a single value. */
  currentValue?: string;
}

export function SaveErrorBanner({
  editor,
  currentValue,
}: SaveErrorBannerProps): ReactElement | null {
  if (!editor.error) return null;
  if (!editor.hasConflict) return <Banner tone="error" message={getErrorMessage(editor.error)} />;

  const message =
    currentValue === undefined ? t('conflict.retry') : t('conflict.value', { value: currentValue });
  return <Banner tone="warning" title={t('conflict.title')} message={message} />;
}
