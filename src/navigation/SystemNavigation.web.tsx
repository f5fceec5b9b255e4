// Synchronizes the browser's history with the location, and guards unsaved work when the window is left.
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccountClient, useNavigationStore, useOverlayStore } from '../context/AccountContext';
import { getCurrentStack, getScreenId, ROOT_LOCATION, selectStack } from '../domain/navigation/appLocation';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { listLostWork } from '../stores/navigationStore';
import type { AppLocation } from '../types/routes';
import { formatPath, parsePath } from './linking';

interface HistoryEntry {
  /** An entry of an earlier session can name another account's chats. */
  deviceId: string;
  index: number;
  location: AppLocation;
  /** `getStackKey` of the entry before this one. */
  previousKey?: string;
}

/** Equal for locations that differ only in params or in other tabs. A parent's key is a prefix of its child's. */
function getStackKey(location: AppLocation): string {
  return [location.tab, ...getCurrentStack(location).map(getScreenId), ''].join(' ');
}

function readEntry(deviceId: string): HistoryEntry {
  const entry = history.state as HistoryEntry | null;
  if (entry?.deviceId === deviceId) return entry;
  const { pathname, search, hash } = window.location;
  const linkedLocation = entry?.deviceId ? undefined : parsePath(pathname + search + hash);
  return { deviceId, index: 0, location: linkedLocation ?? ROOT_LOCATION };
}

export function readInitialLocation(deviceId: string): AppLocation {
  return readEntry(deviceId).location;
}

function useBrowserHistory(): void {
  const { deviceId, calls } = useAccountClient();
  const store = useNavigationStore();
  const { confirmDiscard } = useOverlayStore();
  const { openTab } = useAppNavigation();

  useEffect(() => {
    let entry = readEntry(deviceId);
    /** True from the app's own `history.go` until its `popstate`. */
    let isTraversing = false;

    function writeEntry(method: 'pushState' | 'replaceState', changes: Partial<HistoryEntry>): void {
      entry = { ...entry, ...changes };
      history[method](entry, '', formatPath(entry.location));
    }

    function traverseHistory(delta: number): void {
      isTraversing = true;
      history.go(delta);
    }

    function recordLocation(): void {
      const { location, replacesEntry } = store.getState();
      if (isTraversing || isEqual(location, entry.location)) return;
      const [key, entryKey] = [getStackKey(location), getStackKey(entry.location)];
      const isSameOrParent = entryKey.startsWith(key);
      if (isSameOrParent && key !== entryKey && key === entry.previousKey) traverseHistory(-1);
      else if (isSameOrParent || replacesEntry) writeEntry('replaceState', { location });
      else writeEntry('pushState', { location, index: entry.index + 1, previousKey: entryKey });
    }

    function handlePopState(): void {
      const previousIndex = entry.index;
      entry = readEntry(deviceId);
      if (isTraversing) {
        isTraversing = false;
        return recordLocation();
      }
      const delta = entry.index - previousIndex;
      const state = store.getState();
      const { tab } = entry.location;
      // An open screen treats new params as a new request, even if they are equal.
      const stack = getCurrentStack(entry.location).map(
        (route) => state.location.stacks[tab].find((openRoute) => isEqual(openRoute, route)) ?? route,
      );
      const lostWork = listLostWork(state, selectStack(state.location, tab, stack));
      if (delta === 0 || (lostWork.length === 0 && !state.isCallFullScreen)) {
        writeEntry('replaceState', {});
        return openTab(tab, stack);
      }
      // A traversal cannot be cancelled, so it is undone, and repeated after the confirmation.
      traverseHistory(-delta);
      const { call, controls } = calls.store.getState();
      if (!state.isCallFullScreen) confirmDiscard(lostWork, () => history.go(delta));
      else if (call?.phase === 'ended') controls?.dismissCall();
      else if (call?.phase !== 'incoming') controls?.setMinimized(true);
    }

    writeEntry('replaceState', { location: store.getState().location });
    window.addEventListener('popstate', handlePopState);
    const unsubscribe = store.subscribe(recordLocation);
    return () => {
      window.removeEventListener('popstate', handlePopState);
      unsubscribe();
    };
  }, [deviceId, calls, store, confirmDiscard, openTab]);
}

function useExitGuard(): void {
  const { instanceLock } = useAccountClient().adapters;
  const hasUnsavedWork = useStore(useNavigationStore(), ({ unsavedWork }) => unsavedWork.length > 0);
  useEffect(() => {
    if (!hasUnsavedWork) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    instanceLock.reportUnsavedWork(signal);
    return () => abortController.abort();
  }, [hasUnsavedWork, instanceLock]);
}

export function SystemNavigation(): null {
  useBrowserHistory();
  useExitGuard();
  return null;
}
