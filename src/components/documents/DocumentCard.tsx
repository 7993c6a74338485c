import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { Icon } from '@/components/shared/display/Icon';
import { TintedIcon } from '@/components/shared/display/TintedIcon';
import { PressableCard } from '@/components/shared/layout/Card';
import { formatDay } from '@/lib/core/formatting/dates';
import { joinDetails } from '@/lib/core/formatting/text';
import { DOCUMENT_KINDS } from '@/lib/features/documents/labels';
import type { DocumentSummary } from '@/lib/features/documents/queries';

export function DocumentCard({ document }: { document: DocumentSummary }): ReactElement {
  const navigation = useNavigation();
  const kind = DOCUMENT_KINDS[document.kind];

  return (
    <PressableCard
      className="flex-row items-center gap-3"
      onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
    >
      <TintedIcon name={kind.icon} size={44} />
      <View className="flex-1 gap-0.5">
        <Text className="text-xs text-muted">
          {joinDetails(document.title !== kind.label && kind.label, `Version ${document.version}`)}
        </Text>
        <Text numberOfLines={2} className="text-base font-bold text-foreground">
          {document.title}
        </Text>
        <Text className="text-sm text-muted">
          {formatDay(document.createdAt)} · {document.author.name}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </PressableCard>
  );
}
