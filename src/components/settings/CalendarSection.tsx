import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DropdownInput } from '@/components/shared/forms/DropdownInput';
import { Card } from '@/components/shared/layout/Card';
import { ListRow } from '@/components/shared/layout/ListRow';
import { SectionHeading } from '@/components/shared/layout/SectionHeading';
import { getErrorMessage } from '@/lib/api/errors';
import { useIsOnline } from '@/lib/core/network';
import { useUpdateProfileMutation } from '@/lib/features/account/profile';
import { HOLIDAY_REGIONS } from '@/lib/features/holidays/regions';
import { useCurrentUser } from '@/stores/sessionStore';

const REGION_OPTIONS = HOLIDAY_REGIONS.map(({ code, name }) => ({ value: code, label: name }));

export function CalendarSection(): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { mutate: updateProfile, isPending, variables, error } = useUpdateProfileMutation();
  const pendingRegion = isPending ? variables.region : undefined;

  return (
    <>
      <SectionHeading title="Calendar" />
      <Card className="pb-0.5">
        <DropdownInput
          label="Holiday region"
          options={REGION_OPTIONS}
          value={pendingRegion ?? user.region}
          onChange={(region) => updateProfile({ region })}
          error={error ? getErrorMessage(error) : undefined}
          disabled={!isOnline}
        />
        <ListRow
          icon="calendar-outline"
          label="Calendar subscription"
          onPress={() => navigation.navigate('CalendarSubscription')}
        />
      </Card>
    </>
  );
}
