import type { NotificationData } from '@/lib/device';

type RouteParams = ReactNavigation.RootParamList;

type StackRoute = {
  [Name in keyof RouteParams]: { name: Name; params: RouteParams[Name] };
}[keyof RouteParams];

export interface NotificationTarget {
  /** The tab that Back leads to. Without it, `route` opens above the current screen. */
  tab?: 'Home' | 'Clients' | 'Messages' | 'Schedule';
  route?: StackRoute;
}

/** Returns null for data that this build cannot open, such as a type that a newer server added. */
export function getNotificationTarget(
  data: NotificationData,
  isClient: boolean,
): NotificationTarget | null {
  const { type, conversationId, applicationId, eventId, documentId, clientId, taskId, goalId } =
    data;

  if (type === 'message' && conversationId) {
    return { tab: 'Messages', route: { name: 'Chat', params: { conversationId } } };
  }
  if (type === 'application' && applicationId) {
    return { route: { name: 'ApplicationDetail', params: { applicationId } } };
  }
  if (type === 'document' && documentId) {
    return { route: { name: 'DocumentDetail', params: { documentId } } };
  }
  if (type === 'event' && eventId) return { route: { name: 'EventDetail', params: { eventId } } };
  if (type === 'progress' && clientId) return { route: { name: 'Progress', params: { clientId } } };
  if (type === 'task' && taskId) return { route: { name: 'TaskForm', params: { taskId } } };
  if (type === 'goal' && goalId) return { route: { name: 'GoalForm', params: { goalId } } };
  if (type === 'approvals') return { route: { name: 'Approvals', params: undefined } };
  if (type === 'schedule') return { tab: 'Schedule' };
  if (type === 'announcement') return { tab: isClient ? 'Home' : 'Clients' };
  return null;
}
