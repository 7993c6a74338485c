import type { ApplicationDetail } from '@/lib/features/applications/types';

export interface DetailCardProps {
  application: ApplicationDetail;
  isStaff: boolean;
}
