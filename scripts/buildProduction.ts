// `npm run build`: the desktop app in dist/ and the functions bundle in functions/lib/.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { readFirebaseOptions, readOperatorSettings } from '../src/config/environment';
import { getFunctionsBuildOptions } from './functionsBundle';
import { PROJECT_ROOT } from './processes';
import { exportWebApp } from './webExport';

const BACKEND_PATH = path.join(PROJECT_ROOT, 'src/services/backend/productionBackend.ts');

async function buildProduction(): Promise<void> {
  const environmentFile = path.join(PROJECT_ROOT, '.env');
  if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);
  console.log(`Building for Firebase project ${readFirebaseOptions().projectId}`);
  if (Object.values(readOperatorSettings()).includes(undefined))
    console.warn('The terms, privacy policy or support address is not set; app stores require them. See .env.example');
  await build(getFunctionsBuildOptions(path.join(PROJECT_ROOT, 'functions')));
  // Metro's cache would keep the variables that an earlier build inlined.
  await exportWebApp(PROJECT_ROOT, BACKEND_PATH, ['--clear', ...process.argv.slice(2)]);
}

buildProduction().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
