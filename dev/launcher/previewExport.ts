// The optimized export of the dev entry point.
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ROOT } from '../../scripts/processes';
import { exportWebApp } from '../../scripts/webExport';
import { DEV_DIRECTORY } from './settings';

export const EMULATOR_BACKEND_PATH = path.join(DEV_DIRECTORY, 'emulatorBackend.ts');

/** Expo reads `public` from the directory of the entry point. */
export function copyPublicFiles(): Promise<void> {
  return cp(path.join(PROJECT_ROOT, 'public'), path.join(DEV_DIRECTORY, 'public'), { recursive: true });
}

export async function exportPreview(): Promise<void> {
  await copyPublicFiles();
  await exportWebApp(DEV_DIRECTORY, EMULATOR_BACKEND_PATH);
}
