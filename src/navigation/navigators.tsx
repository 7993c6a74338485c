import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BiometricGateScreen } from '@/screens/auth/BiometricGateScreen';
import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { ApplicationsScreen } from '@/screens/client/ApplicationsScreen';
import { ApprovalsScreen } from '@/screens/client/ApprovalsScreen';
import { GoalFormScreen } from '@/screens/client/GoalFormScreen';
import { HomeScreen } from '@/screens/client/HomeScreen';
import { PlannerScreen } from '@/screens/client/PlannerScreen';
import { TaskFormScreen } from '@/screens/client/TaskFormScreen';
import { ApplicationDetailScreen } from '@/screens/shared/ApplicationDetailScreen';
import { ApplicationListScreen } from '@/screens/shared/ApplicationListScreen';
import { CalendarSubscriptionScreen } from '@/screens/shared/CalendarSubscriptionScreen';
import { ChatScreen } from '@/screens/shared/ChatScreen';
import { DocumentDetailScreen } from '@/screens/shared/DocumentDetailScreen';
import { DocumentsScreen } from '@/screens/shared/DocumentsScreen';
import { EventDetailScreen } from '@/screens/shared/EventDetailScreen';
import { MeetingsScreen } from '@/screens/shared/MeetingsScreen';
import { MessagesScreen } from '@/screens/shared/MessagesScreen';
import { ProgressScreen } from '@/screens/shared/ProgressScreen';
import { ScheduleScreen } from '@/screens/shared/ScheduleScreen';
import { SearchPreferencesScreen } from '@/screens/shared/SearchPreferencesScreen';
import { SettingsScreen } from '@/screens/shared/SettingsScreen';
import { AnnouncementComposerScreen } from '@/screens/team/AnnouncementComposerScreen';
import { AnnouncementsScreen } from '@/screens/team/AnnouncementsScreen';
import { ApplicationFormScreen } from '@/screens/team/ApplicationFormScreen';
import { ApplicationImportScreen } from '@/screens/team/ApplicationImportScreen';
import { CheckInScreen } from '@/screens/team/CheckInScreen';
import { ClientWorkspaceScreen } from '@/screens/team/ClientWorkspaceScreen';
import { DocumentUploadScreen } from '@/screens/team/DocumentUploadScreen';
import { EventFormScreen } from '@/screens/team/EventFormScreen';
import { NeedsAttentionScreen } from '@/screens/team/NeedsAttentionScreen';
import { TeamHomeScreen } from '@/screens/team/TeamHomeScreen';
import { useIsClient, useIsStaff, useSessionStore } from '@/stores/sessionStore';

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
    Home: HomeScreen,
    Applications: ApplicationsScreen,
    Schedule: ScheduleScreen,
    Messages: MessagesScreen,
    Settings: SettingsScreen,
  },
});

const TeamTabs = createBottomTabNavigator({
  screenOptions,
  tabBar: renderTabBar,
  screens: {
    Clients: TeamHomeScreen,
    Schedule: ScheduleScreen,
    Messages: MessagesScreen,
    CheckIn: CheckInScreen,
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
        AnnouncementComposer: AnnouncementComposerScreen,
        Announcements: AnnouncementsScreen,
        ApplicationDetail: ApplicationDetailScreen,
        ApplicationForm: ApplicationFormScreen,
        ApplicationImport: ApplicationImportScreen,
        ApplicationList: ApplicationListScreen,
        Approvals: ApprovalsScreen,
        CalendarSubscription: CalendarSubscriptionScreen,
        Chat: ChatScreen,
        ClientWorkspace: ClientWorkspaceScreen,
        DocumentDetail: DocumentDetailScreen,
        DocumentUpload: DocumentUploadScreen,
        Documents: DocumentsScreen,
        EventDetail: EventDetailScreen,
        EventForm: EventFormScreen,
        GoalForm: GoalFormScreen,
        Meetings: MeetingsScreen,
        NeedsAttention: NeedsAttentionScreen,
        Planner: PlannerScreen,
        Progress: ProgressScreen,
        SearchPreferences: SearchPreferencesScreen,
        TaskForm: TaskFormScreen,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStackType {}
}
