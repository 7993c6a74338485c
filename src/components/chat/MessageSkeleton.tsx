import { View } from 'react-native';

export function MessageSkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className="flex-1 justify-end gap-4 overflow-hidden p-4"
    >
      <View className="h-16 w-2/3 rounded-2xl bg-neutral" />
      <View className="h-10 w-1/2 self-end rounded-2xl bg-neutral" />
      <View className="h-10 w-3/5 rounded-2xl bg-neutral" />
    </View>
  );
}
