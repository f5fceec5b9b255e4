// On desktop, a conversation can be mounted while it is closed, so that opening it only changes its visibility.
import { createContext, use, useEffect } from 'react';

/** Set while the screen is closed. The value unmounts the screen. */
export const ScreenEvictionContext = createContext<(() => void) | null>(null);

/** The value mounts a conversation that the user is likely to open. */
export const PrerenderContext = createContext<(conversationId: string) => void>(() => undefined);

export function useIsScreenClosed(): boolean {
  return use(ScreenEvictionContext) !== null;
}

/** After each render of a closed screen, unmounts it if `isStale` reports that a new mount would look different. */
export function useEvictionCheck(isStale: () => boolean): void {
  const evictScreen = use(ScreenEvictionContext);
  useEffect(() => {
    if (evictScreen && isStale()) evictScreen();
  });
}
