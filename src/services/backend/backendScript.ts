// Loads the desktop app's Backend from its own script. esbuild omits the parts of Firebase that Metro would include.
import { getGeneratedFileUrl } from '../../config/generatedFiles';
import { AppError } from '../../domain/common/errors';
import type { Backend } from '../../types/backend';

/** The exports of the script's entry point. scripts/generatedFiles.ts sets the name. */
declare const ternBackend: { createBackend(settings: object): Backend };

export async function loadBackendScript(settings: object): Promise<Backend> {
  const src = getGeneratedFileUrl('backend.js');
  await new Promise((onload, reject) => {
    const handleError = (): void => reject(new Error(`${src} failed to load`));
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror: handleError }));
  });
  const backend = ternBackend.createBackend(settings);
  return {
    ...backend,
    // The script has its own copy of the AppError class.
    callFunction: (contract, request) =>
      backend.callFunction(contract, request).catch(({ reason, message }: AppError) => {
        throw new AppError(reason, message);
      }),
  };
}
