import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import DocumentScanner from 'react-native-document-scanner-plugin';
import type { FilePickers, PickedFile } from '../attachment-services';
import type { Permission } from '../permission';
import { cameraPermission } from './recording-permissions';

// iOS only. At the scanner's default of 100, a page is several times larger and no easier to read.
const SCAN_JPEG_QUALITY = 90;

const iosPhotoPermission: Permission = {
  getStatus: async () => (await getMediaLibraryPermissionsAsync()).status,
  requestAccess: async () => (await requestMediaLibraryPermissionsAsync()).status,
};

// Android's picker grants access to each chosen photo, so app.json blocks the storage permissions.
const androidPhotoPermission: Permission = {
  getStatus: async () => 'granted',
  requestAccess: async () => 'granted',
};

/** The size is read from the file, because the pickers omit it for some providers. */
export function describePickedFile(
  uri: string,
  name?: string | null,
  contentType?: string,
): PickedFile {
  const file = new File(uri);
  return {
    uri,
    name: name ?? file.name,
    contentType: contentType ?? file.type,
    sizeBytes: file.size,
  };
}

export const nativeFilePickers: FilePickers = {
  cameraPermission,
  photoLibraryPermission: Platform.OS === 'ios' ? iosPhotoPermission : androidPhotoPermission,

  async pickPhotos({ maxCount }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      // A RAW photo arrives as JPEG, which the server can read.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return (assets ?? []).map((asset) =>
      describePickedFile(asset.uri, asset.fileName, asset.mimeType),
    );
  },

  async scanDocument({ maxCount }) {
    const { scannedImages = [] } = await DocumentScanner.scanDocument({
      maxNumDocuments: maxCount,
      croppedImageQuality: SCAN_JPEG_QUALITY,
    });
    return scannedImages.map((uri) => describePickedFile(uri));
  },

  async pickDocuments({ contentTypes, isMultiple }) {
    const { assets } = await getDocumentAsync({ type: contentTypes, multiple: isMultiple });
    return (assets ?? []).map((asset) => describePickedFile(asset.uri, asset.name, asset.mimeType));
  },
};
