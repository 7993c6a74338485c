import type { Operation, Schema } from '@/lib/api/types';

export type ApplicationStatus = Schema<'ApplicationStatus'>;
export type ApplicationSummary = Schema<'ApplicationSummary'>;
export type ApplicationDetail = Schema<'ApplicationDetail'>;
export type ApplicationPage = Schema<'ApplicationPage'>;

type ListQuery = Operation<'get', '/clients/{client_id}/applications'>['parameters']['query'];

export type ApplicationFilters = Omit<NonNullable<ListQuery>, 'cursor' | 'limit'>;
