import type { Notification } from 'expo-notifications';

interface ApnsPayload {
  aps: object;
  body?: object;
}

interface FcmPayload {
  message: { data?: Record<string, string> };
}

/** Follows NotificationRecords.swift and NotificationSerializer.java in expo-notifications. */
function getContentData(payload: ApnsPayload | FcmPayload): object | null {
  if ('aps' in payload) return payload.body ?? null;

  const data = payload.message.data ?? {};
  if (data.body?.startsWith('{')) return JSON.parse(data.body);
  return { ...data, 'google.sent_time': 1_800_000_000_000, 'google.ttl': 2_419_200 };
}

/** Returns what expo-notifications reports for a tap on the push with this request body. */
export function buildExpoNotification(
  payload: ApnsPayload | FcmPayload,
  identifier = 'notification-1',
): Notification {
  const request = { identifier, content: { data: getContentData(payload) } };
  return { date: 1_800_000_000_000, request } as Notification;
}
