import { useNavigation } from '@react-navigation/native';

import { Hero } from '@/components/shared/layout/Hero';
import { formatTime } from '@/lib/core/formatting/dates';
import { formatCount } from '@/lib/core/formatting/text';
import { useIsOnline } from '@/lib/core/network';
import {
  useCurrentAttendanceQuery,
  type AttendanceRecord,
} from '@/lib/features/attendance/queries';
import type { TeamHome } from '@/lib/features/home/queries';

function describeAttendance(record: AttendanceRecord | null): string {
  if (!record) return 'Not checked in';
  return record.checkOutAt
    ? `Checked out at ${formatTime(record.checkOutAt)}\n${record.office}`
    : `Checked in at ${formatTime(record.checkInAt)}\n${record.office}`;
}

export function TeamHero({ home }: { home: TeamHome }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data: attendance } = useCurrentAttendanceQuery();

  return (
    <Hero
      gradient="team"
      overline="Today"
      title={`${formatCount(home.sentToday, 'application')} sent`}
      description={attendance === undefined ? '' : describeAttendance(attendance)}
      action={{
        label: 'Application',
        accessibilityLabel: 'Add application',
        icon: 'add',
        disabled: !isOnline || home.clientCount === 0,
        onPress: () => navigation.navigate('ApplicationForm', {}),
      }}
    />
  );
}
