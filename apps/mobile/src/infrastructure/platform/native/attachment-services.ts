import { Platform } from 'react-native';
import type { AttachmentServices } from '../attachment-services';
import type { CoreServices } from '../core-services';
import { IosPdfView, openPdf } from './attachment-pdf';
import { NativePhotoCamera } from './attachment-photo-camera';
import { nativeFilePickers } from './attachment-pickers';

export function createNativeAttachmentServices(core: CoreServices): AttachmentServices {
  return {
    filePickers: nativeFilePickers,
    PhotoCamera: NativePhotoCamera,
    PdfView: Platform.OS === 'ios' ? IosPdfView : null,
    openPdf: (path) => openPdf(core, path),
  };
}
