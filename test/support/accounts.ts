// Unique accounts for tests, and access to their sign-in codes.
import { addresses } from './emulatorEnvironment';
import { randomBytes, randomUUID } from 'node:crypto';
import { seedAccount, seedContactLink } from '../../dev/seed/records';
import { applyGroupChange } from '../../functions/src/groups/groupDocuments';

export { seedContactLink, seedMessage } from '../../dev/seed/records';
export { database, readDocument } from '../../functions/src/common/database';

export const generateHandle = () => `u${randomBytes(7).toString('hex')}`;
export const generateEmail = () => `${generateHandle()}@example.test`;

export function createAccount(displayName = 'Test User') {
  return seedAccount({ email: generateEmail(), handle: generateHandle(), displayName });
}

/** Two accepted contacts and their direct conversation. */
export async function createContactPair() {
  const [alice, bob] = await Promise.all([createAccount('Alice Moreau'), createAccount('Bob Tanaka')]);
  return { alice, bob, conversationId: await seedContactLink(alice, bob) };
}

/** A group that Alice owns. Bob and Carol are her contacts, but not each other's. */
export async function createGroup(title = 'Hiking') {
  const [{ alice, bob, conversationId: directId }, carol] = await Promise.all([
    createContactPair(),
    createAccount('Carol Singh'),
  ]);
  await seedContactLink(alice, carol);
  const groupId = randomUUID();
  await applyGroupChange(alice.id, groupId, { action: 'create', title, userIds: [bob.id, carol.id] });
  return { alice, bob, carol, groupId, directId };
}

/** A group that its first member owns. The others are that member's contacts, but not each other's. */
export async function createGroupOf(displayNames: string[], title = 'Hiking') {
  const members = await Promise.all(displayNames.map((displayName) => createAccount(displayName)));
  const [owner, ...others] = members;
  for (const member of others) await seedContactLink(owner, member);
  const groupId = randomUUID();
  await applyGroupChange(owner.id, groupId, { action: 'create', title, userIds: others.map(({ id }) => id) });
  return { members, groupId };
}

export async function fetchInbox(email: string) {
  const response = await fetch(
    `http://${addresses.host}:${addresses.ports.inbox}/api/messages?to=${encodeURIComponent(email)}`,
  );
  return response.json();
}

export async function fetchSignInCode(email: string): Promise<string> {
  const [message] = await fetchInbox(email);
  return message.text.match(/\d{6}|\d{4}( \d{4}){4}/)[0];
}
