import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../buttons/IconButton';

// The header does not scroll, so at the largest text sizes it would leave no room for content.
const MAX_FONT_SCALE = 1.4;

export interface ScreenHeaderProps {
  /** Without it the header holds only the back button, and has no border. */
  title?: string;
  subtitle?: ReactNode;
  /** Shown before the title, such as the logo or an avatar. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, leading, actions }: ScreenHeaderProps) {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  // canGoBack() is also true on every tab but the first, where no back button belongs.
  const hasBackButton = useNavigationState(
    (state) => state.type === 'stack' && state.routes[0]?.key !== route.key,
  );

  return (
    <View
      className={clsx('bg-surface', title !== undefined && 'border-b border-border')}
      style={{ paddingTop: insets.top }}
    >
      <View className="min-h-[60px] flex-row items-center gap-3 px-4 pb-2.5 pt-1.5">
        {hasBackButton && (
          <IconButton
            label="Back"
            icon="chevron-back"
            color="foreground"
            onPress={navigation.goBack}
            className="-ml-3 -mr-2"
          />
        )}
        {leading}
        <View className="flex-1">
          {title !== undefined && (
            <Text
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="text-xl font-bold text-foreground"
            >
              {title}
            </Text>
          )}
          {typeof subtitle === 'string' ? (
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="text-sm text-muted"
            >
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}
