import { ApiError, type FamilyExport, routes, type SignedMedia } from '@oftentold/contracts';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useApi } from '../../infrastructure/api/api-context';
import { UnreachableError } from '../../infrastructure/api/api-errors';
import { useServices } from '../../infrastructure/platform/services-context';
import { useFamilyId } from '../../infrastructure/session/family-context';
import { useUser } from '../../infrastructure/session/session-context';
import { getUserCacheDirectory } from '../../infrastructure/storage/query-cache-storage';
import { showErrorToast } from '../../shared/feedback';
import { InsufficientStorageError } from '../book/book-download';
import { createFileName } from '../story/reader/story-export';
import { exportText, showExportError } from './export-text';

const FILE_EXTENSIONS = { book: 'pdf', archive: 'zip' } as const;

interface ExportSharing {
  /** Downloads the file unless it is on the phone already, then opens the share sheet. */
  shareFile(): void;
  cancelDownload(): void;
  removeDownload(): void;
  isPending: boolean;
  /** Null unless a download is running. */
  receivedBytes: number | null;
}

export function useExportSharing(
  { id: exportId, kind }: FamilyExport,
  file: SignedMedia,
  name: string,
): ExportSharing {
  const { callRoute, resolveMediaUrl } = useApi();
  const { fileStore, sharing } = useServices();
  const familyId = useFamilyId();
  const exportsDirectory = `${getUserCacheDirectory(useUser().id)}/exports`;
  const path = `${exportsDirectory}/${exportId}/${createFileName(name, FILE_EXTENSIONS[kind])}`;
  const [receivedBytes, setReceivedBytes] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** The URL in `file` may have expired since it was listed. */
  async function fetchFileUrl(): Promise<string> {
    const { exports } = await callRoute(routes.listExports, { params: { familyId } });
    const url = exports.find(({ id }) => id === exportId)?.file?.url;
    if (!url) throw new ApiError('not_found', `exportId ${exportId} is deleted or expired`);
    return resolveMediaUrl(url);
  }

  async function downloadFile(signal: AbortSignal): Promise<void> {
    const url = await fetchFileUrl();
    // The receiving app can read a file after the share sheet closes, so it is removed only now.
    await fileStore.removePath(exportsDirectory);
    const freeBytes = await fileStore.getFreeBytes();
    if (file.sizeBytes > freeBytes) throw new InsufficientStorageError(file.sizeBytes, freeBytes);

    setReceivedBytes(0);
    try {
      await fileStore.downloadFile(url, path, { signal, onProgress: setReceivedBytes });
    } catch (error) {
      if (signal.aborted) return;
      throw new UnreachableError(`Download of exportId ${exportId} failed`, { cause: error });
    } finally {
      setReceivedBytes(null);
    }
  }

  const mutation = useMutation({
    async mutationFn() {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      if ((await fileStore.getSize(path)) !== file.sizeBytes) await downloadFile(signal);
      if (!signal.aborted) await sharing.shareFile(path, file.contentType);
    },
    onError(error) {
      if (!(error instanceof InsufficientStorageError)) return showExportError(error);
      showErrorToast(error, { unknown: exportText('errors.insufficientStorage') });
    },
  });

  return {
    shareFile: () => mutation.mutate(),
    cancelDownload: () => controllerRef.current?.abort(),
    removeDownload: () =>
      void fileStore.removePath(`${exportsDirectory}/${exportId}`).catch(showExportError),
    isPending: mutation.isPending,
    receivedBytes,
  };
}
