import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { Icon } from '../display/Icon';
import { useBottomInset } from '../layout/useBottomInset';
import type { Action } from './action';

/** Render it last in ScreenLayout, and set `hasFloatingAction` on the content that it covers. */
export function FloatingActionButton({ label, onPress, icon = 'add', disabled = false }: Action) {
  const bottomInset = useBottomInset();

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full shadow-md active:opacity-80',
        disabled ? 'bg-outline' : 'bg-accent-fill',
      )}
      style={{ marginBottom: bottomInset }}
    >
      <Icon name={icon} size={28} color="onFill" />
    </Pressable>
  );
}
