// Shared notes as React state.
import { useEffect, useSyncExternalStore } from 'react';
import { useAccountClient } from '../context/AccountContext';
import type { SharedNoteView } from '../domain/sharedNote/sharedNote';
import type { SharedNoteService } from '../services/sharedNotes/sharedNoteService';

export function useSharedNotes<T>(selectValue: (sharedNotes: SharedNoteService) => T): T {
  const { sharedNotes, runInBackground } = useAccountClient();
  useEffect(() => runInBackground('Loading shared notes', sharedNotes.loadNotes()), [sharedNotes, runInBackground]);
  return useSyncExternalStore(sharedNotes.subscribeToChanges, () => selectValue(sharedNotes));
}

export function useSharedNote(noteId: string): SharedNoteView | undefined {
  return useSharedNotes(({ getNote }) => getNote(noteId));
}
