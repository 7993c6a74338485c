import axios from 'axios';

import type { FileRequest, FileService, LocalFile, RemoteImageSource } from '@/lib/device';

/** Returns a file whose `uri` is a data URI, so it needs no file system. */
export function createFakeFile(name: string, mimeType: string, content: Buffer): LocalFile {
  const uri = `data:${mimeType};base64,${content.toString('base64')}`;
  return { uri, name, mimeType, size: content.length };
}

export function readFakeFile(file: LocalFile): Buffer<ArrayBuffer> {
  return Buffer.from(file.uri.slice(file.uri.indexOf(',') + 1), 'base64');
}

/** Keeps files in memory and makes real HTTP requests. It needs Node's `Buffer`. */
export class FakeFileService implements FileService {
  /** What both pickers return. Null is a cancelled picker. */
  pickedFile: LocalFile | null = null;
  readonly persistedUris = new Set<string>();
  readonly openedFiles: LocalFile[] = [];
  readonly sharedFiles: LocalFile[] = [];
  cacheClearCount = 0;

  async pickImage(): Promise<LocalFile | null> {
    return this.pickedFile;
  }

  async pickDocument(): Promise<LocalFile | null> {
    return this.pickedFile;
  }

  async persist(file: LocalFile): Promise<LocalFile> {
    this.persistedUris.add(file.uri);
    return file;
  }

  async remove(file: LocalFile): Promise<void> {
    this.persistedUris.delete(file.uri);
  }

  async createUploadForm(file: LocalFile): Promise<FormData> {
    const form = new FormData();
    const blob = new Blob([readFakeFile(file)], { type: file.mimeType });
    // React Native's FormData percent-encodes file names.
    form.append('file', blob, encodeURIComponent(file.name));
    return form;
  }

  async download(
    { url, headers }: FileRequest,
    { name, mimeType }: Pick<LocalFile, 'name' | 'mimeType'>,
  ): Promise<LocalFile> {
    const response = await axios.get<Buffer>(url, { headers, responseType: 'arraybuffer' });
    return createFakeFile(name, mimeType, response.data);
  }

  async open(file: LocalFile): Promise<void> {
    this.openedFiles.push(file);
  }

  async share(file: LocalFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async getImageSource({ url, headers }: FileRequest): Promise<RemoteImageSource> {
    return { uri: url, headers };
  }

  async clearCache(): Promise<void> {
    this.cacheClearCount += 1;
  }

  async clearPersisted(): Promise<void> {
    this.persistedUris.clear();
  }
}
