// Polls an assertion until it passes.
import { setTimeout as delay } from 'node:timers/promises';

export async function waitUntil<T>(assertCondition: () => T | Promise<T>, timeoutMs = 30_000): Promise<T> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertCondition();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await delay(20);
    }
  }
}
