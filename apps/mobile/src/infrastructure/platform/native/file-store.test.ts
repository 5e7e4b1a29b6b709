import { Directory, File, Paths } from 'expo-file-system';
import { nativeFileStore } from './file-store';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
  digest: (algorithm: string, bytes: Uint8Array) =>
    require('node:crypto').subtle.digest(algorithm, Buffer.from(bytes)),
}));

afterEach(() => jest.restoreAllMocks());

it('replaces a file in a directory that it has created', async () => {
  await nativeFileStore.writeText('replace/nested/a.json', 'first');

  await nativeFileStore.writeText('replace/nested/a.json', 'second');

  expect(await nativeFileStore.readText('replace/nested/a.json')).toBe('second');
});

it('returns null and an empty list for a missing path', async () => {
  expect(await nativeFileStore.readText('missing')).toBeNull();
  expect(await nativeFileStore.getSize('missing')).toBeNull();
  expect(await nativeFileStore.listEntries('missing')).toEqual([]);
});

it('reads a byte range', async () => {
  await nativeFileStore.writeText('range.txt', 'abcdef');

  expect([...(await nativeFileStore.readBytes('range.txt', 2, 3))]).toEqual([99, 100, 101]);
});

it('hashes a byte range', async () => {
  await nativeFileStore.writeText('hashed.txt', '--abc--');

  const digest = await nativeFileStore.hashBytes('hashed.txt', 2, 3);

  expect(Buffer.from(digest).toString('hex')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

it('moves an imported file out of the cache directory', async () => {
  const source = new File(Paths.cache, 'picked.jpg');
  source.write('jpeg');

  await nativeFileStore.importFile(source.uri, 'imported/photo');

  expect(await nativeFileStore.listEntries('imported')).toEqual(['photo']);
  expect(new File(Paths.cache, 'picked.jpg').exists).toBe(false);
});

it('removes a directory with its contents', async () => {
  await nativeFileStore.writeText('removed/nested/a.json', '{}');

  await nativeFileStore.removePath('removed');

  expect(new Directory(Paths.document, 'removed').exists).toBe(false);
});

it('does not report an unknown amount of free space as a full disk', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(null);

  expect(await nativeFileStore.getFreeBytes()).toBe(Infinity);
});

it('leaves no file at the path when a download is cut', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    (destination as File).write('partial');
    throw new Error('Connection lost');
  });

  await expect(nativeFileStore.downloadFile('https://api.example/f', 'cut.m4a')).rejects.toThrow();

  expect(await nativeFileStore.getSize('cut.m4a')).toBeNull();
});
