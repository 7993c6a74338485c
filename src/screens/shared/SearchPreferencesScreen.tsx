import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PREFERENCES_TITLE, PreferencesForm } from '@/components/preferences/PreferencesForm';
import { ScreenFallback } from '@/components/shared/states/ScreenFallback';
import { usePreferencesQuery } from '@/lib/features/preferences/queries';

export function SearchPreferencesScreen({
  route,
}: StaticScreenProps<{ clientId: string }>): ReactElement {
  const preferencesQuery = usePreferencesQuery(route.params.clientId);

  if (!preferencesQuery.data)
    return <ScreenFallback title={PREFERENCES_TITLE} query={preferencesQuery} />;
  return <PreferencesForm preferences={preferencesQuery.data} />;
}
