import axios from 'axios';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { FileRequest, FileService, LocalFile } from '@/lib/device';

// An object URL expires on reload, so a persisted file's content also goes to Cache Storage.
const CACHE_NAME = 'queued-uploads';

function getCacheKey(file: LocalFile): string {
  return file.uri.replace('blob:', '');
}

function createLocalFile(blob: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(blob), name, mimeType: blob.type, size: blob.size };
}

async function fetchBlob(url: string, headers?: FileRequest['headers']): Promise<Blob> {
  return (await axios.get<Blob>(url, { headers, responseType: 'blob' })).data;
}

async function pickDocument(mimeTypes: readonly string[]): Promise<LocalFile | null> {
  const { output } = await getDocumentAsync({ type: [...mimeTypes], base64: false });
  const file = output?.[0];
  return file ? createLocalFile(file, file.name) : null;
}

async function saveToDownloads(file: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
}

export const browserFileService: FileService = {
  async pickImage() {
    const file = await pickDocument(['image/*']);
    if (!file) return null;
    const image = await ImageManipulator.manipulate(file.uri).renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    return createLocalFile(await fetchBlob(uri), file.name.replace(/(\.[^.]*)?$/, '.jpg'));
  },

  pickDocument,

  async persist(file) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(getCacheKey(file), new Response(await fetchBlob(file.uri)));
    return file;
  },

  async remove(file) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getCacheKey(file));
  },

  async createUploadForm(file) {
    const cachedResponse = await caches.match(getCacheKey(file));
    const blob = await (cachedResponse?.blob() ?? fetchBlob(file.uri));
    const form = new FormData();
    // React Native's FormData percent-encodes file names.
    form.append('file', blob, encodeURIComponent(file.name));
    return form;
  },

  download: async ({ url, headers }, { name }) =>
    createLocalFile(await fetchBlob(url, headers), name),

  open: saveToDownloads,

  share: saveToDownloads,

  // An <img> element cannot send headers.
  getImageSource: async ({ url, headers }) => ({
    uri: URL.createObjectURL(await fetchBlob(url, headers)),
  }),

  // Downloads belong to the browser, and object URLs end with the page.
  async clearCache() {},

  async clearPersisted() {
    await caches.delete(CACHE_NAME);
  },
};
