import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api } from '@/lib/api/client';
import { getErrorMessage } from '@/lib/api/errors';
import { refreshQueries } from '@/lib/core/queryClient';
import { showErrorToast } from '@/lib/core/toast';
import { useDeviceServices } from '@/lib/device';

import { attendanceKeys } from './queries';

const DOUBLE_TAP_INTERVAL_MS = 600;

const ERROR_MESSAGES = { not_checked_in: 'That check-in has ended. Check in again to start anew.' };

type AttendanceChange = { action: 'checkIn'; office: string } | { action: 'checkOut' };

export function useAttendanceMutation() {
  const queryClient = useQueryClient();
  const { playHaptic } = useDeviceServices();

  return useMutation({
    mutationFn: (change: AttendanceChange) =>
      change.action === 'checkIn'
        ? api.post('/attendance/check-in', { body: { office: change.office } })
        : api.post('/attendance/check-out'),
    async onSuccess(record) {
      playHaptic('success');
      queryClient.setQueryData(attendanceKeys.current, record);
      void refreshQueries(queryClient, attendanceKeys.all);
      // Staying pending keeps the second tap of a double tap from undoing the first.
      await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
    },
    onError(error) {
      showErrorToast(getErrorMessage(error, ERROR_MESSAGES));
      void refreshQueries(queryClient, attendanceKeys.all);
    },
  });
}
