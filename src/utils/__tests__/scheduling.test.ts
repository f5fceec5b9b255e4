import { createKeyedSerialQueue } from '../scheduling';

test('tasks with one key run serially, also after a failure, and do not delay another key', async () => {
  const runSerially = createKeyedSerialQueue();
  const secondTask = jest.fn(async () => 'second');
  let rejectFirstTask;
  const firstResult = runSerially('a', () => new Promise((_resolve, reject) => (rejectFirstTask = reject)));
  const secondResult = runSerially('a', secondTask);
  expect(await runSerially('b', async () => 'other')).toBe('other');
  expect(secondTask).not.toHaveBeenCalled();
  rejectFirstTask(new Error('failed'));
  await expect(firstResult).rejects.toThrow('failed');
  expect(await secondResult).toBe('second');
});
