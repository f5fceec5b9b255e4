// Exports an entry point as the desktop app: the Expo web build and its workers.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';
import { buildGeneratedFiles, fingerprintGeneratedFiles } from './generatedFiles';
import { PROJECT_ROOT, runProcess } from './processes';

/** Writes to `dist` in `projectDirectory`. */
export async function exportWebApp(
  projectDirectory: string,
  backendPath: string,
  extraArguments: string[] = [],
): Promise<void> {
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
  await buildGeneratedFiles(outputDirectory, backendPath);
  await fingerprintGeneratedFiles(outputDirectory);
  const { manifestEntries } = await getManifest({
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    globIgnores: [
      '**/*.{map,ttf}',
      'metadata.json',
      'notification-worker.js',
      // The worker caches these at their first use: the HEIC decoder, and a language's emoji keywords and country names.
      'heic-worker.js',
      '**/{annotations,??}-*.js',
      // A call and an installation need a connection.
      '**/*.wav',
      'icons/*-512.png',
      // The icons of React Navigation's header, which no screen shows.
      '**/@react-navigation/**',
    ],
    // The page has just downloaded these, and their names contain a hash.
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  });
  // A host answers a missing file with index.html and status 200. The hash keeps that answer out of the cache.
  const precacheManifest = manifestEntries.map((entry) => {
    const content = readFileSync(path.join(outputDirectory, entry.url));
    return { ...entry, integrity: `sha256-${createHash('sha256').update(content).digest('base64')}` };
  });
  await build({
    entryPoints: [path.join(PROJECT_ROOT, 'src/serviceWorker/serviceWorker.ts')],
    outfile: path.join(outputDirectory, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { PRECACHE_MANIFEST: JSON.stringify(precacheManifest) },
  });
}
