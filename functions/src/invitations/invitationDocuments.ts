// The one invitation of a user or a group. No client can read or write it.
import { createHash, randomBytes } from 'node:crypto';
import { without } from 'es-toolkit/array';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { decodeDocument } from '../../../src/utils/timestamps';
import { database, readDocument, SERVER_TIME } from '../common/database';

const INVITATIONS_PATH = 'invitations';
const TOKEN_BYTE_COUNT = 16;

export interface InvitationTarget {
  kind: 'user' | 'group';
  targetId: string;
}

export interface Invitation extends InvitationTarget {
  token: string;
  /** Lookups use the hash, because audit logs can record a query. */
  tokenHash: string;
  requiresApproval: boolean;
  /** Oldest first. */
  requesterIds: string[];
}

const computeTokenHash = (token: string): string => createHash('sha256').update(token).digest('hex');

export function getInvitationReference({ kind, targetId }: InvitationTarget): DocumentReference {
  return database.doc(`${INVITATIONS_PATH}/${kind}_${targetId}`);
}

/** The token is hexadecimal, so no messenger reads a part of it as formatting or punctuation. */
export function buildInvitation(target: InvitationTarget, requiresApproval = false): Invitation {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  return { ...target, token, tokenHash: computeTokenHash(token), requiresApproval, requesterIds: [] };
}

export async function findInvitation(token: string): Promise<Invitation | null> {
  const query = database.collection(INVITATIONS_PATH).where('tokenHash', '==', computeTokenHash(token));
  const [snapshot] = (await query.limit(1).get()).docs;
  return snapshot ? decodeDocument<Invitation>(snapshot) : null;
}

/** Also keeps the group's `joinRequestCount` current. A `null` `invitation` deletes `storedInvitation`. */
export function writeInvitation(
  transaction: Transaction,
  storedInvitation: Invitation | null,
  invitation: (Invitation & { id?: string }) | null,
): void {
  const target = invitation ?? storedInvitation;
  if (!target || invitation === storedInvitation) return;
  if (invitation) transaction.set(getInvitationReference(target), { ...invitation, id: undefined });
  else transaction.delete(getInvitationReference(target));
  const joinRequestCount = invitation?.requesterIds.length ?? 0;
  const storedCount = storedInvitation?.requesterIds.length ?? 0;
  if (joinRequestCount === storedCount) return;
  transaction.update(database.doc(`conversations/${target.targetId}`), {
    joinRequestCount,
    ...(joinRequestCount > storedCount && { joinRequestedAt: SERVER_TIME }),
    serverUpdatedAt: SERVER_TIME,
  });
}

/** Returns `invitation` itself if none of `userIds` has a request. */
export function removeRequesters(invitation: Invitation, userIds: string[]): Invitation {
  const requesterIds = without(invitation.requesterIds, ...userIds);
  return requesterIds.length === invitation.requesterIds.length ? invitation : { ...invitation, requesterIds };
}

export function withdrawJoinRequest({ path }: DocumentReference, userId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const invitation = await readDocument<Invitation>(path, transaction);
    writeInvitation(transaction, invitation, invitation && removeRequesters(invitation, [userId]));
  });
}

/** Deletes a user's personal link and withdraws their join requests. */
export async function purgeInvitations(userId: string): Promise<void> {
  await getInvitationReference({ kind: 'user', targetId: userId }).delete();
  const { docs } = await database.collection(INVITATIONS_PATH).where('requesterIds', 'array-contains', userId).get();
  for (const { ref } of docs) await withdrawJoinRequest(ref, userId);
}
