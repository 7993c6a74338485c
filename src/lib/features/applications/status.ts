import type { ApplicationSummary } from './types';

export function isApplicationClosed({ status }: ApplicationSummary): boolean {
  return status === 'rejected' || status === 'withdrawn';
}
