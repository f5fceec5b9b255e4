// The text of an open note: autosave, undo history, and changes that arrive from elsewhere.
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/common/errors';
import type { NoteContent } from '../../domain/favorite/favorite';
import { hasSameContent } from '../../domain/favorite/favoriteRules';
import type { ReadonlyStore } from '../../types/adapters';
import type { FavoriteService } from './favoriteService';

export const AUTOSAVE_DELAY_MS = 1_000;
/** Bounds what a crash loses while continuous typing postpones the autosave. */
export const LOCAL_SAVE_INTERVAL_MS = 2_000;
/** Keeps the row of an over-limit note below the 2 MB that Android can read back. */
export const MAX_DRAFT_CODE_UNITS = 200_000;
const MAX_UNDO_STEP_COUNT = 200;
const EMPTY_CONTENT: NoteContent = { title: '', bodyMarkdown: '' };

export interface NoteDraftState {
  content: NoteContent;
  undoStack: NoteContent[];
  redoStack: NoteContent[];
}

export interface NoteDraft extends ReadonlyStore<NoteDraftState> {
  /** Follows the stored note. The returned function saves the draft, and discards the note if it was left blank. */
  openDraft(): () => void;
  /** Consecutive changes with one `undoGroup` and no save between them are one undo step. */
  changeContent(changes: Partial<NoteContent>, undoGroup?: string): void;
  undoChange(): void;
  redoChange(): void;
  flushAutosave(): void;
}

export function createNoteDraft(favorites: FavoriteService, noteId: string): NoteDraft {
  const { pendingAutosaves } = favorites;
  const createState = (content: NoteContent): NoteDraftState => ({ content, undoStack: [], redoStack: [] });
  const store = createStore(() => createState(favorites.getNote(noteId) ?? EMPTY_CONTENT));
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;
  let localSaveTimer: ReturnType<typeof setInterval> | undefined;
  let currentUndoGroup: string | undefined;
  let hasChanged = false;

  function storeContent(): void {
    currentUndoGroup = undefined;
    favorites.storeNote(noteId, store.getState().content);
  }

  function flushAutosave(): void {
    if (autosaveTimer === undefined) return;
    clearTimeout(autosaveTimer);
    clearInterval(localSaveTimer);
    autosaveTimer = undefined;
    pendingAutosaves.delete(noteId);
    storeContent();
  }

  function applyState(state: NoteDraftState, undoGroup?: string): void {
    const wasIdle = autosaveTimer === undefined;
    hasChanged = true;
    store.setState(state);
    clearTimeout(autosaveTimer);
    autosaveTimer = setTimeout(flushAutosave, AUTOSAVE_DELAY_MS);
    if (wasIdle) {
      pendingAutosaves.set(noteId, flushAutosave);
      localSaveTimer = setInterval(storeContent, LOCAL_SAVE_INTERVAL_MS);
      // Records the base version now, so that a remote edit during typing is a conflict and is not overwritten.
      storeContent();
    }
    currentUndoGroup = undoGroup;
  }

  function applyStoredNote(): void {
    const note = favorites.getNote(noteId);
    if (autosaveTimer !== undefined || !note || hasSameContent(note, store.getState().content)) return;
    hasChanged = false;
    store.setState(createState(note));
  }

  return {
    ...store,
    flushAutosave,
    openDraft() {
      const unsubscribe = favorites.subscribeToChanges(applyStoredNote);
      applyStoredNote();
      return () => {
        unsubscribe();
        const { title, bodyMarkdown } = store.getState().content;
        flushAutosave();
        if (hasChanged && (title + bodyMarkdown).trim() === '') void favorites.deleteFavorite(noteId);
      };
    },
    changeContent(changes, undoGroup) {
      const { content: previousContent, undoStack } = store.getState();
      const content = { ...previousContent, ...changes };
      if (hasSameContent(content, previousContent)) return;
      const length = content.title.length + content.bodyMarkdown.length;
      if (length > MAX_DRAFT_CODE_UNITS) {
        throw new AppError('favorites.errors.pasteTooLong', `length ${length} exceeds ${MAX_DRAFT_CODE_UNITS}`);
      }
      const extendsStep = undoGroup !== undefined && undoGroup === currentUndoGroup;
      const nextUndoStack = extendsStep ? undoStack : [...undoStack, previousContent].slice(-MAX_UNDO_STEP_COUNT);
      applyState({ content, undoStack: nextUndoStack, redoStack: [] }, undoGroup);
    },
    undoChange() {
      const { content, undoStack, redoStack } = store.getState();
      if (undoStack.length === 0) return;
      applyState({ content: undoStack.at(-1)!, undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, content] });
    },
    redoChange() {
      const { content, undoStack, redoStack } = store.getState();
      if (redoStack.length === 0) return;
      applyState({ content: redoStack.at(-1)!, undoStack: [...undoStack, content], redoStack: redoStack.slice(0, -1) });
    },
  };
}
