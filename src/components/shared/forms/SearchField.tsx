import { clsx } from 'clsx';
import { TextInput, View } from 'react-native';

import { useThemeColors } from '@/theme/useThemeColors';

import { IconButton } from '../buttons/IconButton';
import { Icon } from '../display/Icon';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  className?: string;
}

export function SearchField({
  placeholder,
  value,
  onChangeText,
  onFocus,
  className = 'mx-4',
}: SearchFieldProps) {
  const colors = useThemeColors();

  return (
    <View
      className={clsx(
        'flex-row items-center gap-2 rounded-xl border border-border bg-subtle pl-3',
        className,
      )}
    >
      <Icon name="search" size={18} />
      <TextInput
        role="searchbox"
        accessibilityLabel={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChangeText}
        onFocus={onFocus}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 min-w-0 flex-1 px-0 py-2 text-[16px] text-foreground"
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          color="muted"
          iconSize={18}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
