import { EmptyState } from '@/components/shared/states/EmptyState';

export function NoClientsState({ searchText }: { searchText: string }) {
  return searchText.trim() ? (
    <EmptyState
      icon="search-outline"
      message="No client matches your search. Try another name or email."
    />
  ) : (
    <EmptyState
      icon="people-outline"
      message="No clients yet. They appear here once they’re assigned to you."
    />
  );
}
