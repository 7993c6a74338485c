import { Text, View } from 'react-native';

import { getInitials } from '@/lib/core/formatting/text';
import { AVATAR_COLORS } from '@/theme/colors';
import { useThemeColors } from '@/theme/useThemeColors';

interface AvatarProps {
  name: string;
  size?: number;
  isOnline?: boolean;
}

function selectAvatarColors(name: string) {
  const checksum = name.split('').reduce((sum, letter) => sum + letter.charCodeAt(0), name.length);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length] ?? AVATAR_COLORS[0];
}

export function Avatar({ name, size = 48, isOnline = false }: AvatarProps) {
  const colors = useThemeColors();
  const { background, text } = selectAvatarColors(name);

  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[background] }}
    >
      <Text
        aria-hidden
        allowFontScaling={false}
        className="font-bold"
        style={{ color: colors[text], fontSize: size / 3 }}
      >
        {getInitials(name)}
      </Text>
      {isOnline && (
        <View
          accessible
          role="img"
          aria-label={`${name} is online`}
          className="absolute -bottom-px -right-px h-4 w-4 rounded-full border-2 border-surface bg-online"
        />
      )}
    </View>
  );
}
