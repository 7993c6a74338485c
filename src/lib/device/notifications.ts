import type { Unsubscribe } from './listeners';

/** The `type` and record ids that a push or a reminder carries. */
export type NotificationData = Readonly<Record<string, string>>;

export interface PushRegistration {
  token: string;
  platform: 'ios' | 'android';
  /** The APNs environment that issued `token`. Always `production` on Android. */
  environment: 'sandbox' | 'production';
}

export type ForegroundPushHandler = (data: NotificationData) => { showBanner: boolean };

export interface PushGateway {
  /** Rejects when APNs or FCM is unreachable. */
  register(): Promise<PushRegistration>;
  /** Invalidates the token and removes delivered notifications from the notification centre. */
  unregister(): Promise<void>;
  /** Removes these conversations' delivered pushes, which Android's icon badge counts. */
  dismissConversations(conversationIds: readonly string[]): Promise<void>;
  onTokenChange(listener: (registration: PushRegistration) => void): Unsubscribe;
  /** A push that arrives in the foreground shows a banner unless a handler declines it. */
  onReceive(handler: ForegroundPushHandler): Unsubscribe;
  /**
   * Reports each tap on a push or a reminder once. While there is no listener, as in a cold start,
   * the latest tap is buffered for the next one.
   */
  onOpen(listener: (data: NotificationData) => void): Unsubscribe;
}

/** `undetermined` means that `requestPermission` can still show the system prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationStatus {
  permission: NotificationPermission;
  /** False while Android withholds the exact alarm permission. Always true on iOS. */
  exactAlarmsAllowed: boolean;
}

export interface NotificationService {
  getStatus(): Promise<NotificationStatus>;
  requestPermission(): Promise<NotificationPermission>;
  openExactAlarmSettings(): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
}

export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the epoch. */
  timestamp: number;
  data: NotificationData;
}

export interface ScheduledReminder extends Reminder {
  /** The value of `exactAlarmsAllowed` when the reminder was scheduled. */
  isExact: boolean;
}

export interface ReminderScheduler {
  listScheduled(): Promise<ScheduledReminder[]>;
  /** Replaces the reminder with the same `id`. Rejects a `timestamp` in the past. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(reminderIds: string[]): Promise<void>;
  cancelAll(): Promise<void>;
}
