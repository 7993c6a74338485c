import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { joinDetails } from '@/lib/core/formatting/text';
import type { MessageDocument } from '@/lib/features/chat/types';
import { DOCUMENT_KINDS } from '@/lib/features/documents/labels';

import { BubbleCard } from './BubbleCard';

interface MessageDocumentCardProps {
  document: MessageDocument;
  isOwn: boolean;
}

export function MessageDocumentCard({ document, isOwn }: MessageDocumentCardProps): ReactElement {
  const navigation = useNavigation();
  const { icon, label } = DOCUMENT_KINDS[document.kind];

  return (
    <View className={clsx('border-b', isOwn ? 'border-on-fill' : 'border-surface')}>
      <BubbleCard
        icon={icon}
        title={document.title}
        description={joinDetails(label !== document.title && label, `Version ${document.version}`)}
        isOwn={isOwn}
        onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
      />
    </View>
  );
}
