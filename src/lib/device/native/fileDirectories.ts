import { Directory, File, Paths } from 'expo-file-system';

const CACHE_DIRECTORY_NAME = 'account-files';
const PERSISTENT_DIRECTORY_NAME = 'queued-uploads';

function ensureDirectory(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

/** Holds picked and downloaded files, which the system may purge. */
export function getCacheDirectory(...segments: string[]): Directory {
  return ensureDirectory(new Directory(Paths.cache, CACHE_DIRECTORY_NAME, ...segments));
}

export function getPersistentDirectory(): Directory {
  return ensureDirectory(new Directory(Paths.document, PERSISTENT_DIRECTORY_NAME));
}

/** Rebases a persisted `uri`, because iOS moves the app's container during an update. */
export function resolveFile(uri: string): File {
  const [, persistedName] = uri.split(`/${PERSISTENT_DIRECTORY_NAME}/`);
  return persistedName ? new File(getPersistentDirectory(), persistedName) : new File(uri);
}
