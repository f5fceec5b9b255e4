// Reports a conversation whose stored messages stay behind what the server is known to have.

const MIN_STALL_TIMEOUT_MS = 3_000;

/** Returns a function that takes the conversation's current state. */
export function createStallDetector(
  onStall: (conversationId: string) => void,
  signal: AbortSignal,
): (conversationId: string, isBehind: boolean) => void {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  /** Each stall doubles the timeout, so that a slow connection can finish its download. */
  const stallCounts = new Map<string, number>();
  signal.addEventListener('abort', () => timers.forEach((timer) => clearTimeout(timer)));

  return (conversationId, isBehind) => {
    if (!isBehind || signal.aborted) {
      clearTimeout(timers.get(conversationId));
      timers.delete(conversationId);
      stallCounts.delete(conversationId);
    } else if (!timers.has(conversationId)) {
      const stallCount = stallCounts.get(conversationId) ?? 0;
      const reportStall = (): void => {
        timers.delete(conversationId);
        stallCounts.set(conversationId, stallCount + 1);
        onStall(conversationId);
      };
      timers.set(conversationId, setTimeout(reportStall, MIN_STALL_TIMEOUT_MS * 2 ** stallCount));
    }
  };
}
