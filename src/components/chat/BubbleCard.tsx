import { clsx } from 'clsx';
import { type AccessibilityProps, ActivityIndicator, Pressable, Text, View } from 'react-native';

import { Icon, type IconName } from '@/components/shared/display/Icon';
import { useThemeColors } from '@/theme/useThemeColors';

const ICON_SIZE = 28;

interface BubbleCardProps extends AccessibilityProps {
  icon: IconName;
  title: string;
  description: string;
  isOwn: boolean;
  isLoading?: boolean;
  onPress?: () => void;
}

/** A file or document inside a message bubble. */
export function BubbleCard({
  icon,
  title,
  description,
  isOwn,
  isLoading = false,
  onPress,
  ...accessibilityProps
}: BubbleCardProps) {
  const colorToken = isOwn ? 'onFill' : 'foreground';
  const color = useThemeColors()[colorToken];

  return (
    <Pressable
      role="button"
      disabled={!onPress || isLoading}
      onPress={onPress}
      className="flex-row items-center gap-3 px-3.5 py-2.5 active:opacity-60"
      {...accessibilityProps}
    >
      {isLoading ? (
        <ActivityIndicator color={color} style={{ width: ICON_SIZE }} />
      ) : (
        <Icon name={icon} size={ICON_SIZE} color={colorToken} />
      )}
      <View className="shrink">
        <Text numberOfLines={2} className="text-base font-medium" style={{ color }}>
          {title}
        </Text>
        <Text className={clsx('text-sm', isOwn ? 'text-on-fill' : 'text-secondary')}>
          {description}
        </Text>
      </View>
    </Pressable>
  );
}
