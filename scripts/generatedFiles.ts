// Builds the desktop app's files that Metro does not: its workers, backend script and fonts.
import { createHash } from 'node:crypto';
import { readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { PROJECT_ROOT } from './processes';
import { buildWebFonts } from './webFonts';

/** public/index.html names it for src/config/generatedFiles.ts. */
const DIRECTORY_NAME = 'generated';

export async function buildGeneratedFiles(
  outputDirectory: string,
  backendPath: string,
  fontOptions?: { includesUnusedIcons: boolean },
): Promise<void> {
  const workerBuild = build({
    entryPoints: {
      'notification-worker': path.join(PROJECT_ROOT, 'src/serviceWorker/notificationWorker.ts'),
      'file-write-worker': path.join(PROJECT_ROOT, 'src/serviceWorker/fileWriteWorker.ts'),
      'heic-worker': path.join(PROJECT_ROOT, 'src/serviceWorker/heicWorker.ts'),
    },
    outdir: outputDirectory,
    // libheif-js requires these only under Node.
    external: ['fs', 'path', 'crypto', 'node:*'],
    bundle: true,
    minify: true,
  });
  const generatedDirectory = path.join(outputDirectory, DIRECTORY_NAME);
  const backendBuild = build({
    entryPoints: { backend: backendPath },
    outdir: generatedDirectory,
    globalName: 'ternBackend',
    resolveExtensions: ['.web.ts', '.ts', '.js'],
    bundle: true,
    minify: true,
  });
  await Promise.all([workerBuild, backendBuild, buildWebFonts(generatedDirectory, fontOptions)]);
}

/** Adds the hash of the files that every start loads to their directory's name, so that a browser can cache them forever. */
export async function fingerprintGeneratedFiles(outputDirectory: string): Promise<void> {
  const sourceDirectory = path.join(outputDirectory, DIRECTORY_NAME);
  const hash = createHash('md5');
  for (const name of (await readdir(sourceDirectory)).sort())
    hash.update(await readFile(path.join(sourceDirectory, name)));
  const directoryUrl = `/assets/${DIRECTORY_NAME}-${hash.digest('hex')}`;
  await rename(sourceDirectory, path.join(outputDirectory, directoryUrl));
  const pagePath = path.join(outputDirectory, 'index.html');
  await writeFile(pagePath, (await readFile(pagePath, 'utf8')).replace(`"/${DIRECTORY_NAME}"`, `"${directoryUrl}"`));
}
