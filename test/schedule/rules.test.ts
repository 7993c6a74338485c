import type { ZodType } from 'zod';

import { createGoalFormSchema, createTaskFormSchema } from '@/lib/features/planner/formSchemas';
import { getGoalProgress } from '@/lib/features/planner/goals';
import { groupAgendaByDate } from '@/lib/features/schedule/agenda';
import { eventFormSchema, getSavedEventValues } from '@/lib/features/schedule/eventForm';

import { buildEvent, buildGoal, buildTask } from './fixtures';

function getInvalidFields(schema: ZodType, values: object) {
  return schema.safeParse(values).error?.issues.map(({ path }) => path[0]) ?? [];
}

test('the Task filter shows tasks and events of type task', () => {
  const taskEvent = buildEvent({ type: 'task', start: new Date('2027-01-12T12:00').toISOString() });
  const agenda = { events: [buildEvent(), taskEvent], tasks: [buildTask()] };

  expect(groupAgendaByDate('task', agenda)).toEqual({
    '2027-01-12': { events: [taskEvent], tasks: agenda.tasks },
  });
});

test.each([
  [2, 5, 0.4],
  [29, 100, 0.29],
  [999, 1000, 0.99],
  [7, 5, 1],
])('the progress of %i of %i is %d', (current, target, expectedProgress) => {
  expect(getGoalProgress({ current, target })).toBe(expectedProgress);
});

test.each([
  ['end', '2027-01-12T09:59:00Z'],
  ['end', '2027-01-19T10:01:00Z'],
  ['joinUrl', 'zoommtg://join'],
  ['title', ' '],
  ['clientId', ''],
])('the event form refuses %s=%j', (field, value) => {
  const values = { ...getSavedEventValues(buildEvent()), [field]: value };

  expect(getInvalidFields(eventFormSchema, values)).toEqual([field]);
});

test.each(['', '0', '-1', '1.5', '100001'])('the goal form refuses target=%j', (target) => {
  const values = { ...buildGoal(), target, current: '0' };

  expect(getInvalidFields(createGoalFormSchema(), values)).toEqual(['target']);
});

test('a reminder in the past is refused unless it is the saved one', () => {
  const task = buildTask({ reminderAt: '2020-01-12T09:00:00Z' });

  expect(getInvalidFields(createTaskFormSchema(), task)).toEqual(['reminderAt']);
  expect(getInvalidFields(createTaskFormSchema(task.reminderAt), task)).toEqual([]);
});
