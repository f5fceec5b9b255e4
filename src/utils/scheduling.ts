// Timers that end with an AbortSignal.
import { Mutex } from 'es-toolkit/promise/mutex';

/** Returns a trigger. All calls within `delayMs` of the first result in one run of `task`. */
export function createBatchedTask(task: () => void, delayMs: number, signal: AbortSignal): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(timer));
  return () => {
    if (timer !== undefined || signal.aborted) return;
    timer = setTimeout(() => {
      timer = undefined;
      task();
    }, delayMs);
  };
}

/** Returns a function that runs asynchronous tasks one at a time, in call order. */
export function createSerialQueue(): <T>(task: () => Promise<T> | T) => Promise<T> {
  const mutex = new Mutex();
  return (task) =>
    mutex
      .acquire()
      .then(task)
      .finally(() => mutex.release());
}

/** Like `createSerialQueue`, with one queue for each key that has tasks. */
export function createKeyedSerialQueue(): <T>(key: string, task: () => Promise<T>) => Promise<T> {
  const tails = new Map<string, Promise<unknown>>();
  return (key, task) => {
    const result = Promise.resolve(tails.get(key)).then(task);
    const tail: Promise<unknown> = result
      .catch(() => undefined)
      .then(() => tails.get(key) === tail && tails.delete(key));
    tails.set(key, tail);
    return result;
  };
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
