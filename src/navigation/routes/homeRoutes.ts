import { HomeScreen } from '@/screens/client/HomeScreen';
import { ClientWorkspaceScreen } from '@/screens/team/ClientWorkspaceScreen';
import { NeedsAttentionScreen } from '@/screens/team/NeedsAttentionScreen';
import { TeamHomeScreen } from '@/screens/team/TeamHomeScreen';

export const homeTab = { Home: HomeScreen };

export const clientsTab = { Clients: TeamHomeScreen };

export const homeScreens = {
  ClientWorkspace: ClientWorkspaceScreen,
  NeedsAttention: NeedsAttentionScreen,
};
