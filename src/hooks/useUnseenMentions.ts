// The mentions of the user that have not been on screen since the chat opened, even if the read marker has passed them.
import { union } from 'es-toolkit/array/union';
import { useCallback, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { useAccountClient } from '../context/AccountContext';

export interface UnseenMentions {
  /** Oldest first. */
  messageIds: string[];
  /** Must precede the move of the read marker. */
  markSeen(seenIds: string[]): void;
}

export function useUnseenMentions(conversationId: string): UnseenMentions {
  const { messaging } = useAccountClient();
  const [state, setState] = useState({ knownIds: [] as string[], messageIds: [] as string[] });
  const markSeen = useCallback(
    (seenIds: string[]) => {
      const unreadIds = messaging.listUnreadMentionIds(conversationId);
      setState((current) => {
        const newIds = unreadIds.filter((id) => !current.knownIds.includes(id));
        const messageIds = union(current.messageIds, newIds).filter((id) => !seenIds.includes(id));
        const isUnchanged = newIds.length === 0 && shallow(messageIds, current.messageIds);
        return isUnchanged ? current : { knownIds: [...current.knownIds, ...newIds], messageIds };
      });
    },
    [messaging, conversationId],
  );
  return { messageIds: state.messageIds, markSeen };
}
