import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BiometricGateScreen } from '@/screens/auth/BiometricGateScreen';
import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { SettingsScreen } from '@/screens/shared/SettingsScreen';
import { useIsClient, useIsStaff, useSessionStore } from '@/stores/sessionStore';

import { announcementScreens } from './routes/announcementRoutes';
import { applicationScreens, applicationsTab } from './routes/applicationRoutes';
import { checkInTab } from './routes/attendanceRoutes';
import { chatScreens, messagesTab } from './routes/chatRoutes';
import { documentScreens } from './routes/documentRoutes';
import { clientsTab, homeScreens, homeTab } from './routes/homeRoutes';
import { progressScreens } from './routes/progressRoutes';
import { scheduleScreens, scheduleTab } from './routes/scheduleRoutes';
import { TabBar } from './TabBar';

const useIsSignedOut = () => useSessionStore(({ status }) => status === 'signedOut');
const useIsLocked = () => useSessionStore(({ status }) => status === 'locked');
const useIsSignedIn = () => useSessionStore(({ status }) => status === 'signedIn');

// Each screen draws its own header, through ScreenLayout.
const screenOptions = { headerShown: false };

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const ClientTabs = createBottomTabNavigator({
  screenOptions,
  tabBar: renderTabBar,
  screens: {
    ...homeTab,
    ...applicationsTab,
    ...scheduleTab,
    ...messagesTab,
    Settings: SettingsScreen,
  },
});

const TeamTabs = createBottomTabNavigator({
  screenOptions,
  tabBar: renderTabBar,
  screens: {
    ...clientsTab,
    ...scheduleTab,
    ...messagesTab,
    ...checkInTab,
    Settings: SettingsScreen,
  },
});

export const RootStack = createNativeStackNavigator({
  screenOptions,
  groups: {
    SignedOut: {
      if: useIsSignedOut,
      screens: {
        Welcome: WelcomeScreen,
        SignIn: SignInScreen,
        ForgotPassword: ForgotPasswordScreen,
        ResetPassword: ResetPasswordScreen,
      },
    },
    Locked: {
      if: useIsLocked,
      screens: { BiometricGate: BiometricGateScreen },
    },
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        ClientTabs: { screen: ClientTabs, if: useIsClient },
        TeamTabs: { screen: TeamTabs, if: useIsStaff },
        ...announcementScreens,
        ...applicationScreens,
        ...chatScreens,
        ...documentScreens,
        ...homeScreens,
        ...progressScreens,
        ...scheduleScreens,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStackType {}
}
