import { useState } from 'react';

import { formatDate } from '@/lib/core/formatting/dates';
import { useDebouncedValue } from '@/lib/core/useDebouncedValue';

import type { ApplicationFilters, ApplicationStatus } from './types';

export interface DateRange {
  from: string | null;
  to: string | null;
}

/** The values of a list's filter controls. */
export interface FilterValues {
  searchText: string;
  status: ApplicationStatus | null;
  range: DateRange;
}

export const EMPTY_FILTER_VALUES = toFilterValues({});

/**
 * Combines `routeFilters` with the user's own. Each navigation passes a new `routeFilters` object
 * and resets the controls, so that the list equals the count that opened it.
 */
export function useListFilters(routeFilters: ApplicationFilters | undefined) {
  const [edit, setEdit] = useState({ routeFilters, values: toFilterValues(routeFilters) });
  const values = edit.routeFilters === routeFilters ? edit.values : toFilterValues(routeFilters);
  const searchText = values.searchText.trim();
  const debouncedText = useDebouncedValue(searchText);
  const ownFilters = {
    ...values.range,
    status: values.status,
    search: (searchText && debouncedText) || undefined,
  };

  return {
    values,
    filters: { ...routeFilters, ...ownFilters },
    isFiltered: Object.values(ownFilters).some(Boolean),
    changeValues: (changes: Partial<FilterValues>) =>
      setEdit({ routeFilters, values: { ...values, ...changes } }),
  };
}

/** "1 Apr – 31 May", "From 1 Apr", "Until 31 May", or undefined for an unbounded range. */
export function formatDateRange({ from, to }: DateRange): string | undefined {
  if (from && to) return `${formatDate(from)} – ${formatDate(to)}`;
  if (from) return `From ${formatDate(from)}`;
  return to ? `Until ${formatDate(to)}` : undefined;
}

function toFilterValues({
  search = '',
  status = null,
  from = null,
  to = null,
}: ApplicationFilters = {}): FilterValues {
  return { searchText: search, status, range: { from, to } };
}
