import { randomUUID } from 'node:crypto';
import { useImperativeHandle } from 'react';
import type {
  AttachmentServices,
  PhotoCameraProps,
  PickedFile,
} from '../../src/infrastructure/platform/attachment-services';
import type { FakeCoreServices } from './core-services';
import { createFakePermission } from './permission';

export function createFakeAttachmentServices(core: FakeCoreServices) {
  /** Returns a small JPEG that `fileStore.importFile` can take. */
  function createPickedFile(fields: Partial<PickedFile> = {}): PickedFile {
    const uri = `file:///temporary/${randomUUID()}`;
    const bytes = new Uint8Array([0xff, 0xd8, 0xff, 0xe0]);
    core.fileStore.temporaryFiles.set(uri, bytes);
    return {
      uri,
      name: 'photo.jpg',
      contentType: 'image/jpeg',
      sizeBytes: bytes.length,
      ...fields,
    };
  }

  function PhotoCamera({ ref }: PhotoCameraProps) {
    useImperativeHandle(ref, () => ({ takePhoto: async () => createPickedFile() }));
    return null;
  }

  const services = {
    filePickers: {
      photoLibraryPermission: createFakePermission(),
      cameraPermission: createFakePermission(),
      pickPhotos: jest.fn(async () => [createPickedFile()]),
      scanDocument: jest.fn(async () => [createPickedFile()]),
      pickDocuments: jest.fn(async () => [createPickedFile()]),
    },
    PhotoCamera,
    PdfView: null,
    openPdf: jest.fn(async (_path: string) => {}),
  } satisfies AttachmentServices;
  return { ...services, createPickedFile };
}
