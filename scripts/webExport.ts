// Exports an entry point as the desktop app: the Expo web build and its service workers.
import path from 'node:path';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';
import { PROJECT_ROOT, runProcess } from './processes';

export async function buildNotificationWorker(outputDirectory: string): Promise<void> {
  await build({
    entryPoints: [path.join(PROJECT_ROOT, 'src/serviceWorker/notificationWorker.ts')],
    outfile: path.join(outputDirectory, 'notification-worker.js'),
    bundle: true,
    minify: true,
  });
}

/** Writes to `dist` in `projectDirectory`. */
export async function exportWebApp(projectDirectory: string, extraArguments: string[] = []): Promise<void> {
  const outputDirectory = path.join(projectDirectory, 'dist');
  await runProcess('expo', [
    'export',
    ...extraArguments,
    '--platform',
    'web',
    '--output-dir',
    'dist',
    projectDirectory,
  ]);
  const { manifestEntries } = await getManifest({
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.map', 'metadata.json'],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  });
  await build({
    entryPoints: [path.join(PROJECT_ROOT, 'src/serviceWorker/serviceWorker.ts')],
    outfile: path.join(outputDirectory, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { PRECACHE_MANIFEST: JSON.stringify(manifestEntries) },
  });
  await buildNotificationWorker(outputDirectory);
}
