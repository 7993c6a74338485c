import type { ApplicationFilters } from '@/lib/features/applications/types';
import type { ProgressReport } from '@/lib/features/progress/queries';

export interface ProgressCardProps {
  report: ProgressReport;
  /** Opens the applications that a figure counts. */
  onOpenList: (title: string, filters: ApplicationFilters) => void;
}
