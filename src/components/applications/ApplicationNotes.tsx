import { clsx } from 'clsx';
import { Text, View } from 'react-native';

import { Icon } from '@/components/shared/display/Icon';
import type { ApplicationSummary } from '@/lib/features/applications/types';

export function ApplicationNotes({ application }: { application: ApplicationSummary }) {
  const { notes, salaryNote } = application;
  if (!notes && !salaryNote) return null;

  return (
    <View className="gap-3">
      {notes ? (
        <Text selectable className="text-base text-foreground">
          {notes}
        </Text>
      ) : null}
      {salaryNote ? (
        <View className={clsx('flex-row gap-2 border-border', notes && 'border-t pt-3')}>
          <Icon name="cash-outline" size={18} />
          <Text
            selectable
            aria-label={`Salary: ${salaryNote}`}
            className="flex-1 text-sm text-muted"
          >
            {salaryNote}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
