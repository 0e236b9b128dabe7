import { createDeferred } from 'dev/fakes/createDeferred';

import { createSerialTask } from './createSerialTask';

it('coalesces the calls during a run into one more run', async () => {
  const firstRun = createDeferred();
  const task = jest.fn().mockReturnValueOnce(firstRun.promise);
  const runTask = createSerialTask(task);
  void runTask();
  await Promise.resolve();

  const calls = [runTask(), runTask(), runTask()];
  firstRun.resolve();
  await Promise.all(calls);

  expect(task).toHaveBeenCalledTimes(2);
});

it('runs again after a run rejects', async () => {
  const runTask = createSerialTask(
    jest.fn().mockRejectedValueOnce(new Error('First run failed')),
  );
  await runTask().catch(() => {});
  await expect(runTask()).resolves.toBeUndefined();
});
