import { Pressable, Text, View } from 'react-native';

import { Icon } from '@/components/shared/display/Icon';
import { ProgressBar } from '@/components/shared/display/ProgressBar';
import { Card } from '@/components/shared/layout/Card';
import { formatNumber, formatPercent } from '@/lib/core/formatting/text';

import type { ProgressCardProps } from './types';

const FUNNEL_STAGES = {
  applied: { label: 'Applied', color: 'statusApplied', rateBase: '' },
  screening: { label: 'Reached screening', color: 'statusScreening', rateBase: 'applications' },
  interview: { label: 'Reached interview', color: 'statusInterview', rateBase: 'screenings' },
  offer: { label: 'Reached offer', color: 'statusOffer', rateBase: 'interviews' },
} as const;

export function FunnelCard({ report, onOpenList }: ProgressCardProps) {
  const maxCount = Math.max(1, ...report.funnel.map(({ count }) => count));

  return (
    <Card title="From applied to offer">
      {report.funnel.map(({ stage, count, rate }) => {
        const { label, color, rateBase } = FUNNEL_STAGES[stage];
        const rateText = rate === null ? '' : `${formatPercent(rate)} of ${rateBase}`;
        return (
          <Pressable
            key={stage}
            role="button"
            aria-label={`${label}: ${count}${rateText && `, ${rateText}`}`}
            onPress={() => onOpenList(label, { sentByTeam: true, reached: stage })}
            className="min-h-11 gap-1.5 py-2 active:opacity-60"
          >
            <View className="flex-row items-center gap-2">
              <Text className="flex-1 text-base text-foreground">{label}</Text>
              <Text className="text-base font-bold text-foreground">{formatNumber(count)}</Text>
              <Icon name="chevron-forward" size={18} />
            </View>
            <View aria-hidden>
              <ProgressBar label={label} fraction={count / maxCount} color={color} />
            </View>
            {rateText ? <Text className="text-sm text-muted">{rateText}</Text> : null}
          </Pressable>
        );
      })}
    </Card>
  );
}
