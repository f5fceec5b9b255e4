// Shared notes as React state.
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useAccountClient } from '../context/AccountContext';
import type { SharedNoteView } from '../domain/sharedNote/sharedNote';
import type { SharedNoteService } from '../services/sharedNotes/sharedNoteService';
import { useAppNavigation } from './useAppNavigation';
import { useAsyncAction } from './useAsyncAction';
import { useOverlays } from './useOverlays';

export function useSharedNotes<T>(selectValue: (sharedNotes: SharedNoteService) => T): T {
  const { sharedNotes, runInBackground } = useAccountClient();
  useEffect(() => runInBackground('Loading shared notes', sharedNotes.loadNotes()), [sharedNotes, runInBackground]);
  return useSyncExternalStore(sharedNotes.subscribeToChanges, () => selectValue(sharedNotes));
}

export function useSharedNote(noteId: string): SharedNoteView | undefined {
  return useSharedNotes(({ getNote }) => getNote(noteId));
}

/** Without `conversationId`, those of all chats. */
export function useSharedNoteList(conversationId?: string): SharedNoteView[] {
  const notes = useSharedNotes(({ listNotes }) => listNotes());
  return useMemo(
    () => notes.filter((note) => !conversationId || note.conversationId === conversationId),
    [notes, conversationId],
  );
}

/** Returns a handler that sends an empty note to the chat and opens it. */
export function useSharedNoteCreator(conversationId: string): () => Promise<void> {
  const { sharedNotes } = useAccountClient();
  const { pushDetail } = useAppNavigation();
  const { runWithErrorToast } = useOverlays();
  const { runAction } = useAsyncAction();
  return () =>
    runAction(() =>
      runWithErrorToast(async () =>
        pushDetail('SharedNote', { conversationId, noteId: await sharedNotes.createNote(conversationId) }),
      ),
    );
}
