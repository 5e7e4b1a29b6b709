import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Permission } from './permission';

/** A temporary file. `FileStore.importFile` takes its `uri`. */
export interface PickedFile {
  uri: string;
  name: string;
  contentType: string;
  sizeBytes: number;
}

/** A picker that the user cancels resolves to an empty array. */
export interface FilePickers {
  photoLibraryPermission: Permission;
  cameraPermission: Permission;
  pickPhotos(options: { maxCount: number }): Promise<PickedFile[]>;
  /** Resolves to one image per page. iOS has no page limit and ignores `maxCount`. */
  scanDocument(options: { maxCount: number }): Promise<PickedFile[]>;
  /** `contentTypes` can hold wildcards such as `image/*`. */
  pickDocuments(options: { contentTypes: string[]; isMultiple: boolean }): Promise<PickedFile[]>;
}

export interface PhotoCameraHandle {
  takePhoto(): Promise<PickedFile>;
}

export interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>;
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}

export interface AttachmentServices {
  filePickers: FilePickers;
  PhotoCamera: ComponentType<PhotoCameraProps>;
  /** Null on a platform that cannot draw a PDF inside the app. */
  PdfView: ComponentType<{ uri: string }> | null;
  /** Hands the PDF at the `FileStore` path to another app. */
  openPdf(path: string): Promise<void>;
}
