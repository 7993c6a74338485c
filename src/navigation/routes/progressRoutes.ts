import { ProgressScreen } from '@/screens/shared/ProgressScreen';
import { ApplicationImportScreen } from '@/screens/team/ApplicationImportScreen';

export const progressScreens = {
  Progress: ProgressScreen,
  ApplicationImport: ApplicationImportScreen,
};
