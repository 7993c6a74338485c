import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { GRADIENT_COLORS } from '@/theme/colors';
import { useThemeColors } from '@/theme/useThemeColors';

import type { Action } from '../buttons/action';
import { Icon } from '../display/Icon';

interface HeroProps {
  gradient: keyof typeof GRADIENT_COLORS;
  overline: string;
  title: string;
  description: string;
  /** The white pill. */
  action?: Action;
  /** Called for a press anywhere outside the pill. */
  onPress?: () => void;
}

export function Hero({ gradient, overline, title, description, action, onPress }: HeroProps) {
  const colors = useThemeColors();
  const { start, end } = GRADIENT_COLORS[gradient];

  return (
    <View className="mx-4 gap-2 overflow-hidden rounded-2xl p-5">
      <LinearGradient
        colors={[colors[start], colors[end]]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {/* A sibling of the pill, since VoiceOver cannot reach a button inside a button. */}
      {onPress && (
        <Pressable
          role="button"
          aria-label={`Open ${title}`}
          onPress={() => onPress()}
          className="absolute inset-0 opacity-30 active:bg-backdrop"
        />
      )}
      <View className="pointer-events-none gap-1.5">
        <Text className="text-xs font-semibold uppercase tracking-wide text-on-fill">
          {overline}
        </Text>
        <Text numberOfLines={3} className="text-xl font-bold text-on-fill">
          {title}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-3" style={styles.touchTransparent}>
        <View className="pointer-events-none grow basis-32">
          <Text numberOfLines={4} className="text-[15px] leading-[22px] text-on-fill">
            {description}
          </Text>
        </View>
        {action && (
          <Pressable
            role="button"
            aria-label={action.accessibilityLabel ?? action.label}
            disabled={action.disabled}
            onPress={() => action.onPress()}
            className={clsx(
              'min-h-11 flex-row items-center gap-1.5 rounded-full bg-on-fill px-4 active:opacity-80',
              action.disabled && 'opacity-50',
            )}
          >
            {action.icon && <Icon name={action.icon} size={18} color={start} />}
            <Text className="text-[15px] font-bold" style={{ color: colors[start] }}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ touchTransparent: { pointerEvents: 'box-none' } });
