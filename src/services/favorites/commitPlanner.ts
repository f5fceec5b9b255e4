// Decides what an edit writes, given the newest known server version. All conflict rules are here.
import type {
  CommitAttempt,
  FavoriteDocument,
  FavoriteEdit,
  FavoriteVersion,
  Note,
} from '../../domain/favorite/favorite';
import { hasSameContent } from '../../domain/favorite/favoriteRules';

/** firestore.rules mirrors this. */
const MAX_WRITE_LOG_LENGTH = 10;

export interface WriteIdentity {
  ownerId: string;
  deviceId: string;
  writeId: string;
}

function buildDocument(version: FavoriteVersion, identity: WriteIdentity, base?: FavoriteDocument): FavoriteDocument {
  const { ownerId, deviceId, writeId } = identity;
  const otherEntries = (base?.writeLog ?? []).filter((entry) => !entry.startsWith(`${deviceId}/`));
  return {
    ...version,
    ownerId,
    writeId,
    baseWriteId: base?.writeId ?? null,
    revision: (base?.revision ?? 0) + 1,
    writeLog: [...otherEntries, `${deviceId}/${writeId}`].slice(-MAX_WRITE_LOG_LENGTH),
  };
}

function toConflictedCopy({ title, bodyMarkdown, updatedAt }: Note, id: string): Note {
  return { id, kind: 'note', title, bodyMarkdown, updatedAt, isConflictedCopy: true, deleted: false };
}

/**
 * Returns `null` if the edit needs no write. A conflicted copy takes its id from the losing version, so resolving
 * the same conflict twice cannot create two. `createIdentity` is called once per document.
 */
export function planCommit(
  { version, baseWriteId, editId }: FavoriteEdit,
  remote: FavoriteDocument | undefined,
  createIdentity: () => WriteIdentity,
): CommitAttempt['documents'] | null {
  const replaceRemote = (): FavoriteDocument => buildDocument(version, createIdentity(), remote);
  if (!remote || remote.deleted) return version.deleted ? null : [replaceRemote()];
  if (remote.writeId === baseWriteId) return [replaceRemote()];
  // The base is stale. A concurrent change overrides a deletion, and two saves of one message are equal.
  if (version.deleted || version.kind !== 'note' || remote.kind !== 'note') return null;
  if (hasSameContent(version, remote)) return null;
  return version.updatedAt > remote.updatedAt
    ? [replaceRemote(), buildDocument(toConflictedCopy(remote, remote.writeId), createIdentity())]
    : [buildDocument(toConflictedCopy(version, editId), createIdentity())];
}
