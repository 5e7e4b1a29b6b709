import { PDF_CONTENT_TYPE, type SignedMedia } from '@oftentold/contracts';
import { useApi } from '../../infrastructure/api/api-context';
import { UnreachableError } from '../../infrastructure/api/api-errors';
import { useServices } from '../../infrastructure/platform/services-context';
import { useUser } from '../../infrastructure/session/session-context';
import { getUserCacheDirectory } from '../../infrastructure/storage/query-cache-storage';

/** Returns a function that downloads a file once, and resolves to its `FileStore` path. */
export function useAttachmentDownload(): (file: SignedMedia) => Promise<string> {
  const { fileStore } = useServices();
  const { resolveMediaUrl } = useApi();
  const { id: userId } = useUser();

  return async (file) => {
    const extension = file.contentType === PDF_CONTENT_TYPE ? 'pdf' : 'jpg';
    const path = `${getUserCacheDirectory(userId)}/attachments/${file.id}.${extension}`;
    if ((await fileStore.getSize(path)) === file.sizeBytes) return path;
    try {
      await fileStore.downloadFile(resolveMediaUrl(file.url), path);
    } catch (error) {
      throw new UnreachableError(`Download of media file ${file.id} failed`, { cause: error });
    }
    return path;
  };
}
