// Fetches a group's roster when its revision changes: one read, whatever the size of the group.
import { rosterSchema } from '../../domain/sync/documentSchemas';
import type { Unsubscribe } from '../../types/backend';
import type { AccountCore } from '../account/accountCore';
import type { ChatTables } from './chatTables';

export function startRosterSync(core: AccountCore, tables: ChatTables): void {
  const listeners = new Map<string, Unsubscribe>();

  function storeRoster(document: object | null): void {
    const { data: roster, error } = rosterSchema.safeParse(document);
    if (roster) void tables.rosters.putRecords([roster]);
    else if (document) core.reportError('Decoding a roster', error);
  }

  function reconcileListeners(): void {
    for (const { id, rosterRevision } of tables.conversations.listRecords()) {
      const isStale =
        rosterRevision > (tables.rosters.getRecord(id)?.revision ?? 0) &&
        !tables.conversationStates.getRecord(id)?.removedAt;
      if (!isStale) {
        listeners.get(id)?.();
        listeners.delete(id);
      } else if (!listeners.has(id)) {
        listeners.set(id, core.backend.subscribeToDocument(`conversations/${id}/rosters/current`, storeRoster));
      }
    }
  }

  for (const table of [tables.conversations, tables.conversationStates, tables.rosters]) {
    core.addCleanup(table.subscribe(reconcileListeners));
  }
  core.addCleanup(() => listeners.forEach((unsubscribe) => unsubscribe()));
  reconcileListeners();
}
