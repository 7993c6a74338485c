import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CreateApplicationForm } from '@/components/applications/form/CreateApplicationForm';
import { EditApplicationForm } from '@/components/applications/form/EditApplicationForm';

type ApplicationFormParams = { clientId?: string; applicationId?: string } | undefined;

export function ApplicationFormScreen({
  route,
}: StaticScreenProps<ApplicationFormParams>): ReactElement {
  const { clientId, applicationId } = route.params ?? {};

  return applicationId ? (
    <EditApplicationForm applicationId={applicationId} />
  ) : (
    <CreateApplicationForm fixedClientId={clientId} />
  );
}
