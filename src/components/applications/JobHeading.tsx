import { clsx } from 'clsx';
import { Text, View } from 'react-native';

import { Badge } from '@/components/shared/display/Badge';
import { APPLICATION_STATUSES } from '@/lib/features/applications/labels';
import type { ApplicationSummary } from '@/lib/features/applications/types';

interface JobHeadingProps {
  application: ApplicationSummary;
  /** `row` truncates long names, and `title` shows them whole. */
  variant: 'row' | 'title';
  hasStatusBadge?: boolean;
}

export function JobHeading({ application, variant, hasStatusBadge = true }: JobHeadingProps) {
  const isRow = variant === 'row';

  return (
    <View className="gap-0.5">
      <View
        className={clsx(
          'flex-row items-center justify-between gap-x-3 gap-y-1',
          !isRow && 'flex-wrap-reverse',
        )}
      >
        <Text numberOfLines={isRow ? 1 : undefined} className="shrink text-sm text-muted">
          {application.company}
        </Text>
        {hasStatusBadge && <Badge {...APPLICATION_STATUSES[application.status]} />}
      </View>
      <Text
        numberOfLines={isRow ? 2 : undefined}
        className={clsx('font-bold text-foreground', isRow ? 'text-base' : 'text-xl')}
      >
        {application.roleTitle}
      </Text>
    </View>
  );
}
