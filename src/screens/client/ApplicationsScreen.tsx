import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ApplicationListView } from '@/components/applications/list/ApplicationListView';
import type { ApplicationStatus } from '@/lib/features/applications/types';
import { useCurrentUser } from '@/stores/sessionStore';

type ApplicationsParams = { status?: ApplicationStatus } | undefined;

export function ApplicationsScreen({ route }: StaticScreenProps<ApplicationsParams>): ReactElement {
  const user = useCurrentUser();
  return <ApplicationListView clientId={user.id} filters={route.params} />;
}
