import { Text, View } from 'react-native';

import { Avatar } from '@/components/shared/display/Avatar';
import { Card } from '@/components/shared/layout/Card';
import { getFirstName } from '@/lib/core/formatting/text';
import { TEAM_TYPE_LABELS } from '@/lib/features/chat/labels';
import type { Participant } from '@/lib/features/chat/types';

export function TeamPresenceCard({ members }: { members: Participant[] }) {
  return (
    <Card title="Your team">
      {members.length === 0 && (
        <Text className="text-sm text-muted">
          We’re putting your team together. You can write now, and they’ll see it when they join.
        </Text>
      )}
      <View className="flex-row flex-wrap justify-evenly gap-y-4">
        {members.map(({ id, name, online, teamType }) => (
          <View key={id} className="w-1/3 items-center px-1">
            <Avatar name={name} isOnline={online} />
            <Text numberOfLines={1} className="mt-1 text-base font-semibold text-foreground">
              {getFirstName(name)}
            </Text>
            <Text numberOfLines={1} className="text-sm text-muted">
              {teamType ? TEAM_TYPE_LABELS[teamType] : 'Team'}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
