// The top of the chat list in one row, so that the first screen does not wait for every chat's rows.
import type { Chat } from '../../domain/conversation/conversation';
import { toPreviewMessage } from '../../domain/message/messageRules';
import type { AccountStorage } from '../storage/accountStorage';

const STORAGE_KEY = 'chatListSnapshot';
export const SNAPSHOT_CHAT_COUNT = 20;

export interface ChatListSnapshot {
  /** Pinned first, then by last activity. */
  listedChats: Chat[];
  unreadCount: number;
}

export interface SnapshotStore {
  readSnapshot(): Promise<ChatListSnapshot | null>;
  /** `null` removes the row. */
  writeSnapshot(list: ChatListSnapshot | null): void;
}

/** Keeps only the text and the profiles that the chat's row shows. */
function toSnapshotChat({ lastMessage, profiles, ...chat }: Chat): Chat {
  const userIds = lastMessage ? [lastMessage.senderId, ...(lastMessage.systemEvent?.targetIds ?? [])] : [];
  return {
    ...chat,
    lastMessage: lastMessage && toPreviewMessage(lastMessage),
    profiles: Object.fromEntries(Object.entries(profiles).filter(([userId]) => userIds.includes(userId))),
  };
}

export function createSnapshotStore(storage: AccountStorage): SnapshotStore {
  let storedJson: string | undefined;
  return {
    async readSnapshot() {
      const snapshot = await storage.readValue<ChatListSnapshot>(STORAGE_KEY);
      storedJson = JSON.stringify(snapshot);
      return snapshot;
    },
    writeSnapshot(list) {
      const snapshot = list && {
        listedChats: list.listedChats.slice(0, SNAPSHOT_CHAT_COUNT).map(toSnapshotChat),
        unreadCount: list.unreadCount,
      };
      const json = JSON.stringify(snapshot);
      if (json !== storedJson) void storage.writeValue(STORAGE_KEY, snapshot);
      storedJson = json;
    },
  };
}
