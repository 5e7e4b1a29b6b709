import type { AttachmentDetails } from '@oftentold/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import type { PickedFile } from '../../infrastructure/platform/attachment-services';
import { useServices } from '../../infrastructure/platform/services-context';
import { useFamilyId } from '../../infrastructure/session/family-context';
import { useUploadQueue } from '../uploads/upload-hooks';
import { getFileExtension } from './picked-file-rules';

/** The iOS share sheet derives a file's type from its extension. */
function getFilePath(id: string, contentType: string): string {
  return `attachments/${id}${getFileExtension(contentType)}`;
}

/** Moves `files` into durable storage and queues them. A retry skips the files already queued. */
export function useEnqueueAttachmentsMutation(
  storyId: string,
  files: PickedFile[],
): UseMutationResult<void, Error, AttachmentDetails> {
  const { fileStore, createId } = useServices();
  const familyId = useFamilyId();
  const uploadQueue = useUploadQueue();
  const idsByUriRef = useRef(new Map<string, string>());
  const queuedUrisRef = useRef(new Set<string>());

  async function importFile({ uri, contentType }: PickedFile): Promise<string> {
    const importedId = idsByUriRef.current.get(uri);
    if (importedId) return importedId;
    const id = createId();
    await fileStore.importFile(uri, getFilePath(id, contentType));
    idsByUriRef.current.set(uri, id);
    return id;
  }

  return useMutation({
    async mutationFn({ kind, caption }) {
      for (const file of files) {
        if (queuedUrisRef.current.has(file.uri)) continue;
        const id = await importFile(file);
        const { contentType, sizeBytes } = file;
        await uploadQueue.enqueueUpload({
          id,
          familyId,
          target: { kind: 'attachment', storyId, attachmentKind: kind, caption },
          files: [{ id, path: getFilePath(id, contentType), contentType, sizeBytes }],
        });
        queuedUrisRef.current.add(file.uri);
      }
    },
  });
}
