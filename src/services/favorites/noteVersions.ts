// The earlier versions of notes. They are written through the job queue and read from the server on demand.
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { toTimestampValue } from '../../domain/common/timestampValue';
import type { NoteContent, NoteVersion } from '../../domain/favorite/favorite';
import { RETENTION_MS } from '../../domain/favorite/favoriteLimits';
import { getNoteLimitError, isBlankNote } from '../../domain/favorite/favoriteRules';
import { noteVersionSchema } from '../../domain/favorite/favoriteSchema';
import { toStoredContent } from '../../domain/favorite/noteReferences';
import type { AttachmentListUploader } from '../../types/media';
import type { AccountCore } from '../account/accountCore';

const MAX_LISTED_VERSION_COUNT = 100;

type StoredVersion = NoteVersion & { noteId: string };

export interface NoteVersions {
  /** Ignores blank content and content over a limit. `savedAt` is the time of its last change; the default is now. */
  saveVersion(noteId: string, content: NoteContent, savedAt?: number): void;
  listUnsentVersions(): StoredVersion[];
  /** Newest first. If the server is unreachable, `isComplete` is false and only unsent versions are listed. */
  listVersions(noteId: string): Promise<{ versions: NoteVersion[]; isComplete: boolean }>;
}

export function createNoteVersions(core: AccountCore, uploadAttachments: AttachmentListUploader): NoteVersions {
  const path = `users/${core.userId}/noteVersions`;
  const jobs = core.jobs.registerHandler<StoredVersion>({
    kind: 'saveNoteVersion',
    prepareJob: ({ attachments = [] }, signal) => uploadAttachments(attachments, signal),
    runJobs([{ id, ...version }]) {
      const objectKeys = version.attachments?.map(({ objectKey }) => objectKey);
      const expiresAt = toTimestampValue(core.clock.getServerTime() + RETENTION_MS);
      return core.backend.commitWrites([{ path: `${path}/${id}`, fields: { ...version, objectKeys, expiresAt } }]);
    },
  });
  const listUnsentVersions = (): StoredVersion[] => jobs.listRecords().map(({ payload }) => payload);

  async function fetchVersions(noteId: string): Promise<NoteVersion[] | undefined> {
    if (!core.connection.isOnline()) return undefined;
    const documents = await core.backend.getDocuments({
      path,
      filters: [['noteId', '==', noteId]],
      order: { fields: ['savedAt'], direction: 'desc' },
      limit: MAX_LISTED_VERSION_COUNT,
    });
    return documents.flatMap(({ value }) => noteVersionSchema.safeParse(value).data ?? []);
  }

  return {
    listUnsentVersions,
    saveVersion(noteId, content, savedAt = core.clock.getServerTime()) {
      if (isBlankNote(content) || getNoteLimitError(content)) return;
      const id = core.adapters.generateId();
      const payload = { id, noteId, ...toStoredContent(content), savedAt: Math.round(savedAt) };
      jobs.enqueueJob({ id, orderingKey: `noteVersions/${noteId}`, payload });
    },
    async listVersions(noteId) {
      const unsentVersions = listUnsentVersions().filter((version) => version.noteId === noteId);
      const storedVersions = await fetchVersions(noteId).catch((error: unknown) =>
        core.reportError('Listing note versions', error),
      );
      const versions = uniqBy([...unsentVersions, ...(storedVersions ?? [])], ({ id }) => id);
      return {
        versions: versions.sort((left, right) => right.savedAt - left.savedAt),
        isComplete: storedVersions !== undefined,
      };
    },
  };
}
