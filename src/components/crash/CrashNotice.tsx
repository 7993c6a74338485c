import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';

export function CrashNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <View className="flex-1 items-center justify-center gap-4 bg-background p-8">
      <Text className="text-xl font-bold text-foreground">Something went wrong</Text>
      <Pressable role="button" className="p-3" onPress={onRetry}>
        <Text className="text-base font-semibold text-accent">Try again</Text>
      </Pressable>
    </View>
  );
}
