// Writes a chat's history with times in the past, for the demo data.
import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { commitTransition } from '../../functions/src/calls/callDocuments';
import { database, SERVER_TIME } from '../../functions/src/common/database';
import { refreshPreview } from '../../functions/src/messaging/conversationPreview';
import type { User } from '../../src/domain/account/user';
import { CALL_MESSAGE_ID_PREFIX, createParticipant, toCallRecord } from '../../src/domain/call/call';
import { buildTransition } from '../../src/domain/call/callAdmission';
import type { NoteText } from '../../src/domain/favorite/favorite';
import { addMentions } from '../../src/domain/message/mentions';
import type { Attachment } from '../../src/domain/message/message';
import { parseMarkup } from '../../src/domain/message/messageMarkup';
import { getReactionPath } from '../../src/domain/message/reactions';
import { seedMessage } from './records';
import { seedSharedNote } from './sharedNoteRecords';

const MINUTE_MS = 60_000;
const CHAT_AGE_MINUTES = 5 * 24 * 60;

/** Each entry follows the previous one by a minute. */
export interface ChatWriter {
  conversationId: string;
  /** Sets the time of the next entry. */
  setMinutesAgo(minuteCount: number): void;
  /** `text` may have markup and mentions. Resolves to the message id. */
  addMessage(sender: User, text: string, fields?: object): Promise<string>;
  addAlbum(sender: User, attachments: Attachment[], caption: string): Promise<void>;
  addSharedNote(creator: User, note: NoteText): Promise<void>;
  /** A `durationSec` of 0 is a missed call. */
  addCall(caller: User, callee: User, durationSec: number): Promise<void>;
  addReactions(messageId: string, emoji: string, users: User[]): Promise<void>;
  /** Marks everything so far as read. The default is for every member. */
  markEntriesRead(readers?: User[]): Promise<void>;
}

/** Also moves the chat's memberships and existing system messages into the past. */
export async function createChatWriter(conversationId: string, members: User[]): Promise<ChatWriter> {
  const conversation = database.doc(`conversations/${conversationId}`);
  const messages = conversation.collection('messages');
  let timeMs = Date.now() - CHAT_AGE_MINUTES * MINUTE_MS;
  let lastMessageId: string | null = null;

  async function backdateMessage(messageId: string): Promise<string> {
    timeMs += MINUTE_MS;
    const time = Timestamp.fromMillis(timeMs);
    const { writeTime } = await messages.doc(messageId).update({ createdAt: time, serverAt: time });
    await refreshPreview(conversationId, writeTime);
    return (lastMessageId = messageId);
  }

  const addMessage: ChatWriter['addMessage'] = async (sender, text, fields) => {
    const { body, entities } = addMentions(parseMarkup(text), members);
    return backdateMessage(await seedMessage(conversationId, sender, body, { entities, ...fields }));
  };

  for (const { id } of members)
    await conversation
      .collection('members')
      .doc(id)
      .update({ joinedAt: Timestamp.fromMillis(timeMs) });
  for (const { id } of (await messages.orderBy('serverAt').get()).docs) await backdateMessage(id);

  return {
    conversationId,
    addMessage,
    setMinutesAgo(minuteCount) {
      timeMs = Date.now() - (minuteCount + 1) * MINUTE_MS;
    },
    async addAlbum(sender, attachments, caption) {
      const album = { kind: 'image', albumId: randomUUID(), albumSize: attachments.length };
      for (const [index, attachment] of attachments.entries())
        await addMessage(sender, index === 0 ? caption : '', { ...album, attachment });
    },
    async addSharedNote(creator, note) {
      await backdateMessage(await seedSharedNote(conversationId, creator, note));
    },
    async addCall(caller, callee, durationSec) {
      const isAnswered = durationSec > 0;
      const startedAt = timeMs - 1_000 * durationSec;
      const call = toCallRecord({
        id: randomUUID(),
        conversationId,
        kind: 'direct',
        callerId: caller.id,
        calleeId: callee.id,
        participants: {
          [caller.id]: createParticipant('left', timeMs),
          [callee.id]: createParticipant(isAnswered ? 'left' : 'missed', timeMs),
        },
        state: isAnswered ? 'ended' : 'missed',
        declineReason: null,
        startedAt,
        connectedAt: isAnswered ? startedAt : null,
        endedAt: timeMs,
        durationSec,
        revision: 1,
      });
      await commitTransition(async () => buildTransition([], [call]));
      await backdateMessage(CALL_MESSAGE_ID_PREFIX + call.id);
    },
    async addReactions(messageId, emoji, users) {
      for (const { id: userId } of users)
        await database
          .doc(getReactionPath(conversationId, messageId, userId))
          .set({ userId, emoji, serverUpdatedAt: SERVER_TIME });
    },
    async markEntriesRead(readers = members) {
      const lastReadSequence: number = (await messages.doc(lastMessageId!).get()).get('clientSequence');
      const marker = { lastReadMessageId: lastMessageId, lastReadAt: Timestamp.fromMillis(timeMs), lastReadSequence };
      for (const { id } of readers) await conversation.collection('members').doc(id).update(marker);
    },
  };
}
