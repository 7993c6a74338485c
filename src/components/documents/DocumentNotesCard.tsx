import type { ReactElement } from 'react';

import { Card } from '@/components/shared/layout/Card';
import { showSuccessToast } from '@/lib/core/toast';
import { useDeviceServices } from '@/lib/device';
import { convertMarkdownToText } from '@/lib/features/documents/markdown';
import type { DocumentDetail } from '@/lib/features/documents/queries';

import { MarkdownText } from './MarkdownText';

export function DocumentNotesCard({ document }: { document: DocumentDetail }): ReactElement {
  const { copyText } = useDeviceServices();
  const isProfile = document.kind === 'profile';

  async function copyNotes(): Promise<void> {
    await copyText(convertMarkdownToText(document.notes));
    showSuccessToast('Profile text copied');
  }

  return (
    <Card
      title={isProfile ? 'Profile text' : 'Notes'}
      action={isProfile ? { label: 'Copy', icon: 'copy-outline', onPress: copyNotes } : undefined}
    >
      <MarkdownText markdown={document.notes} />
    </Card>
  );
}
