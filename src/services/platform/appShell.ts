// A phone app is installed and updated by its store.
import { createStore } from 'zustand/vanilla';
import type { CreateAppShell } from '../../types/adapters';

export const createAppShell: CreateAppShell = (restartApp) =>
  createStore(() => ({ isInstalled: true, promptInstall: null, activateUpdate: null, reloadCode: restartApp }));
