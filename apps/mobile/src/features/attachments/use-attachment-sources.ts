import { type AttachmentKind, PDF_CONTENT_TYPE } from '@oftentold/contracts';
import { useState } from 'react';
import type { PickedFile } from '../../infrastructure/platform/attachment-services';
import { useServices } from '../../infrastructure/platform/services-context';
import { t } from './attachment-text';
import { findRejectionReason, isImageContentType } from './picked-file-rules';

const MAX_FILES_PER_PICK = 20;

export type AttachmentSource = 'library' | 'camera' | 'scanner' | 'file';

interface FileSelection {
  files: PickedFile[];
  suggestedKind: AttachmentKind;
}

interface SourceWarning {
  message: string;
  isPermissionDenied?: boolean;
}

interface AttachmentSources {
  /** Null until a source has returned at least one valid file. */
  selection: FileSelection | null;
  warning: SourceWarning | null;
  isCameraOpen: boolean;
  openSource(source: AttachmentSource): Promise<void>;
  finishCamera(result: PickedFile | Error | null): void;
}

function describeRejectedFiles(files: PickedFile[]): SourceWarning | null {
  const messages = files.flatMap((file) => {
    const reason = findRejectionReason(file);
    return reason ? [t(`rejection.${reason}`, { name: file.name })] : [];
  });
  return messages.length > 0 ? { message: messages.join('\n') } : null;
}

export function useAttachmentSources(): AttachmentSources {
  const { filePickers } = useServices();
  const [selection, setSelection] = useState<FileSelection | null>(null);
  const [warning, setWarning] = useState<SourceWarning | null>(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function acceptFiles(pickedFiles: PickedFile[], suggestedKind: AttachmentKind): void {
    const files = pickedFiles.filter((file) => findRejectionReason(file) === null);
    setWarning(describeRejectedFiles(pickedFiles));
    if (files.length > 0) setSelection({ files, suggestedKind });
  }

  async function pickDocuments(): Promise<void> {
    const contentTypes = ['image/*', PDF_CONTENT_TYPE];
    const files = await filePickers.pickDocuments({ contentTypes, isMultiple: true });
    const areImages = files.every((file) => isImageContentType(file.contentType));
    acceptFiles(files, areImages ? 'photo' : 'letter');
  }

  async function pickPhotos(): Promise<void> {
    if ((await filePickers.photoLibraryPermission.requestAccess()) !== 'granted') {
      return setWarning({ message: t('libraryDenied'), isPermissionDenied: true });
    }
    acceptFiles(await filePickers.pickPhotos({ maxCount: MAX_FILES_PER_PICK }), 'photo');
  }

  async function openCameraSource(source: 'camera' | 'scanner'): Promise<void> {
    if ((await filePickers.cameraPermission.requestAccess()) !== 'granted') {
      return setWarning({ message: t('cameraDenied'), isPermissionDenied: true });
    }
    if (source === 'camera') return setIsCameraOpen(true);
    acceptFiles(await filePickers.scanDocument({ maxCount: MAX_FILES_PER_PICK }), 'letter');
  }

  async function openSource(source: AttachmentSource): Promise<void> {
    setWarning(null);
    try {
      if (source === 'file') await pickDocuments();
      else if (source === 'library') await pickPhotos();
      else await openCameraSource(source);
    } catch {
      // The pickers reject with platform messages that a user cannot act on.
      setWarning({ message: t('pickFailed') });
    }
  }

  function finishCamera(result: PickedFile | Error | null): void {
    setIsCameraOpen(false);
    if (result instanceof Error) setWarning({ message: t('pickFailed') });
    else if (result) acceptFiles([result], 'photo');
  }

  return { selection, warning, isCameraOpen, openSource, finishCamera };
}
