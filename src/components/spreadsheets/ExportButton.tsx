import { IconButton } from '@/components/shared/buttons/IconButton';
import { useIsOnline } from '@/lib/core/network';
import { useRemoteFileMutation } from '@/lib/features/files/remoteFiles';
import { getExportFile } from '@/lib/features/spreadsheets/exportFile';

export function ExportButton({ clientId }: { clientId: string }) {
  const shareMutation = useRemoteFileMutation('share');
  const isOnline = useIsOnline();

  return (
    <IconButton
      label="Export all applications"
      icon="share-outline"
      disabled={!isOnline || shareMutation.isPending}
      onPress={() => shareMutation.mutate(getExportFile(clientId))}
    />
  );
}
