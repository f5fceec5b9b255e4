// Batches, serializes, slices and aborts asynchronous tasks.
import { Mutex } from 'es-toolkit/promise/mutex';
import { throttle } from 'es-toolkit/function/throttle';
import { waitForNextTask } from './nextTask';

const TIME_SLICE_MS = 15;

/** Resolves in a later task if the current time slice is used up. Long work awaits it between its steps. */
export type TimeSlicer = () => Promise<void>;

/** Returns a trigger. `task` runs at most once per `delayMs`, and at most `delayMs` after a call. */
export function createBatchedTask(task: () => void, delayMs: number, signal: AbortSignal): () => void {
  return throttle(() => task(), delayMs, { signal, edges: ['trailing'] });
}

function runWithMutex<T>(mutex: Mutex, task: () => Promise<T> | T): Promise<T> {
  return mutex
    .acquire()
    .then(task)
    .finally(() => mutex.release());
}

/** Returns a function that runs asynchronous tasks one at a time, in call order. */
export function createSerialQueue(): <T>(task: () => Promise<T> | T) => Promise<T> {
  const mutex = new Mutex();
  return (task) => runWithMutex(mutex, task);
}

/** Like `createSerialQueue`, with one queue for each key that has tasks. */
export function createKeyedSerialQueue(): <T>(key: string, task: () => Promise<T>) => Promise<T> {
  const mutexes = new Map<string, Mutex>();
  return (key, task) => {
    const mutex = mutexes.get(key) ?? new Mutex();
    mutexes.set(key, mutex);
    return runWithMutex(mutex, task).finally(
      () => !mutex.isLocked && mutexes.get(key) === mutex && mutexes.delete(key),
    );
  };
}

/** Starts no item after a failure or an abort, and settles only when every started one has. */
export async function runWorkerPool<Item>(
  items: Item[],
  workerCount: number,
  processItem: (item: Item) => Promise<void>,
  signal: AbortSignal,
): Promise<void> {
  let nextIndex = 0;
  async function runWorker(): Promise<void> {
    while (nextIndex < items.length && !signal.aborted) await processItem(items[nextIndex++]!);
  }
  const workers = Array.from({ length: workerCount }, () => runWorker().finally(() => (nextIndex = items.length)));
  await Promise.all(workers).finally(() => Promise.allSettled(workers));
}

/** Concurrent callers share the slice, and resume one at a time. */
export function createTimeSlicer(): TimeSlicer {
  const runSerially = createSerialQueue();
  let sliceStartTime = performance.now();
  return () =>
    runSerially(async () => {
      if (performance.now() - sliceStartTime < TIME_SLICE_MS) return;
      await waitForNextTask();
      sliceStartTime = performance.now();
    });
}

/** Settles like `operation`, or rejects as soon as `signal` aborts, for operations that cannot be aborted themselves. */
export function rejectOnAbort<T>(operation: Promise<T> | T, signal: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(Object.assign(new Error('signal was aborted'), { name: 'AbortError' }));
    if (signal.aborted) rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
    void Promise.resolve(operation)
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', rejectAsAborted));
  });
}
