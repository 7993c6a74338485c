import { buildApiPath } from '@/lib/api/client';
import { formatIsoDate } from '@/lib/core/formatting/dates';
import type { RemoteFile } from '@/lib/features/files/remoteFiles';

export function getExportFile(clientId: string): RemoteFile {
  return {
    path: buildApiPath('/clients/{client_id}/applications.csv', { path: { client_id: clientId } }),
    name: `applications-${formatIsoDate(new Date())}.csv`,
    mimeType: 'text/csv',
  };
}
