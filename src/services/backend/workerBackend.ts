// The desktop app's Backend. The Firebase SDK runs in a worker, so it loads and parses beside the interface.
import { getGeneratedFileUrl } from '../../config/generatedFiles';
import type { Backend } from '../../types/backend';
import { createRemoteBackend } from './remoteBackend';

export async function startWorkerBackend(settings: object): Promise<Backend> {
  const url = getGeneratedFileUrl('backend-worker.js');
  const worker = new Worker(url);
  const backend = await new Promise<Backend>((resolve, reject) => {
    worker.onerror = (event) => {
      event.preventDefault();
      worker.terminate();
      reject(new Error(`${url} failed to load`));
    };
    createRemoteBackend(worker, settings).then(resolve, reject);
  });
  worker.onerror = null;
  return { ...backend, signOut: () => backend.signOut().then(() => worker.terminate()) };
}
