import { useNavigation } from '@react-navigation/native';

import { QueryBoundary } from '@/components/shared/states/QueryBoundary';
import { Skeleton } from '@/components/shared/states/Skeleton';
import { useApplicationCountsQuery } from '@/lib/features/applications/queries';

import { ApplicationCountsCard } from './ApplicationCountsCard';

export function ClientApplicationsCard({ clientId }: { clientId: string }) {
  const navigation = useNavigation();
  const countsQuery = useApplicationCountsQuery(clientId);

  return (
    <QueryBoundary query={countsQuery} skeleton={<Skeleton cardCount={1} />}>
      {(counts) => (
        <ApplicationCountsCard
          counts={counts}
          onSelect={(status) =>
            navigation.navigate('ApplicationList', { clientId, filters: { status } })
          }
        />
      )}
    </QueryBoundary>
  );
}
