import { coalesce, retryDelayMs } from './tasks';

test('calls made during a run share one later run, even if the first fails', async () => {
  const later: Promise<void>[] = [];
  const task = jest.fn(async () => {
    if (later.length > 0) return;
    later.push(run(), run());
    throw new Error('First run');
  });
  const run = coalesce(task);

  await expect(run()).rejects.toThrow('First run');
  await Promise.all(later);
  expect(task).toHaveBeenCalledTimes(2);
});

test('the wait doubles up to five minutes, and jitter takes off at most half', () => {
  expect([1, 2, 3, 9, 10, 5000].map((failures) => retryDelayMs(failures, 1) / 1000)).toEqual([
    1, 2, 4, 256, 300, 300,
  ]);
  expect(retryDelayMs(3, 0)).toBe(2000);
});
