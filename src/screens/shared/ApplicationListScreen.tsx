import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  type ApplicationListParams,
  ApplicationListView,
} from '@/components/applications/list/ApplicationListView';

export function ApplicationListScreen({
  route,
}: StaticScreenProps<ApplicationListParams>): ReactElement {
  return <ApplicationListView {...route.params} />;
}
