import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OfflineNotice } from '../states/OfflineNotice';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenLayoutProps extends ScreenHeaderProps {
  /** `background` is the grey behind cards. `surface` suits forms and chat. */
  background?: 'background' | 'surface';
  children: ReactNode;
}

export function ScreenLayout({
  background = 'background',
  children,
  ...headerProps
}: ScreenLayoutProps) {
  return (
    <View className={clsx('flex-1', background === 'surface' ? 'bg-surface' : 'bg-background')}>
      <ScreenHeader {...headerProps} />
      <OfflineNotice />
      {children}
    </View>
  );
}
