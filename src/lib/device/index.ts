export type * from './dateTimeDialog';
export type * from './files';
export type { Unsubscribe } from './listeners';
export type * from './notifications';
export type * from './security';
export * from './services';
export type * from './system';
