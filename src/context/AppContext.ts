// What exists for the whole life of the app: the adapters and the session controller.
import { createContext, use } from 'react';
import type { SessionController } from '../services/auth/sessionController';
import type { Adapters } from '../types/adapters';

export interface AppServices {
  adapters: Adapters;
  session: SessionController;
}

export const AppContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  return use(AppContext)!;
}
