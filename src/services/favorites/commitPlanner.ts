// Decides what an edit writes, given the newest known server version. All conflict rules are here.
import type {
  CommitAttempt,
  FavoriteDocument,
  FavoriteEdit,
  FavoriteVersion,
  Note,
  NoteText,
} from '../../domain/favorite/favorite';
import { getNoteLimitError, hasSameContent, isLiveNote, isRestorable } from '../../domain/favorite/favoriteRules';
import { toStoredContent } from '../../domain/favorite/noteReferences';
import { joinAllWords, mergeTexts, mergeTitles } from '../../domain/favorite/threeWayMerge';

/** firestore.rules mirrors this. */
const MAX_WRITE_LOG_LENGTH = 10;
/** A device that loses again within this time extends its conflicted copy. */
const COPY_REUSE_MS = 600_000;

export interface WriteIdentity {
  ownerId: string;
  deviceId: string;
  writeId: string;
}

export interface PlanContext {
  remote: FavoriteDocument | undefined;
  /** The note's unresolved conflicted copies, oldest first. */
  copies: (FavoriteDocument & Note)[];
  deviceId: string;
  /** Called once per document. */
  createIdentity(): WriteIdentity;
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

/** Adds the changes from `base` to `supersededNote` to `copy`, without dropping a word that only one of them has. */
function extendCopy(copy: Note, supersededNote: Note, base: NoteText): Note {
  const content = toStoredContent({
    title: joinAllWords(mergeTitles(base.title, copy.title, supersededNote.title)),
    bodyMarkdown: mergeTexts(base.bodyMarkdown, copy.bodyMarkdown, supersededNote.bodyMarkdown)
      .map(joinAllWords)
      .join('\n'),
    attachments: [copy, supersededNote].flatMap(({ attachments = [] }) => attachments),
  });
  return { ...copy, ...content, updatedAt: Math.max(copy.updatedAt, supersededNote.updatedAt) };
}

/** A new copy takes its id from the losing version, so resolving the same conflict twice cannot create two. */
function planCopy(
  supersededNote: Note,
  { id, deviceId }: { id: string; deviceId: string },
  base: Note | undefined,
  { copies, createIdentity }: PlanContext,
): FavoriteDocument {
  const recentCopy = copies.find(
    ({ conflict, updatedAt }) =>
      conflict?.deviceId === deviceId && Math.abs(supersededNote.updatedAt - updatedAt) < COPY_REUSE_MS,
  );
  const extendedCopy = recentCopy && base && extendCopy(recentCopy, supersededNote, base);
  if (extendedCopy && !getNoteLimitError(extendedCopy))
    return buildDocument(extendedCopy, createIdentity(), recentCopy);
  // If `base` has itself lost a conflict, the other text does not descend from it, but both descend from that conflict's base.
  const earlierConflict = copies.find(({ updatedAt }) => base && updatedAt >= Math.floor(base.updatedAt))?.conflict;
  const ancestor = earlierConflict?.base ?? base;
  const conflict = {
    noteId: supersededNote.id,
    deviceId,
    base: { title: ancestor?.title ?? '', bodyMarkdown: ancestor?.bodyMarkdown ?? '' },
  };
  const { updatedAt } = supersededNote;
  return buildDocument(
    {
      id,
      kind: 'note',
      ...toStoredContent(supersededNote),
      updatedAt,
      isConflictedCopy: true,
      conflict,
      deleted: false,
    },
    createIdentity(),
  );
}

/** Returns `null` if the edit needs no write. */
export function planCommit(
  { version, base, baseWriteId, editId }: FavoriteEdit,
  context: PlanContext,
): CommitAttempt['documents'] | null {
  const { remote, deviceId, createIdentity } = context;
  const replaceRemote = (content = version): FavoriteDocument => buildDocument(content, createIdentity(), remote);
  if (!remote) return version.deleted && !isRestorable(version) ? null : [replaceRemote()];
  if (remote.writeId === baseWriteId || (remote.deleted && !version.deleted)) return [replaceRemote()];
  // The base is stale. A concurrent change overrides a deletion, and two saves of one message are equal.
  if (!isLiveNote(version) || !isLiveNote(remote)) return null;
  const { isPinned } = version.isPinned === base?.isPinned ? remote : version;
  if (hasSameContent(version, remote) || (base && hasSameContent(version, base)))
    return isPinned === remote.isPinned ? null : [replaceRemote({ ...remote, isPinned })];
  if (base && hasSameContent(remote, base)) return [replaceRemote({ ...version, isPinned })];
  if (version.updatedAt <= remote.updatedAt) return [planCopy(version, { id: editId, deviceId }, base, context)];
  const remoteAuthor = { id: remote.writeId, deviceId: remote.writeLog.at(-1)?.split('/')[0] ?? '' };
  return [replaceRemote({ ...version, isPinned }), planCopy(remote, remoteAuthor, base, context)];
}
