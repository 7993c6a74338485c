import { useNavigation } from '@react-navigation/native';

import { TintedIcon } from '@/components/shared/display/TintedIcon';
import { ListRow } from '@/components/shared/layout/ListRow';
import type { AttentionItem } from '@/lib/features/home/attention';

const KIND_ICONS = {
  approved: { name: 'checkmark-done', tone: 'success' },
  unanswered: { name: 'chatbubble-ellipses', tone: 'info' },
  inactive: { name: 'hourglass', tone: 'warning' },
} as const;

export function AttentionRow({ item }: { item: AttentionItem }) {
  const { navigate } = useNavigation();
  const openSubject = {
    approved: () => navigate('ApplicationDetail', { applicationId: item.id }),
    unanswered: () => navigate('Chat', { conversationId: item.id }),
    inactive: () => navigate('ClientWorkspace', { clientId: item.id }),
  }[item.kind];

  return (
    <ListRow
      leading={<TintedIcon {...KIND_ICONS[item.kind]} size={36} />}
      label={item.clientName}
      description={item.description}
      numberOfLines={1}
      onPress={openSubject}
    />
  );
}
