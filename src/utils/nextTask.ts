// Ends the current task, so that input and rendering can run.
import { delay } from 'es-toolkit/promise/delay';

export function waitForNextTask(): Promise<void> {
  return delay(0);
}
