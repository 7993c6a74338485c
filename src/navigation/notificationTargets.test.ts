import { getNotificationTarget } from './notificationTargets';

test.each([
  ['application', 'ApplicationDetail', { applicationId: 'id' }],
  ['approvals', 'Approvals', undefined],
  ['document', 'DocumentDetail', { documentId: 'id' }],
  ['event', 'EventDetail', { eventId: 'id' }],
  ['goal', 'GoalForm', { goalId: 'id' }],
  ['message', 'Chat', { conversationId: 'id' }],
  ['progress', 'Progress', { clientId: 'id' }],
  ['task', 'TaskForm', { taskId: 'id' }],
])('a notification of type %s opens %s', (type, name, params?: object) => {
  expect(getNotificationTarget({ type, ...params }, true)?.route).toEqual({ name, params });
});

test.each([
  ['schedule', true, 'Schedule'],
  ['announcement', true, 'Home'],
  ['announcement', false, 'Clients'],
])('a notification of type %s with isClient=%s opens the %s tab', (type, isClient, tab) => {
  expect(getNotificationTarget({ type }, isClient)).toEqual({ tab });
});

test('an unknown type opens nothing', () => {
  expect(getNotificationTarget({ type: 'invoice' }, true)).toBeNull();
});

test('a notification without its record id opens nothing', () => {
  expect(getNotificationTarget({ type: 'message' }, true)).toBeNull();
});
