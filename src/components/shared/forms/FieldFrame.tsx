import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { useAnnouncedText } from '../display/useAnnouncedText';

interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
  isFocused?: boolean;
  isUnderlined?: boolean;
  children: ReactNode;
}

/** A field's label above `children`, and its underline and error or hint below. */
export function FieldFrame({
  label,
  error,
  hint,
  isFocused = false,
  isUnderlined = true,
  children,
}: FieldFrameProps) {
  useAnnouncedText(error);
  const isInvalid = error !== undefined;

  return (
    <View>
      <Text className="text-sm font-semibold text-foreground">{label}</Text>
      {isUnderlined ? (
        <View
          className={clsx(
            'flex-row items-center',
            isInvalid && 'border-b-2 border-danger',
            !isInvalid &&
              (isFocused ? 'border-b-2 border-accent' : 'border-b border-outline pb-px'),
          )}
        >
          {children}
        </View>
      ) : (
        <View className="mt-2">{children}</View>
      )}
      {error ? (
        <Text role="alert" className="mt-1.5 text-sm text-danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text className="mt-1.5 text-sm text-muted">{hint}</Text> : null}
    </View>
  );
}
