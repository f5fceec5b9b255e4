// Creates accounts, contacts and messages in the emulator, for the demo data, the tests and the benchmark.
import { randomUUID } from 'node:crypto';
import { createDeviceSession, revokeDeviceSession } from '../../functions/src/auth/deviceSessions';
import { database, SERVER_TIME } from '../../functions/src/common/database';
import { applyContactAction } from '../../functions/src/contacts/contactLinks';
import { writeProfile } from '../../functions/src/profiles/profiles';
import { getContactLinkId } from '../../src/domain/account/contactLinks';
import type { User } from '../../src/domain/account/user';
import { getMessagesPath } from '../../src/domain/message/messageRules';

export interface SeededAccount extends User {
  email: string;
}

export async function seedAccount({
  email,
  ...profile
}: Pick<SeededAccount, 'email' | 'handle' | 'displayName'>): Promise<SeededAccount> {
  const { session } = await createDeviceSession(email, { name: 'Seed', platform: 'desktop' });
  await revokeDeviceSession(session.userId, session.deviceId);
  return { ...(await writeProfile(session.userId, profile)), email };
}

/** Resolves to the id of the pair's direct conversation. */
export async function seedContactLink(requester: User, addressee: User): Promise<string> {
  await applyContactAction(requester.id, addressee.id, 'request');
  await applyContactAction(addressee.id, requester.id, 'accept');
  return getContactLinkId(requester.id, addressee.id);
}

/** Resolves to the message id. `fields` overrides the defaults of a text message sent now. */
export async function seedMessage(
  conversationId: string,
  sender: User,
  body: string,
  fields: object = {},
): Promise<string> {
  const messageId = randomUUID();
  await database.doc(`${getMessagesPath(conversationId)}/${messageId}`).create({
    conversationId,
    senderId: sender.id,
    kind: 'text',
    body,
    state: 'sent',
    clientSequence: Math.round(performance.now() * 1_000),
    createdAt: SERVER_TIME,
    serverAt: SERVER_TIME,
    serverUpdatedAt: SERVER_TIME,
    ...fields,
  });
  return messageId;
}
