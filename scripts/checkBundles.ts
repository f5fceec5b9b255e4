// `npm run check:bundles`: builds the four production bundles with source maps, and checks that none has development code.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ROOT, runProcess } from './processes';

const BUNDLE_DIRECTORIES = [
  'dist/_expo/static/js/web',
  'dist-phone/_expo/static/js/ios',
  'dist-phone/_expo/static/js/android',
  'functions/lib',
];
const DEVELOPMENT_SOURCE_PATTERN = /(^|\/)(dev|test|bench|__tests__)\//;

async function listProjectSources(directory: string): Promise<string[]> {
  const mapNames = (await readdir(directory)).filter((name) => name.endsWith('.map'));
  const maps = await Promise.all(mapNames.map((name) => readFile(path.join(directory, name), 'utf8')));
  return maps
    .flatMap((json) => (JSON.parse(json) as { sources: string[] }).sources)
    .map((source) => source.replace(PROJECT_ROOT, ''))
    .filter((source) => !source.includes('node_modules'));
}

async function checkBundles(): Promise<void> {
  await runProcess('npm', ['run', 'build', '--', '--source-maps']);
  await runProcess('npm', ['run', 'build:phone', '--', '--source-maps']);
  for (const directory of BUNDLE_DIRECTORIES) {
    const sources = await listProjectSources(path.join(PROJECT_ROOT, directory));
    if (!sources.some((source) => source.endsWith('src/domain/common/errors.ts')))
      throw new Error(`${directory} has no source map of the app`);
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    if (developmentSources.length > 0) throw new Error(`${directory} contains ${developmentSources.join(', ')}`);
    console.log(`${directory}: ${sources.length} project sources, none from dev/, test/ or bench/`);
  }
}

checkBundles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
