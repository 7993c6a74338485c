import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import { Icon, type IconName } from '../display/Icon';

const ROW_CLASS_NAME = 'min-h-[52px] flex-row items-center gap-3 py-2.5';

interface ListRowProps {
  label: string;
  description?: string;
  /** Truncates `label` and `description`, which otherwise wrap. */
  numberOfLines?: number;
  value?: string;
  icon?: IconName;
  /** Shown in the position of `icon`, such as an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron of a row that has `onPress`. Pass null to show nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  isDestructive?: boolean;
}

/** A row of a Card, a RowGroup or a sheet, which supply the horizontal padding. */
export function ListRow({
  label,
  description,
  numberOfLines,
  value,
  icon,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} />,
  disabled = false,
  isDestructive = false,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'accent'} />}
      <View className="flex-1">
        <Text
          numberOfLines={numberOfLines}
          className={clsx('text-base', isDestructive ? 'text-danger' : 'text-foreground')}
        >
          {label}
        </Text>
        {description ? (
          <Text numberOfLines={numberOfLines} className="text-sm text-muted">
            {description}
          </Text>
        ) : null}
      </View>
      {value ? <Text className="max-w-[45%] text-right text-sm text-muted">{value}</Text> : null}
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(ROW_CLASS_NAME, 'active:opacity-60', disabled && 'opacity-40')}
    >
      {content}
    </Pressable>
  );
}
