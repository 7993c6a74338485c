import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Card } from '@/components/shared/layout/Card';
import type { Schema } from '@/lib/api/types';
import { groupAttentionItems, prioritizeItems } from '@/lib/features/home/attention';
import { useCurrentUser } from '@/stores/sessionStore';

import { AttentionRow } from './AttentionRow';

const VISIBLE_ITEM_COUNT = 3;

export function AttentionCard({ attentionItems }: { attentionItems: Schema<'AttentionItems'> }) {
  const navigation = useNavigation();
  const { teamType } = useCurrentUser();
  const items = prioritizeItems(groupAttentionItems(attentionItems), teamType);
  if (items.length === 0) return null;

  const seeAllAction = { label: 'See all', onPress: () => navigation.navigate('NeedsAttention') };
  return (
    <Card
      title="Needs attention"
      action={items.length > VISIBLE_ITEM_COUNT ? seeAllAction : undefined}
    >
      <View className="-my-2">
        {items.slice(0, VISIBLE_ITEM_COUNT).map((item) => (
          <AttentionRow key={item.id} item={item} />
        ))}
      </View>
    </Card>
  );
}
