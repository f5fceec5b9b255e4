// The content of an open private note: autosave, versions, and changes that arrive from elsewhere.
import { unionBy } from 'es-toolkit/array/unionBy';
import { debounce } from 'es-toolkit/function/debounce';
import { AppError } from '../../domain/common/errors';
import { hasSameContent, isBlankNote } from '../../domain/favorite/favoriteRules';
import { diffBodies } from '../../domain/favorite/noteDiff';
import { listAttachmentIds } from '../../domain/favorite/noteReferences';
import { applyBodyEdits, type BodyEdit, type NoteSource, type NoteSourceState } from '../../domain/favorite/noteSource';
import { getRecordId } from '../../domain/sync/syncedCollections';
import type { FavoriteService } from './favoriteService';

export const AUTOSAVE_DELAY_MS = 1_000;
/** Bounds what a crash loses while continuous typing postpones the autosave. */
export const LOCAL_SAVE_INTERVAL_MS = 2_000;
/** Keeps the row of an over-limit note below the 2 MB that Android can read back. */
export const MAX_DRAFT_CODE_UNITS = 200_000;
export const VERSION_INTERVAL_MS = 600_000;
/** An edit is preceded by a version if it removes half of the body, within these bounds. */
const LARGE_DELETION_LENGTHS = { min: 8, max: 80 };

export interface NoteDraft extends NoteSource {
  /** Follows the stored note. The returned function saves the draft, and discards the note if it was left blank. */
  openDraft(): () => void;
  flushAutosave(): void;
}

function isLargeDeletion(body: string, edits: BodyEdit[]): boolean {
  const { min, max } = LARGE_DELETION_LENGTHS;
  const removedText = edits.map(({ from, to }) => body.slice(from, to)).join('');
  return (
    removedText.length >= Math.max(min, Math.min(max, body.length / 2)) || listAttachmentIds(removedText).length > 0
  );
}

export function createNoteDraft(favorites: FavoriteService, noteId: string): NoteDraft {
  const { pendingAutosaves } = favorites;
  const listeners = new Set<(externalEdits: BodyEdit[]) => void>();
  const { title = '', bodyMarkdown = '', attachments = [] } = favorites.getNote(noteId) ?? {};
  /** Its attachments include those that the body no longer refers to, since Undo can restore them. */
  let state: NoteSourceState = { title, bodyMarkdown, attachments };
  /** What a note that is left blank can be restored to. */
  let lastVersion = state;
  let nextVersionTime = isBlankNote(state) ? performance.now() + VERSION_INTERVAL_MS : 0;
  const scheduleAutosave = debounce(flushAutosave, AUTOSAVE_DELAY_MS);
  let isAutosavePending = false;
  let localSaveTimer: ReturnType<typeof setInterval> | undefined;
  let hasChanged = false;
  const storeContent = (): void => favorites.storeNote(noteId, state);

  function setState(changes: Partial<NoteSourceState>, externalEdits: BodyEdit[] = []): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener(externalEdits));
  }

  function flushAutosave(): void {
    if (!isAutosavePending) return;
    scheduleAutosave.cancel();
    clearInterval(localSaveTimer);
    isAutosavePending = false;
    pendingAutosaves.delete(noteId);
    storeContent();
  }

  function changeContent(changes: Partial<NoteSourceState>, needsVersion = false): void {
    const content = { ...state, ...changes };
    if (hasSameContent(content, state)) return;
    const length = content.title.length + content.bodyMarkdown.length;
    if (length > MAX_DRAFT_CODE_UNITS) {
      throw new AppError('favorites.errors.pasteTooLong', `length ${length} exceeds ${MAX_DRAFT_CODE_UNITS}`);
    }
    const wasIdle = !isAutosavePending;
    if (needsVersion || performance.now() >= nextVersionTime) {
      favorites.history.saveVersion(noteId, state, wasIdle ? favorites.getNote(noteId)?.updatedAt : undefined);
      if (state.bodyMarkdown.length >= lastVersion.bodyMarkdown.length)
        lastVersion = { ...state, title: state.title || lastVersion.title };
      nextVersionTime = performance.now() + VERSION_INTERVAL_MS;
    }
    hasChanged = true;
    isAutosavePending = true;
    scheduleAutosave();
    setState(changes);
    if (!wasIdle) return;
    pendingAutosaves.set(noteId, flushAutosave);
    localSaveTimer = setInterval(storeContent, LOCAL_SAVE_INTERVAL_MS);
    // Records the base version now, so that a remote edit during typing is a conflict and is not overwritten.
    storeContent();
  }

  function applyStoredNote(): void {
    const note = favorites.getNote(noteId);
    if (isAutosavePending || !note) return;
    const allAttachments = unionBy(state.attachments, note.attachments ?? [], getRecordId);
    if (allAttachments.length > state.attachments.length) setState({ attachments: allAttachments });
    if (hasSameContent(note, state)) return;
    hasChanged = false;
    nextVersionTime = 0;
    setState({ title: note.title, bodyMarkdown: note.bodyMarkdown }, diffBodies(state.bodyMarkdown, note.bodyMarkdown));
  }

  function discardBlankNote(): Promise<void> {
    if (isBlankNote(lastVersion)) return favorites.eraseFavorites([noteId]);
    favorites.storeNote(noteId, lastVersion);
    return favorites.deleteFavorite(noteId);
  }

  return {
    flushAutosave,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openDraft() {
      const unsubscribe = favorites.subscribeToChanges(applyStoredNote);
      applyStoredNote();
      return () => {
        unsubscribe();
        flushAutosave();
        if (hasChanged && isBlankNote(state)) void discardBlankNote();
      };
    },
    editBody: (edits) =>
      changeContent(
        { bodyMarkdown: applyBodyEdits(state.bodyMarkdown, edits) },
        isLargeDeletion(state.bodyMarkdown, edits),
      ),
    setTitle: (newTitle) => changeContent({ title: newTitle }),
    addAttachment: (attachment) => setState({ attachments: unionBy(state.attachments, [attachment], getRecordId) }),
  };
}
