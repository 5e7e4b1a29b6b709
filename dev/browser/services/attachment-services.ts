import type {
  AttachmentServices,
  PickedFile,
} from '@oftentold/mobile/src/infrastructure/platform/attachment-services';
import type { CoreServices } from '@oftentold/mobile/src/infrastructure/platform/core-services';
import type {
  Permission,
  PermissionStatus,
} from '@oftentold/mobile/src/infrastructure/platform/permission';
import { BrowserPhotoCamera } from './attachment-photo-camera';

/** Granted, unless `localStorage[storageKey]` is 'denied'. */
function createSimulatedPermission(storageKey: string): Permission {
  const getStatus = async (): Promise<PermissionStatus> =>
    localStorage.getItem(storageKey) === 'denied' ? 'denied' : 'granted';
  return { getStatus, requestAccess: getStatus };
}

function convertFile(file: File): PickedFile {
  const uri = URL.createObjectURL(file);
  return { uri, name: file.name, contentType: file.type, sizeBytes: file.size };
}

function chooseFiles(accept: string, multiple: boolean): Promise<PickedFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.addEventListener('change', () => resolve([...(input.files ?? [])].map(convertFile)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export function createBrowserAttachmentServices({ fileStore }: CoreServices): AttachmentServices {
  return {
    filePickers: {
      photoLibraryPermission: createSimulatedPermission('photoLibraryPermission'),
      cameraPermission: createSimulatedPermission('cameraPermission'),
      pickPhotos: ({ maxCount }) => chooseFiles('image/*', maxCount > 1),
      scanDocument: ({ maxCount }) => chooseFiles('image/*', maxCount > 1),
      pickDocuments: ({ contentTypes, isMultiple }) => chooseFiles(contentTypes.join(), isMultiple),
    },
    PhotoCamera: BrowserPhotoCamera,
    PdfView: null,
    async openPdf(path) {
      open(await fileStore.getUri(path));
    },
  };
}
