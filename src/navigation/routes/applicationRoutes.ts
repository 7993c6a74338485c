import { ApplicationsScreen } from '@/screens/client/ApplicationsScreen';
import { ApprovalsScreen } from '@/screens/client/ApprovalsScreen';
import { ApplicationDetailScreen } from '@/screens/shared/ApplicationDetailScreen';
import { ApplicationListScreen } from '@/screens/shared/ApplicationListScreen';
import { SearchPreferencesScreen } from '@/screens/shared/SearchPreferencesScreen';
import { ApplicationFormScreen } from '@/screens/team/ApplicationFormScreen';

export const applicationsTab = { Applications: ApplicationsScreen };

export const applicationScreens = {
  ApplicationList: ApplicationListScreen,
  ApplicationDetail: ApplicationDetailScreen,
  ApplicationForm: ApplicationFormScreen,
  Approvals: ApprovalsScreen,
  SearchPreferences: SearchPreferencesScreen,
};
