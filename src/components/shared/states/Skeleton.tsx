import { View } from 'react-native';

import { Card } from '../layout/Card';

/** Grey cards that hold the position of content that is loading. */
export function Skeleton({ cardCount = 4 }: { cardCount?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy className="gap-3">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <View className="gap-3" style={{ opacity: 1 - index / (cardCount + 1) }}>
            <View className="h-3 w-1/3 rounded-full bg-neutral" />
            <View className="h-4 w-3/4 rounded-full bg-neutral" />
            <View className="mt-2 h-3 w-1/2 rounded-full bg-neutral" />
          </View>
        </Card>
      ))}
    </View>
  );
}
