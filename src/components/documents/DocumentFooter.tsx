import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/shared/buttons/Button';
import { ScreenFooter } from '@/components/shared/layout/ScreenFooter';
import { useIsOnline } from '@/lib/core/network';
import type { DocumentSummary } from '@/lib/features/documents/queries';
import { useIsClient } from '@/stores/sessionStore';

import { ChangeRequestSheet } from './ChangeRequestSheet';

/** A client asks for the next version, and the team uploads it. */
export function DocumentFooter({ document }: { document: DocumentSummary }): ReactElement {
  const navigation = useNavigation();
  const isClient = useIsClient();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { clientId, kind, title } = document;

  return (
    <ScreenFooter>
      {isClient ? (
        <Button
          label="Request change"
          icon="chatbubble-ellipses-outline"
          variant="secondary"
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <Button
          label="Upload new version"
          icon="cloud-upload-outline"
          variant="secondary"
          disabled={!isOnline}
          onPress={() => navigation.navigate('DocumentUpload', { clientId, kind, title })}
        />
      )}
      {isSheetOpen && (
        <ChangeRequestSheet document={document} onClose={() => setIsSheetOpen(false)} />
      )}
    </ScreenFooter>
  );
}
