// A part of a NoteSource's state as React state.
import { useSyncExternalStore } from 'react';
import type { NoteSource, NoteSourceState } from '../../domain/favorite/noteSource';

/** `selectValue` must return the same value for the same state. */
export function useNoteSource<T>(source: NoteSource, selectValue: (state: NoteSourceState) => T): T {
  return useSyncExternalStore(source.subscribe, () => selectValue(source.getState()));
}
