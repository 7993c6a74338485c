import type { Schema } from '@/lib/api/types';

export const WORK_ARRANGEMENT_OPTIONS: { value: Schema<'WorkArrangement'>; label: string }[] = [
  { value: 'remote', label: 'Remote' },
  { value: 'hybrid', label: 'Hybrid' },
  { value: 'on_site', label: 'On site' },
];
