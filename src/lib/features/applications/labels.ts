import type { Schema } from '@/lib/api/types';
import { formatDate } from '@/lib/core/formatting/dates';

import type { ApplicationStatus, ApplicationSummary } from './types';

export const APPLICATION_STATUSES = {
  planned: { label: 'Planned', icon: 'bookmark', color: 'statusPlanned' },
  applied: { label: 'Applied', icon: 'paper-plane', color: 'statusApplied' },
  screening: { label: 'Screening', icon: 'call', color: 'statusScreening' },
  interview: { label: 'Interview', icon: 'people', color: 'statusInterview' },
  offer: { label: 'Offer', icon: 'trophy', color: 'statusOffer' },
  rejected: { label: 'Rejected', icon: 'close-circle', color: 'statusRejected' },
  withdrawn: { label: 'Withdrawn', icon: 'remove-circle', color: 'statusWithdrawn' },
} as const satisfies Record<ApplicationStatus, object>;

export const APPLICATION_STATUS_OPTIONS = Object.entries(APPLICATION_STATUSES).map(
  ([value, appearance]) => ({ value: value as ApplicationStatus, ...appearance }),
);

export const APPROVAL_STATES = {
  pending: { label: 'Waiting for approval', icon: 'hourglass', tone: 'warning' },
  approved: { label: 'Approved', icon: 'checkmark-circle', tone: 'success' },
  declined: { label: 'Declined', icon: 'close-circle', tone: 'danger' },
} as const satisfies Record<Schema<'ApprovalState'>, object>;

/** "Product Designer at Fernway" */
export function formatJob({ roleTitle, company }: ApplicationSummary): string {
  return `${roleTitle} at ${company}`;
}

/** "Applied 4 Jan" or "Added 4 Jan": the date that the date filter compares. */
export function formatFilterDate({ appliedAt, createdOn }: ApplicationSummary): string {
  return appliedAt ? `Applied ${formatDate(appliedAt)}` : `Added ${formatDate(createdOn)}`;
}

export function formatDuplicateWarning(existing: ApplicationSummary): string {
  const { status, approval, declineReason } = existing;
  const isWaiting = status === 'planned' && approval === 'pending';
  const { label } = isWaiting ? APPROVAL_STATES.pending : APPLICATION_STATUSES[status];
  const state =
    approval === 'declined' ? `The client declined it: “${declineReason}”` : `Status: ${label}`;
  return `This client already has ${formatJob(existing)}. ${formatFilterDate(existing)}. ${state}.`;
}

export function getEmptyListMessage(isStaff: boolean): string {
  return `No applications yet — ${isStaff ? 'tap + to log the first one' : 'your team will add them here'}`;
}
