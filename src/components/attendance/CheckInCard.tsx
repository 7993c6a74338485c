import { type ReactElement, useState } from 'react';
import { Text, View } from 'react-native';

import { Button } from '@/components/shared/buttons/Button';
import { InlineNotice } from '@/components/shared/display/InlineNotice';
import { TintedIcon } from '@/components/shared/display/TintedIcon';
import { DropdownInput } from '@/components/shared/forms/DropdownInput';
import { Card } from '@/components/shared/layout/Card';
import { formatTime } from '@/lib/core/formatting/dates';
import { useIsOnline } from '@/lib/core/network';
import { useCurrentTime } from '@/lib/core/useCurrentTime';
import { useAttendanceMutation } from '@/lib/features/attendance/mutations';
import type { AttendanceRecord } from '@/lib/features/attendance/queries';
import { formatElapsedTime } from '@/lib/features/attendance/status';

function describeStatus(record: AttendanceRecord | null, now: Date) {
  if (!record) {
    const detail = 'Check in when you arrive.';
    return { icon: 'business-outline', tone: 'neutral', title: 'Not checked in', detail } as const;
  }
  const { office, checkInAt, checkOutAt } = record;
  const detail = `${office} · ${formatElapsedTime(checkInAt, checkOutAt ?? now)}`;
  if (checkOutAt) {
    const title = `Checked out at ${formatTime(checkOutAt)}`;
    return { icon: 'log-out-outline', tone: 'info', title, detail } as const;
  }
  const title = `Checked in at ${formatTime(checkInAt)}`;
  return { icon: 'checkmark', tone: 'success', title, detail } as const;
}

interface CheckInCardProps {
  record: AttendanceRecord | null;
  officeNames: string[];
  lastOfficeName: string | undefined;
}

export function CheckInCard({
  record,
  officeNames,
  lastOfficeName,
}: CheckInCardProps): ReactElement {
  const isOnline = useIsOnline();
  const status = describeStatus(record, useCurrentTime());
  const attendanceMutation = useAttendanceMutation();
  const [selectedOffice, setSelectedOffice] = useState<string>();
  const office = selectedOffice ?? lastOfficeName ?? officeNames[0];
  const isCheckedIn = record?.status === 'open';

  return (
    <Card className="gap-5">
      <View className="items-center gap-1 pt-3" aria-live="polite">
        <TintedIcon name={status.icon} tone={status.tone} size={64} />
        <Text role="heading" className="mt-2 text-center text-xl font-bold text-foreground">
          {status.title}
        </Text>
        <Text className="text-center text-sm text-muted">{status.detail}</Text>
      </View>
      {office === undefined ? (
        <InlineNotice message="There are no offices yet. Ask your admin to add one." />
      ) : (
        <>
          <DropdownInput
            label="Office"
            options={officeNames.map((name) => ({ value: name, label: name }))}
            value={isCheckedIn ? record.office : office}
            onChange={setSelectedOffice}
            disabled={isCheckedIn}
          />
          <Button
            label={isCheckedIn ? 'Check out' : 'Check in'}
            variant={isCheckedIn ? 'secondary' : 'primary'}
            disabled={!isOnline}
            isLoading={attendanceMutation.isPending}
            onPress={() =>
              attendanceMutation.mutate(
                isCheckedIn ? { action: 'checkOut' } : { action: 'checkIn', office },
              )
            }
          />
        </>
      )}
    </Card>
  );
}
