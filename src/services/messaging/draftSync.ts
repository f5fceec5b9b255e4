// Drafts: a working copy on the device, and a copy in the user's conversation state for their other devices.
import { debounce, type DebouncedFunction } from 'es-toolkit/function/debounce';
import type { Draft, SyncedDraft } from '../../domain/conversation/conversation';
import { MESSAGE_BODY_LIMIT } from '../../domain/message/messageLimits';
import { getChangedRecords } from '../../stores/recordStore';
import type { MessagingContext } from './messagingContext';

/** On iOS, each write of a short row rewrites AsyncStorage's manifest. */
const DRAFT_WRITE_DELAY_MS = 1_000;
/** Longer than most pauses within a message, so that a message that is typed and sent costs no draft write. */
const TYPING_IDLE_TIMEOUT_MS = 10_000;

export interface DraftActions {
  saveDraft(conversationId: string, text: string): void;
  /** Adds `text` after whatever the draft has. */
  appendToDraft(conversationId: string, text: string): void;
  /** Stores, with the draft, the message that the next sent message replies to. */
  setReplyTarget(conversationId: string, messageId: string | undefined): void;
  /** Removes the draft's reply target and returns it. */
  takeReplyTarget(conversationId: string): string | undefined;
  /** Ends the typing in the chat, and queues its draft for the user's other devices. */
  publishDraft(conversationId: string): void;
}

export function createDraftSync({ core, tables }: MessagingContext): { actions: DraftActions; startSync(): void } {
  const { drafts, conversationStates } = tables;
  /** By conversation id, while the user is typing there. */
  const pendingPublications = new Map<string, DebouncedFunction<typeof publishDraft>>();
  const getSyncedDraft = (id: string): SyncedDraft =>
    conversationStates.getRecord(id)?.draft ?? { text: '', replyToMessageId: null, updatedAt: 0 };
  const getNextTime = (id: string): number =>
    Math.max(Math.round(core.clock.getServerTime()), getSyncedDraft(id).updatedAt + 1);

  function storeDraft(draft: Draft): void {
    void (draft.text || draft.replyToMessageId
      ? drafts.putRecords([draft], DRAFT_WRITE_DELAY_MS)
      : drafts.removeRecords([draft.id]));
  }

  function uploadDraft(id: string, updatedAt: number): void {
    const { text = '', replyToMessageId = null } = drafts.getRecord(id) ?? {};
    const synced = getSyncedDraft(id);
    const hasChanged = text !== synced.text || replyToMessageId !== synced.replyToMessageId;
    if (hasChanged && text.length <= MESSAGE_BODY_LIMIT.maxCodeUnits)
      conversationStates.writeFields(id, { draft: { text, replyToMessageId, updatedAt } });
  }

  function publishDraft(id: string): void {
    pendingPublications.get(id)?.cancel();
    if (pendingPublications.delete(id) && !core.signal.aborted) uploadDraft(id, getNextTime(id));
  }

  function updateDraft(id: string, fields: Partial<Draft>): void {
    storeDraft({ id, text: '', ...drafts.getRecord(id), ...fields, updatedAt: getNextTime(id) });
    if (!pendingPublications.has(id)) pendingPublications.set(id, debounce(publishDraft, TYPING_IDLE_TIMEOUT_MS));
    pendingPublications.get(id)!(id);
    // A sent message must not stay on the other devices as a draft.
    if (!drafts.getRecord(id)) publishDraft(id);
  }

  function reconcileDraft({ id }: { id: string }): void {
    const draft = drafts.getRecord(id);
    const synced = getSyncedDraft(id);
    // No other device has a draft of format 1, or one over the limit, so nothing may replace it.
    const isOnlyCopy = draft && (!draft.updatedAt || draft.text.length > MESSAGE_BODY_LIMIT.maxCodeUnits);
    if (pendingPublications.has(id) || isOnlyCopy) return;
    const updatedAt = draft?.updatedAt ?? 0;
    if (updatedAt > synced.updatedAt) uploadDraft(id, updatedAt);
    else if (updatedAt < synced.updatedAt)
      storeDraft({ ...synced, id, replyToMessageId: synced.replyToMessageId ?? undefined });
  }

  return {
    actions: {
      publishDraft,
      saveDraft: (id, text) => updateDraft(id, { text }),
      appendToDraft: (id, text) =>
        updateDraft(id, { text: [drafts.getRecord(id)?.text, text].filter(Boolean).join('\n') }),
      setReplyTarget: (id, replyToMessageId) => updateDraft(id, { replyToMessageId }),
      takeReplyTarget(id) {
        const messageId = drafts.getRecord(id)?.replyToMessageId;
        if (messageId) updateDraft(id, { replyToMessageId: undefined });
        return messageId;
      },
    },
    startSync() {
      const publishDrafts = (): void => [...pendingPublications.keys()].forEach(publishDraft);
      core.addCleanup(publishDrafts);
      core.addCleanup(core.adapters.deviceStatus.subscribe(({ isFocused }) => isFocused || publishDrafts()));
      conversationStates.subscribe((state, previous) => getChangedRecords(state, previous).forEach(reconcileDraft));
      [...drafts.listRecords(), ...conversationStates.listRecords()].forEach(reconcileDraft);
    },
  };
}
