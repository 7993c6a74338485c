import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { Text } from 'react-native';

import { Card } from '@/components/shared/layout/Card';
import { SectionHeading } from '@/components/shared/layout/SectionHeading';
import { QueryBoundary } from '@/components/shared/states/QueryBoundary';
import { Skeleton } from '@/components/shared/states/Skeleton';
import { useIsOnline } from '@/lib/core/network';
import type { Goal } from '@/lib/features/planner/goals';

import { GoalCard } from './GoalCard';

interface GoalSectionProps {
  query: UseQueryResult<Goal[]>;
  emptyMessage: string;
}

export function GoalSection({ query, emptyMessage }: GoalSectionProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <>
      <SectionHeading
        title="Goals"
        action={{
          label: 'Add goal',
          icon: 'add',
          disabled: !isOnline,
          onPress: () => navigation.navigate('GoalForm'),
        }}
      />
      <QueryBoundary query={query} skeleton={<Skeleton cardCount={1} />}>
        {(goals) =>
          goals.length > 0 ? (
            goals.map((goal) => <GoalCard key={goal.id} goal={goal} />)
          ) : (
            <Card>
              <Text className="text-sm text-muted">{emptyMessage}</Text>
            </Card>
          )
        }
      </QueryBoundary>
    </>
  );
}
