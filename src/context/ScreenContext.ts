// The screen that a component belongs to.
import { createContext, use } from 'react';

/** `undefined` beside the navigator. */
export const ScreenIdContext = createContext<string | undefined>(undefined);

export function useScreenId(): string | undefined {
  return use(ScreenIdContext);
}
