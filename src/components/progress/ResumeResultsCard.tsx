import { Text, View } from 'react-native';

import { TextButton } from '@/components/shared/buttons/TextButton';
import { Card } from '@/components/shared/layout/Card';
import { formatCount, formatNumber, formatPercent } from '@/lib/core/formatting/text';

import type { ProgressCardProps } from './types';

const MIN_COMPARABLE_SENT_COUNT = 10;

export function ResumeResultsCard({ report, onOpenList }: ProgressCardProps) {
  if (report.resumes.length === 0) return null;

  return (
    <Card title="Interview rate by resume" className="pb-1">
      {report.resumes.map(({ resumeId, title, version, sentCount, interviewCount }) => {
        const name = `${title}, version ${version}`;
        const filters = { sentByTeam: true, resumeId };
        return (
          <View key={resumeId} className="border-t border-border pt-3">
            <View className="flex-row gap-3">
              <Text className="flex-1 text-base text-foreground">{name}</Text>
              <Text className="text-base font-bold text-foreground">
                {formatPercent(interviewCount / sentCount)}
              </Text>
            </View>
            {sentCount < MIN_COMPARABLE_SENT_COUNT && (
              <Text className="text-sm text-muted">Too few sent to compare</Text>
            )}
            <View className="flex-row flex-wrap gap-x-6">
              <TextButton
                label={`${formatNumber(sentCount)} sent`}
                accessibilityLabel={`${sentCount} sent with ${name}`}
                onPress={() => onOpenList(name, filters)}
              />
              <TextButton
                label={formatCount(interviewCount, 'interview')}
                accessibilityLabel={`${formatCount(interviewCount, 'interview')} with ${name}`}
                onPress={() => onOpenList(name, { ...filters, reached: 'interview' })}
              />
            </View>
          </View>
        );
      })}
    </Card>
  );
}
