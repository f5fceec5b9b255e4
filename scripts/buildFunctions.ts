// `npm run build:functions`: the functions bundle in functions/lib/. `firebase deploy` runs it first.
import path from 'node:path';
import { buildSync } from 'esbuild';
import { getFunctionsBuildOptions } from './functionsBundle';
import { PROJECT_ROOT } from './processes';

buildSync(getFunctionsBuildOptions(path.join(PROJECT_ROOT, 'functions')));
