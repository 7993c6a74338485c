/** A file on the device. It is JSON-serializable, and `uri` is a valid image source. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  /** Bytes. */
  size: number;
}

export interface FileRequest {
  url: string;
  headers: Record<string, string>;
}

export interface RemoteImageSource {
  uri: string;
  headers?: Record<string, string>;
  cacheKey?: string;
}

export interface FileService {
  /** Resolves to a JPEG without location metadata, or to null when the user cancels. */
  pickImage(): Promise<LocalFile | null>;
  /** Resolves to null when the user cancels. Some providers ignore `mimeTypes`. */
  pickDocument(mimeTypes: readonly string[]): Promise<LocalFile | null>;
  /** Returns a copy of `file` that survives restarts, until `remove` or `clearPersisted`. */
  persist(file: LocalFile): Promise<LocalFile>;
  remove(file: LocalFile): Promise<void>;
  /** Returns a multipart body whose part named `file` holds the content of `file`. */
  createUploadForm(file: LocalFile): Promise<FormData>;
  /** Rejects unless the response status is 2xx. */
  download(request: FileRequest, target: Pick<LocalFile, 'name' | 'mimeType'>): Promise<LocalFile>;
  open(file: LocalFile): Promise<void>;
  share(file: LocalFile): Promise<void>;
  /** Returns an expo-image source for an image that needs `request.headers`. */
  getImageSource(request: FileRequest): Promise<RemoteImageSource>;
  /** Deletes every picked and downloaded file, and the image cache. */
  clearCache(): Promise<void>;
  clearPersisted(): Promise<void>;
}
