import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { createKeyedSerialQueue, createTimeSlicer, runWorkerPool } from '../scheduling';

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

test('a time slicer lets a timer run only after its slice is used up', async () => {
  const getTime = jest.spyOn(performance, 'now').mockReturnValue(0);
  const yieldIfDue = createTimeSlicer();
  const otherTask = jest.fn();
  setTimeout(otherTask, 0);
  await yieldIfDue();
  expect(otherTask).not.toHaveBeenCalled();
  getTime.mockReturnValue(50);
  await yieldIfDue();
  getTime.mockRestore();
  expect(otherTask).toHaveBeenCalled();
});

test('after a failure, a worker pool starts no item and rejects once the running ones have ended', async () => {
  const completedItems = [];
  async function processItem(item) {
    if (item === 1) throw new Error('failed');
    completedItems.push(await waitForNextTask(item));
  }
  await expect(runWorkerPool([0, 1, 2], 2, processItem, new AbortController().signal)).rejects.toThrow('failed');
  expect(completedItems).toEqual([0]);
});
