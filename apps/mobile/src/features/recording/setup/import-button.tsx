import { type Entitlement, MAX_RECORDING_SIZE_BYTES } from '@oftentold/contracts';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { reportError } from '../../../infrastructure/monitoring/monitoring';
import { useServices } from '../../../infrastructure/platform/services-context';
import { Button } from '../../../shared/components';
import { showAlert, showErrorToast } from '../../../shared/feedback';
import { formatFileSize } from '../../../shared/i18n';
import type { RecordingSetup } from '../draft';
import { useDraftStore, useInvalidateDrafts } from '../draft-queries';
import { importRecording, type ImportRefusal } from '../recording-import';
import { getReviewHref } from '../recording-navigation';
import { t } from '../recording-text';

interface ImportButtonProps {
  setup: RecordingSetup;
  entitlement: Entitlement;
}

export function ImportButton({ setup, entitlement }: ImportButtonProps): ReactElement {
  const { fileStore, createId, filePickers } = useServices();
  const draftStore = useDraftStore();

  function showRefusal(refusal: ImportRefusal | 'failed', name: string): void {
    const size = formatFileSize(MAX_RECORDING_SIZE_BYTES);
    const reason = t(`import.${refusal}`, { name, size, minutes: entitlement.monthlyMinutes });
    void showAlert({
      title: t('import.refusedTitle'),
      message: t('import.refusedMessage', { reason }),
    });
  }

  async function pickAndImportFile(): Promise<void> {
    // File providers label audio inconsistently, so any file can be picked and its content decides.
    const [file] = await filePickers.pickDocuments({ contentTypes: ['*/*'], isMultiple: false });
    if (!file) return;
    // An old recording does not answer the question on the screen.
    const importSetup = { ...setup, promptId: null, promptText: null };
    const context = { fileStore, draftStore, createId, entitlement, setup: importSetup };
    try {
      const result = await importRecording(file.uri, context);
      if ('draftId' in result) router.push(getReviewHref(result.draftId));
      else showRefusal(result.refusal, file.name);
    } catch (error) {
      reportError(error);
      showRefusal('failed', file.name);
    }
  }

  const importMutation = useMutation({
    mutationFn: pickAndImportFile,
    onError: (error) => showErrorToast(error),
    onSettled: useInvalidateDrafts(),
  });

  return (
    <Button
      variant="tonal"
      size="compact"
      label={t('import.action')}
      accessibilityLabel={t('import.actionLabel')}
      isBusy={importMutation.isPending}
      onPress={() => importMutation.mutate()}
    />
  );
}
