import { Pressable, Text, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/shared/display/Icon';

// Three fit in a row at 320 points. Larger text wraps them.
const MIN_TILE_WIDTH = 88;

interface Shortcut {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function ShortcutGrid({ shortcuts }: { shortcuts: Shortcut[] }) {
  const { fontScale } = useWindowDimensions();

  return (
    <View className="mx-4 flex-row flex-wrap gap-2.5">
      {shortcuts.map(({ label, icon, onPress }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          onPress={() => onPress()}
          className="grow items-center gap-1 rounded-2xl bg-surface px-1 py-3 shadow-sm active:bg-subtle"
          style={{ flexBasis: MIN_TILE_WIDTH * fontScale }}
        >
          <Icon name={icon} size={22} color="accent" />
          <Text className="text-sm font-semibold text-foreground">{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}
