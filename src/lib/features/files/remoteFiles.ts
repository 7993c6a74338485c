import { useMutation, useQuery } from '@tanstack/react-query';

import { authorizeFileRequest } from '@/lib/api/client';
import { showErrorToast } from '@/lib/core/toast';
import { useDeviceServices } from '@/lib/device';

export interface RemoteFile {
  /** The result of `buildApiPath`. */
  path: string;
  name: string;
  mimeType: string;
}

/** Downloads a file and hands it to a viewer or the share sheet. A failure shows a toast. */
export function useRemoteFileMutation(action: 'open' | 'share') {
  const { files } = useDeviceServices();

  return useMutation({
    async mutationFn({ path, ...target }: RemoteFile) {
      const file = await files.download(await authorizeFileRequest(path), target);
      await files[action](file);
    },
    onError: () => showErrorToast('Couldn’t get this file. Check your connection and try again.'),
  });
}

/** Resolves to an expo-image source for `path`. Refetch it to retry after a failed load. */
export function useRemoteImageSourceQuery(path: string) {
  const { files } = useDeviceServices();

  return useQuery({
    queryKey: ['imageSource', path],
    queryFn: async () => files.getImageSource(await authorizeFileRequest(path)),
    // The source holds an access token, which expires and must not reach the disk.
    gcTime: 0,
    meta: { persist: false },
    // Offline, the image can still come from expo-image's disk cache.
    networkMode: 'offlineFirst',
  });
}
