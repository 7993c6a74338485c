import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { Action } from '../buttons/action';
import { TextButton } from '../buttons/TextButton';

const CARD_CLASS_NAME = 'mx-4 rounded-2xl bg-surface p-4 shadow-sm';

interface CardProps {
  title?: string;
  /** A link at the right of `title`. */
  action?: Action;
  className?: string;
  children: ReactNode;
}

export function Card({ title, action, className, children }: CardProps) {
  return (
    <View className={clsx(CARD_CLASS_NAME, className)}>
      {title !== undefined && (
        <View className="-mt-2.5 min-h-11 flex-row items-center gap-3">
          <Text role="heading" className="flex-1 text-base font-bold text-foreground">
            {title}
          </Text>
          {action && <TextButton {...action} />}
        </View>
      )}
      {children}
    </View>
  );
}

interface PressableCardProps {
  onPress: () => void;
  /** Without it, screen readers read the card's text. */
  accessibilityLabel?: string;
  className?: string;
  children: ReactNode;
}

/** A card that is one button. VoiceOver cannot reach another control inside it. */
export function PressableCard({
  onPress,
  accessibilityLabel,
  className,
  children,
}: PressableCardProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={clsx(CARD_CLASS_NAME, 'active:bg-subtle', className)}
    >
      {children}
    </Pressable>
  );
}
