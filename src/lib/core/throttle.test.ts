import { throttleTask } from './throttle';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createThrottledTask() {
  const task = jest.fn(async () => {});
  return { task, ...throttleTask(task, 1000) };
}

test('an idle task runs at once', () => {
  const { task, schedule } = createThrottledTask();

  schedule();

  expect(task).toHaveBeenCalledTimes(1);
});

test('a burst of calls causes one further run', async () => {
  const { task, schedule } = createThrottledTask();

  for (let index = 0; index < 50; index += 1) schedule();
  await jest.advanceTimersByTimeAsync(5000);

  expect(task).toHaveBeenCalledTimes(2);
});

test('cancelling drops the further run', async () => {
  const { task, schedule, cancel } = createThrottledTask();

  schedule();
  schedule();
  cancel();
  await jest.advanceTimersByTimeAsync(5000);

  expect(task).toHaveBeenCalledTimes(1);
});
