import { createProgressReporter, processInBatches, scaleProgress } from './progress';

test("a stage's batches report fractions within its interval", async () => {
  const reportProgress = jest.fn();

  await processInBatches(Array(400).fill(0), scaleProgress(reportProgress, 0.5, 1), () => {});

  expect(reportProgress.mock.calls).toEqual([[0.5], [0.75]]);
});

test('a job that has used up its time slice lets a waiting timer run', async () => {
  const reportProgress = createProgressReporter({});
  await reportProgress(0);
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);
  jest.spyOn(performance, 'now').mockReturnValueOnce(Infinity);

  await reportProgress(0.5);

  expect(onTimer).toHaveBeenCalled();
});

test('reporting rejects once the signal is aborted', async () => {
  const reportProgress = createProgressReporter({ signal: AbortSignal.abort() });

  await expect(reportProgress(0)).rejects.toThrow('aborted');
});
