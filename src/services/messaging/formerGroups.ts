// Keeps a conversation record for each group that the user has left, whose document they can no longer read.
import type { Conversation, ConversationState } from '../../domain/conversation/conversation';
import { restoreMembershipPeriodsContract } from '../../domain/conversation/historyCallables';
import type { MessagingContext } from './messagingContext';

/** Has no preview: nothing would update it after a recall. */
function toFormerConversation(state: ConversationState, removedAt: number, previous?: Conversation): Conversation {
  return {
    ownerId: null,
    memberIds: [],
    revision: 0,
    rosterRevision: 0,
    createdAt: removedAt,
    ...previous,
    id: state.id,
    kind: 'group',
    title: state.title ?? previous?.title ?? null,
    lastMessage: null,
    lastMessageAt: removedAt,
    serverUpdatedAt: removedAt,
  };
}

/** Returns the function that starts it, once the tables are loaded. */
export function createFormerGroupTracker({ core, tables }: MessagingContext): () => void {
  const { conversations, conversationStates } = tables;
  const requestedIds = new Set<string>();
  const restorations = core.jobs.registerHandler<{ conversationId: string }>({
    kind: 'restoreMembershipPeriods',
    runJobs: ([request]) => core.callFunction(restoreMembershipPeriodsContract, request),
  });

  function reconcileGroups(): void {
    const formerConversations: Conversation[] = [];
    for (const state of conversationStates.listRecords()) {
      const { id, removedAt, hasAllPeriods, title } = state;
      if (removedAt !== undefined && !hasAllPeriods && !requestedIds.has(id)) {
        requestedIds.add(id);
        restorations.enqueueJob({ id, orderingKey: `periods/${id}`, payload: { conversationId: id } });
      }
      if (!removedAt) continue;
      const conversation = conversations.getRecord(id);
      // A newer document means that the user has rejoined, and that the state is about to change.
      const isOutdated = conversation ? conversation.serverUpdatedAt < removedAt : title !== undefined;
      if (isOutdated) formerConversations.push(toFormerConversation(state, removedAt, conversation));
    }
    void conversations.putRecords(formerConversations);
  }

  return () => {
    conversations.subscribe(reconcileGroups);
    conversationStates.subscribe(reconcileGroups);
    reconcileGroups();
  };
}
