import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { fileStorage } from '../fileStorage';

// jest-expo supplies expo-file-system's own in-memory native module.
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const MEBIBYTE = 1024 * 1024;

async function writeFile(uri: string, ...chunks: Uint8Array[]) {
  const writer = await fileStorage.openWriter(uri);
  for (const chunk of chunks) await writer.append(chunk);
  await writer.close();
  return uri;
}

const readFile = (uri: string) => [...new File(uri).bytesSync()];

it('resolves a relative path against the current document directory', () => {
  expect(fileStorage.getDocumentUri('media/a.jpg')).toBe(`${Paths.document.uri}media/a.jpg`);
});

it('escapes the characters that java.net.URI rejects', () => {
  expect(fileStorage.getCacheUri('[车] 1|2#.pdf')).toMatch(/\/%5B%E8%BD%A6%5D%201%7C2%23\.pdf$/);
});

it('appends chunks to a file in a new directory', async () => {
  const uri = fileStorage.getDocumentUri('new/nested/file');
  await writeFile(uri, Uint8Array.of(1, 2), Uint8Array.of(3));
  expect(readFile(uri)).toEqual([1, 2, 3]);
});

it('replaces an existing file when it writes', async () => {
  const uri = await writeFile(fileStorage.getDocumentUri('replaced'), Uint8Array.of(1, 2, 3));
  await writeFile(uri, Uint8Array.of(9));
  expect(readFile(uri)).toEqual([9]);
});

it.each([
  [1, 2, [2, 3]],
  [2, 10, [3, 4]],
  [9, 1, []],
])('reads from offset %d at most %d bytes', async (offset, length, expected) => {
  const uri = await writeFile(fileStorage.getDocumentUri('range'), Uint8Array.of(1, 2, 3, 4));
  const reader = await fileStorage.openReader(uri);
  expect([...(await reader.read(offset, length))]).toEqual(expected);
});

it('preserves content that spans several blocks', async () => {
  const bytes = new Uint8Array(Buffer.alloc(5 * MEBIBYTE, 'pattern'));
  const uri = await writeFile(fileStorage.getDocumentUri('large'), bytes);
  const reader = await fileStorage.openReader(uri);
  expect(Buffer.compare(await reader.read(0, reader.sizeBytes), bytes)).toBe(0);
});

it('lets timers run during a long series of small writes', async () => {
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);
  const chunks = Array(8).fill(new Uint8Array(MEBIBYTE / 2));
  await writeFile(fileStorage.getDocumentUri('series'), ...chunks);
  expect(onTimeout).toHaveBeenCalled();
});

it('rejects when the file to read is missing', async () => {
  await expect(fileStorage.openReader(fileStorage.getDocumentUri('missing'))).rejects.toThrow();
});

it('moves a file into a new directory', async () => {
  const sourceUri = await writeFile(fileStorage.getCacheUri('source'), Uint8Array.of(7));
  const destinationUri = fileStorage.getDocumentUri('moved/file');
  await fileStorage.moveFile(sourceUri, destinationUri);
  expect(readFile(destinationUri)).toEqual([7]);
  expect(await fileStorage.hasFile(sourceUri)).toBe(false);
});

it('replaces an existing file when it moves', async () => {
  const sourceUri = await writeFile(fileStorage.getCacheUri('source'), Uint8Array.of(7));
  const destinationUri = await writeFile(fileStorage.getDocumentUri('target'), Uint8Array.of(1));
  await fileStorage.moveFile(sourceUri, destinationUri);
  expect(readFile(destinationUri)).toEqual([7]);
});

it('rejects when the asynchronous move fails', async () => {
  await expect(
    fileStorage.moveFile(fileStorage.getCacheUri('missing'), fileStorage.getDocumentUri('any')),
  ).rejects.toThrow();
});

it('succeeds in deleting a missing file', async () => {
  const uri = fileStorage.getDocumentUri('missing');
  await expect(fileStorage.deleteFile(uri)).resolves.toBeUndefined();
});

it('lists decoded file names without directories', async () => {
  await writeFile(fileStorage.getDocumentUri('listed/a b.jpg'));
  await writeFile(fileStorage.getDocumentUri('listed/nested/c.jpg'));
  const directoryUri = fileStorage.getDocumentUri('listed');
  expect(await fileStorage.listFileNames(directoryUri)).toEqual(['a b.jpg']);
});

it('lists no names for a missing directory', async () => {
  expect(await fileStorage.listFileNames(fileStorage.getDocumentUri('missing'))).toEqual([]);
});

describe('clearCache', () => {
  it.each(['Tappet/report.pdf', 'Camera/a.jpg', 'ImagePicker/a.heic', 'DocumentPicker/a.zip'])(
    'deletes %s',
    async (relativePath) => {
      const uri = await writeFile(Paths.cache.uri + relativePath);
      await fileStorage.clearCache();
      expect(await fileStorage.hasFile(uri)).toBe(false);
    },
  );

  it('keeps the models that expo-asset has copied', async () => {
    const uri = await writeFile(`${Paths.cache.uri}ExponentAsset-1f.tflite`);
    await fileStorage.clearCache();
    expect(await fileStorage.hasFile(uri)).toBe(true);
  });

  it('clears both caches of expo-image', async () => {
    jest.clearAllMocks();
    await fileStorage.clearCache();
    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});
