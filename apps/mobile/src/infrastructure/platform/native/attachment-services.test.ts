import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import DocumentScanner from 'react-native-document-scanner-plugin';
import { createFakeCoreServices } from '../../../../test/fakes/core-services';
import { openPdf } from './attachment-pdf';
import { nativeFilePickers } from './attachment-pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('react-native-document-scanner-plugin', () => ({ scanDocument: jest.fn() }));
jest.mock('react-native-webview', () => ({}));
jest.mock('./recording-permissions', () => ({}));

function createCacheFile(name: string): string {
  const file = new File(Paths.cache, name);
  file.write('12345');
  return file.uri;
}

describe('nativeFilePickers', () => {
  it('reads the size of a document whose provider reports none', async () => {
    const uri = createCacheFile('copy.pdf');
    const asset = { uri, name: 'Lease.pdf', mimeType: 'application/pdf', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    const files = await nativeFilePickers.pickDocuments({ contentTypes: [], isMultiple: false });

    expect(files).toEqual([
      { uri, name: 'Lease.pdf', contentType: 'application/pdf', sizeBytes: 5 },
    ]);
  });

  it('returns no file when the photo picker is cancelled', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await nativeFilePickers.pickPhotos({ maxCount: 1 })).toEqual([]);
  });

  it('returns one file per scanned page', async () => {
    const scannedImages = [createCacheFile('page-1.jpg'), createCacheFile('page-2.jpg')];
    jest.mocked(DocumentScanner.scanDocument).mockResolvedValue({ scannedImages });

    const files = await nativeFilePickers.scanDocument({ maxCount: 5 });

    expect(files.map((file) => file.name)).toEqual(['page-1.jpg', 'page-2.jpg']);
  });
});

describe('openPdf on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.restoreAllMocks());

  it('starts a viewer with read permission', async () => {
    await openPdf(createFakeCoreServices(jest.fn()), 'letter.pdf');

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.intent.action.VIEW',
      expect.objectContaining({ type: 'application/pdf', flags: 1 }),
    );
  });

  it('opens the share sheet when no viewer is installed', async () => {
    const core = createFakeCoreServices(jest.fn());
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('ActivityNotFound'));

    await openPdf(core, 'letter.pdf');

    expect(core.sharing.shareFile).toHaveBeenCalledWith('letter.pdf', 'application/pdf');
  });
});
