import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';

import { fileService } from '@/lib/device/native/files';

import { describePlatform } from './platformTests';

// expo-file-system runs on the in-memory mock that it ships.
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: jest.requireActual('node:crypto').hash,
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { clearDiskCache() {}, clearMemoryCache() {} } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const mimeType = 'application/pdf';
const headers = { Authorization: 'Bearer token' };

function createCacheFile(content: string) {
  const file = new File(Paths.cache, crypto.randomUUID());
  file.write(content);
  return file;
}

async function pickPdf() {
  const asset = { uri: createCacheFile('%PDF-').uri, name: 'cv.pdf', mimeType, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return (await fileService.pickDocument([mimeType]))!;
}

async function pickHeicPhoto(width: number) {
  const original = createCacheFile('HEIC with a location');
  const asset = { uri: original.uri, fileName: 'IMG_1.HEIC', width, height: 3000 };
  const saveAsync = async ({ format }: { format: string }) => createCacheFile(format);
  const context = {
    resize: jest.fn(),
    renderAsync: async () => ({ saveAsync, release() {} }),
    release() {},
  };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { original, context, file: (await fileService.pickImage())! };
}

function download(url: string, name: string) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination, options) => {
    (destination as File).write(`${url} ${options?.headers?.Authorization}`);
    return destination as File;
  });
  return fileService.download({ url, headers }, { name, mimeType });
}

describe('picking', () => {
  test('a photo is encoded again as JPEG', async () => {
    const { file } = await pickHeicPhoto(1000);

    expect(file).toMatchObject({ name: 'IMG_1.jpg', mimeType: 'image/jpeg' });
    expect(new File(file.uri).textSync()).toBe('jpeg');
  });

  test('the original of a photo is deleted', async () => {
    const { original } = await pickHeicPhoto(1000);

    expect(original.exists).toBe(false);
  });

  test.each([
    [4032, [[{ width: 2048 }]]],
    [1000, []],
  ])('a photo of width %d is resized with %j', async (width, expectedCalls) => {
    const { context } = await pickHeicPhoto(width);

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  test('a document without a reported size is measured', async () => {
    expect(await pickPdf()).toMatchObject({ name: 'cv.pdf', size: 5 });
  });

  test('a cancelled picker returns null', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await fileService.pickDocument([mimeType])).toBeNull();
  });
});

describe('queued uploads', () => {
  test('a persisted file survives the removal of the picked file', async () => {
    const pickedFile = await pickPdf();
    const persistedFile = await fileService.persist(pickedFile);

    await fileService.remove(pickedFile);

    expect(new File(persistedFile.uri).textSync()).toBe('%PDF-');
  });

  test('the upload part points into the current container after an app update', async () => {
    const file = await fileService.persist(await pickPdf());
    const staleUri = file.uri.replace(Paths.document.uri, 'file:///previous-container/');
    const appendSpy = jest.spyOn(FormData.prototype, 'append');

    await fileService.createUploadForm({ ...file, uri: staleUri });

    expect(staleUri).not.toBe(file.uri);
    expect(appendSpy).toHaveBeenCalledWith('file', {
      uri: file.uri,
      name: 'cv.pdf',
      type: mimeType,
    });
  });
});

describe('downloads', () => {
  test('a file keeps a name with quotes, brackets and non-Latin letters', async () => {
    const name = 'Résumé "final" [2] #1 100% 简历.pdf';

    const file = await download('https://api.test/1', name);

    expect(new File(file.uri).name).toBe(name);
    expect(file.uri).not.toMatch(/["[\] #]/);
  });

  test('a name cannot leave the download directory', async () => {
    const file = await download('https://api.test/1', '../../cv.pdf');

    expect(new File(file.uri).name).toBe('.._.._cv.pdf');
  });

  test('files with the same name keep their own content', async () => {
    const firstFile = await download('https://api.test/1', 'cv.pdf');

    await download('https://api.test/2', 'cv.pdf');

    expect(new File(firstFile.uri).textSync()).toBe('https://api.test/1 Bearer token');
  });
});

test.each([
  ['clearCache', [false, true, false]],
  ['clearPersisted', [true, false, true]],
] as const)('after %s, [picked, persisted, downloaded] exist: %j', async (method, expected) => {
  const pickedFile = await pickPdf();
  const files = [
    pickedFile,
    await fileService.persist(pickedFile),
    await download('https://api.test/1', 'cv.pdf'),
  ];

  await fileService[method]();

  expect(files.map(({ uri }) => new File(uri).exists)).toEqual(expected);
});

describePlatform('android', () => {
  test('a file opens in a viewer with read permission', async () => {
    await fileService.open(await pickPdf());

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.intent.action.VIEW',
      expect.objectContaining({ type: mimeType, flags: 1 }),
    );
  });

  test('a file without a viewer opens in the share sheet', async () => {
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found'));
    const file = await pickPdf();

    await fileService.open(file);

    expect(shareAsync).toHaveBeenCalledWith(file.uri, expect.objectContaining({ mimeType }));
  });
});

describePlatform('ios', () => {
  test('a file opens in the share sheet', async () => {
    const file = await pickPdf();

    await fileService.open(file);

    expect(shareAsync).toHaveBeenCalledWith(file.uri, expect.objectContaining({ mimeType }));
  });
});
