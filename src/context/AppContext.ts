// What exists for the whole life of the app.
import type { i18n } from 'i18next';
import { createContext, use } from 'react';
import type { SessionController } from '../services/auth/sessionController';
import type { AppearanceService } from '../services/settings/appearanceService';
import type { Adapters, AppShellState, PendingInvitation, ReadonlyStore } from '../types/adapters';

export interface AppServices {
  adapters: Adapters;
  session: SessionController;
  translator: i18n;
  appearance: AppearanceService;
  appShell: ReadonlyStore<AppShellState>;
  pendingInvitation: PendingInvitation;
}

export const AppContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  return use(AppContext)!;
}
