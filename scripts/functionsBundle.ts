// esbuild options for the Cloud Functions bundle, which includes the code shared with the app.
import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import functionsPackage from '../functions/package.json';
import { PROJECT_ROOT } from './processes';

export function getFunctionsBuildOptions(outputDirectory: string): BuildOptions {
  return {
    entryPoints: [path.join(PROJECT_ROOT, 'functions/src/index.ts')],
    outfile: path.join(outputDirectory, functionsPackage.main),
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(functionsPackage.dependencies),
    logLevel: 'warning',
  };
}
