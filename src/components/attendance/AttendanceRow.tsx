import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { Badge } from '@/components/shared/display/Badge';
import { Card } from '@/components/shared/layout/Card';
import { formatDayWithWeekday, formatTimeRange } from '@/lib/core/formatting/dates';
import type { AttendanceRecord } from '@/lib/features/attendance/queries';
import { formatElapsedTime } from '@/lib/features/attendance/status';

export function AttendanceRow({ record }: { record: AttendanceRecord }): ReactElement {
  const { office, checkInAt, checkOutAt, status } = record;

  return (
    <Card>
      <View accessible className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow">
          <Text className="text-base font-semibold text-foreground">
            {formatDayWithWeekday(checkInAt)}
          </Text>
          <Text className="text-sm text-muted">
            {formatTimeRange(checkInAt, checkOutAt)} · {office}
          </Text>
        </View>
        <View>
          {status === 'open' && <Badge tone="success" label="In the office" />}
          {status === 'expired' && <Badge tone="warning" label="No check-out recorded" />}
          {checkOutAt ? (
            <Text className="text-sm font-semibold text-secondary">
              {formatElapsedTime(checkInAt, checkOutAt)}
            </Text>
          ) : null}
        </View>
      </View>
    </Card>
  );
}
