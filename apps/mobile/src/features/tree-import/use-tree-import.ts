import { type GedcomSummary, routes } from '@oftentold/contracts';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../infrastructure/api/api-context';
import type { PickedFile } from '../../infrastructure/platform/attachment-services';
import { useServices } from '../../infrastructure/platform/services-context';
import { useFamilyId } from '../../infrastructure/session/family-context';
import { showErrorToast } from '../../shared/feedback';
import { triggerHaptic } from '../../shared/haptics';
import { type GedcomFile, readGedcomFile } from './gedcom-file';
import { importText } from './import-text';

/** Covers sending the largest file over a slow connection. */
const CALL_OPTIONS = { timeoutMs: 5 * 60_000 };
/** Phones have no content type for .ged, so a narrower filter would disable the file. */
const PICKER_OPTIONS = { contentTypes: ['*/*'], isMultiple: false };

export type TreeImportState =
  | { step: 'idle' }
  | { step: 'reading'; fileName: string }
  | { step: 'failed'; fileName: string; error: Error }
  | {
      step: 'preview';
      fileName: string;
      summary: GedcomSummary;
      isImporting: boolean;
      error: Error | null;
    }
  | { step: 'imported'; summary: GedcomSummary };

export interface TreeImport {
  state: TreeImportState;
  /** Keeps the current state when the user cancels the picker. */
  chooseFile(): void;
  retryPreview(): void;
  startImport(): void;
  resetImport(): void;
}

export function useTreeImport(): TreeImport {
  const { callRoute } = useApi();
  const { filePickers, fileStore } = useServices();
  const queryClient = useQueryClient();
  const params = { familyId: useFamilyId() };

  // With gcTime 0 the file's content is released when the screen closes.
  const previewMutation = useMutation({
    gcTime: 0,
    mutationFn: ({ fileBase64 }: GedcomFile) =>
      callRoute(routes.previewGedcomImport, { params, body: { fileBase64 } }, CALL_OPTIONS),
  });
  const importMutation = useMutation({
    gcTime: 0,
    mutationFn: ({ fileBase64 }: GedcomFile) =>
      callRoute(routes.importGedcom, { params, body: { fileBase64 } }, CALL_OPTIONS),
    onSuccess: () => triggerHaptic('success'),
    // An import whose response was lost may still have changed the tree.
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['families', params.familyId] }),
  });
  const readMutation = useMutation({
    gcTime: 0,
    mutationFn: (pickedFile: PickedFile) => readGedcomFile(fileStore, pickedFile),
  });
  const file = readMutation.data;

  function resetImport(): void {
    readMutation.reset();
    previewMutation.reset();
    importMutation.reset();
  }

  async function chooseFile(): Promise<void> {
    const [pickedFile] = await filePickers.pickDocuments(PICKER_OPTIONS);
    if (!pickedFile) return;
    resetImport();
    readMutation.mutate(pickedFile, { onSuccess: (readFile) => previewMutation.mutate(readFile) });
  }

  function getState(): TreeImportState {
    const fileName = readMutation.variables?.name;
    const error = readMutation.error ?? previewMutation.error;
    if (fileName === undefined) return { step: 'idle' };
    if (error) return { step: 'failed', fileName, error };
    if (!previewMutation.data) return { step: 'reading', fileName };
    if (importMutation.data) return { step: 'imported', summary: importMutation.data };
    return {
      step: 'preview',
      fileName,
      summary: previewMutation.data,
      isImporting: importMutation.isPending,
      error: importMutation.error,
    };
  }

  return {
    state: getState(),
    chooseFile: () =>
      void chooseFile().catch((error: unknown) =>
        showErrorToast(error, { unknown: importText('errors.unreadable') }),
      ),
    retryPreview: () => file && previewMutation.mutate(file),
    startImport: () => file && importMutation.mutate(file),
    resetImport,
  };
}
