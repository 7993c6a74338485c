import { useState } from 'react';
import { View } from 'react-native';

import { TextButton } from '@/components/shared/buttons/TextButton';
import { ListRow } from '@/components/shared/layout/ListRow';
import { BottomSheet } from '@/components/shared/overlays/BottomSheet';
import { QueryBoundary } from '@/components/shared/states/QueryBoundary';
import { joinDetails } from '@/lib/core/formatting/text';
import { WORK_ARRANGEMENT_OPTIONS } from '@/lib/features/preferences/labels';
import { type SearchPreferences, usePreferencesQuery } from '@/lib/features/preferences/queries';

/** A header button that shows the client's preferences without leaving the current form. */
export function PreferencesButton({ clientId }: { clientId: string }) {
  const preferencesQuery = usePreferencesQuery(clientId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <TextButton label="Preferences" onPress={() => setIsSheetVisible(true)} />
      <BottomSheet
        isVisible={isSheetVisible}
        title="Search preferences"
        onClose={() => setIsSheetVisible(false)}
      >
        <QueryBoundary query={preferencesQuery}>
          {(preferences) => <PreferenceRows preferences={preferences} />}
        </QueryBoundary>
      </BottomSheet>
    </>
  );
}

function PreferenceRows({ preferences }: { preferences: SearchPreferences }) {
  const arrangements = WORK_ARRANGEMENT_OPTIONS.filter(({ value }) =>
    preferences.workArrangements.includes(value),
  );
  const rows = [
    ['briefcase-outline', 'Target roles', preferences.targetRoles],
    ['location-outline', 'Locations', preferences.locations],
    ['business-outline', 'Work arrangement', arrangements.map(({ label }) => label)],
    ['cash-outline', 'Minimum salary', [preferences.minimumSalary]],
    ['ban-outline', 'Excluded companies', preferences.excludedCompanies],
  ] as const;

  return (
    <View>
      {rows.map(([icon, label, values]) => (
        <ListRow
          key={label}
          icon={icon}
          label={label}
          description={joinDetails(...values) || 'Not set'}
        />
      ))}
    </View>
  );
}
