// Listeners on call documents, which decode them.
import type { CallRecord } from '../../domain/call/call';
import { callSchema } from '../../domain/call/callSchema';
import type { Unsubscribe } from '../../types/backend';
import type { AccountCore } from '../account/accountCore';

const RECENT_CALLS_KEY = 'recentCalls';
const MAX_RECENT_CALL_COUNT = 100;

export function decodeCall(core: AccountCore, document: object | null): CallRecord | undefined {
  if (!document) return undefined;
  const { data: call, error } = callSchema.safeParse(document);
  if (error) core.reportError('Decoding a call', error);
  return call;
}

export function subscribeToCall(core: AccountCore, callId: string, onCall: (call: CallRecord) => void): Unsubscribe {
  return core.backend.subscribeToDocument<object>(`calls/${callId}`, (document) => {
    const call = decodeCall(core, document);
    if (call) onCall(call);
  });
}

/** Reports the stored list, so that it is readable offline, and then each server version. Newest first. */
export function subscribeToRecentCalls(core: AccountCore, onCalls: (calls: CallRecord[]) => void): Unsubscribe {
  const callsByPath = new Map<string, CallRecord | undefined>();
  let needsStoredList = true;
  core.runInBackground(
    'Reading the recent calls',
    core.storage.readValue<CallRecord[]>(RECENT_CALLS_KEY).then((calls) => calls && needsStoredList && onCalls(calls)),
  );
  const unsubscribe = core.backend.subscribeToQuery<object>(
    {
      path: 'calls',
      filters: [['participantIds', 'array-contains', core.userId]],
      order: { fields: ['startedAt'], direction: 'desc' },
      limit: MAX_RECENT_CALL_COUNT,
    },
    ({ changedDocuments, removedPaths, isFromServer }) => {
      changedDocuments.forEach(({ path, value }) => callsByPath.set(path, decodeCall(core, value)));
      removedPaths.forEach((path) => callsByPath.delete(path));
      if (!isFromServer) return;
      needsStoredList = false;
      const calls = [...callsByPath.values()]
        .filter((call) => call !== undefined)
        .sort((left, right) => right.startedAt - left.startedAt);
      void core.storage.writeValue(RECENT_CALLS_KEY, calls);
      onCalls(calls);
    },
  );
  return () => {
    needsStoredList = false;
    unsubscribe();
  };
}
