// A part of a NoteSource's state as React state.
import { useMemo, useSyncExternalStore } from 'react';
import type { NoteSource, NoteSourceState } from '../../domain/favorite/noteSource';
import { memoizeWeakly } from '../../utils/memoization';

/** A `selectValue` that keeps its identity runs once per state. */
export function useNoteSource<T>(source: NoteSource, selectValue: (state: NoteSourceState) => T): T {
  const getValue = useMemo(() => memoizeWeakly(selectValue), [selectValue]);
  return useSyncExternalStore(source.subscribe, () => getValue(source.getState()));
}
