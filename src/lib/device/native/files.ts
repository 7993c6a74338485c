import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService, LocalFile } from '../files';
import { getCacheDirectory, getPersistentDirectory, resolveFile } from './fileDirectories';
import { pickDocument, pickImage } from './filePickers';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function shareFile(file: LocalFile): Promise<void> {
  return shareAsync(resolveFile(file.uri).uri, { mimeType: file.mimeType, dialogTitle: file.name });
}

async function openInAndroidViewer(file: LocalFile): Promise<void> {
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: resolveFile(file.uri).contentUri,
      type: file.mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    // No installed app views this type. The share sheet can still save or send the file.
    await shareFile(file);
  }
}

export const fileService: FileService = {
  pickImage,
  pickDocument,

  async persist(file) {
    const source = resolveFile(file.uri);
    const copy = new File(getPersistentDirectory(), `${randomUUID()}${source.extension}`);
    await source.copy(copy);
    return { ...file, uri: copy.uri };
  },

  async remove({ uri }) {
    const file = resolveFile(uri);
    if (file.exists) file.delete();
  },

  async createUploadForm({ uri, name, mimeType }) {
    const form = new FormData();
    // React Native's FormData takes a file descriptor where the DOM's types expect a Blob.
    form.append('file', { uri: resolveFile(uri).uri, name, type: mimeType } as unknown as Blob);
    return form;
  },

  async download({ url, headers }, { name, mimeType }) {
    // One directory per URL keeps equal names apart and lets a repeated download overwrite.
    const directory = getCacheDirectory(await digestStringAsync(CryptoDigestAlgorithm.SHA256, url));
    // File leaves brackets in a path segment unescaped, and Android's URI parser rejects them.
    const file = new File(`${directory.uri}/${encodeURIComponent(name.replaceAll('/', '_'))}`);
    await File.downloadFileAsync(url, file, { headers, idempotent: true });
    return { uri: file.uri, name, mimeType, size: file.size };
  },

  // The iOS share sheet offers the installed viewers and "Save to Files".
  open: Platform.OS === 'android' ? openInAndroidViewer : shareFile,

  share: shareFile,

  // Without a cache key, Android caches an image again for each access token.
  getImageSource: async ({ url, headers }) => ({ uri: url, headers, cacheKey: url }),

  async clearCache() {
    getCacheDirectory().delete();
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },

  clearPersisted: async () => getPersistentDirectory().delete(),
};
