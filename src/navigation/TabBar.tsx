import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Platform, Pressable, Text, View } from 'react-native';

import { CountBadge } from '@/components/shared/display/CountBadge';
import { Icon } from '@/components/shared/display/Icon';
import { useUnreadTotal } from '@/lib/features/chat/queries';

const TABS = {
  Home: { label: 'Home', icon: 'home' },
  Clients: { label: 'Clients', icon: 'people' },
  Applications: { label: 'Applications', icon: 'briefcase' },
  Schedule: { label: 'Schedule', icon: 'calendar' },
  Messages: { label: 'Messages', icon: 'chatbubbles' },
  CheckIn: { label: 'Check-in', icon: 'business' },
  Settings: { label: 'Settings', icon: 'settings' },
} as const;

type TabName = keyof typeof TABS;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const unreadCount = useUnreadTotal() ?? 0;

  function selectTab({ key, name }: { key: string; name: string }): void {
    // Lists listen for this event, and scroll to the top when their tab is pressed again.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name, undefined, { merge: true });
  }

  return (
    <View className="bg-background">
      <View
        role="tablist"
        className="flex-row rounded-t-[20px] bg-surface px-1"
        style={{ paddingBottom: insets.bottom, boxShadow: '0 -2px 8px rgba(0, 0, 0, 0.1)' }}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            unreadCount={route.name === 'Messages' ? unreadCount : 0}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  unreadCount: number;
  onPress: () => void;
}

function TabButton({ name, isSelected, unreadCount, onPress }: TabButtonProps): ReactElement {
  const { label, icon } = TABS[name];

  return (
    <Pressable
      // iOS has no trait for `tab`, so VoiceOver would not announce a control.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      aria-selected={isSelected}
      // As in the system's tab bars, a long press enlarges a label that has no room to scale.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      testID={`${name}Tab`}
      onPress={onPress}
      className="h-[60px] flex-auto items-center justify-center gap-0.5 active:opacity-60"
    >
      <View>
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          size={24}
          color={isSelected ? 'activeTab' : 'muted'}
        />
        <View aria-hidden className="absolute -top-1.5 left-4 w-14 items-start">
          <CountBadge count={unreadCount} />
        </View>
      </View>
      <Text
        allowFontScaling={false}
        className={clsx(
          'min-w-[58px] text-center text-[11px] font-medium',
          isSelected ? 'text-active-tab' : 'text-muted',
        )}
      >
        {label}
      </Text>
    </Pressable>
  );
}
