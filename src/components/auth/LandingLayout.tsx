import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from '@/components/shared/layout/ScreenFooter';

interface LandingLayoutProps {
  footer: ReactNode;
  children: ReactNode;
}

/** A screen without a header, whose content is centred above its buttons. */
export function LandingLayout({ footer, children }: LandingLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-surface" style={{ paddingTop: insets.top }}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow justify-center gap-8 p-6"
      >
        {children}
      </ScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </View>
  );
}
