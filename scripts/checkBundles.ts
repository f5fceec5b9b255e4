// `npm run check:bundles`: builds the production bundles with source maps, and checks what each contains.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ROOT, runProcess } from './processes';

const WEB_DIRECTORY = 'dist/_expo/static/js/web';
const SHARED_SOURCE = 'src/domain/common/errors.ts';
/** By directory, a source that its bundles must have. */
const EXPECTED_SOURCES = {
  [WEB_DIRECTORY]: SHARED_SOURCE,
  'dist-phone/_expo/static/js/ios': SHARED_SOURCE,
  'dist-phone/_expo/static/js/android': SHARED_SOURCE,
  'dist-phone/www.bundle': 'src/components/noteEditor/page/NoteBodyPage.tsx',
  'functions/lib': SHARED_SOURCE,
};
/** Metro moves a module that two lazy chunks share into `__common`, which loads before the sign-in form. */
const EXCLUDED_PACKAGES = [
  { chunkPattern: /./, packagePattern: /node_modules\/@firebase\// },
  { chunkPattern: /^(index|__common)-/, packagePattern: /node_modules\/@react-navigation\// },
  {
    chunkPattern: /^(index|__common|SignedInApp|accountClient)-/,
    packagePattern: /node_modules\/(@codemirror|markdown-it|turndown|fflate|yjs)\//,
  },
];
const DEVELOPMENT_SOURCE_PATTERN = /(^|\/)(dev|test|bench|__tests__)\//;

async function listSources(directory: string, namePattern = /./): Promise<string[]> {
  const mapNames = (await readdir(path.join(PROJECT_ROOT, directory))).filter(
    (name) => name.endsWith('.map') && namePattern.test(name),
  );
  const maps = await Promise.all(mapNames.map((name) => readFile(path.join(PROJECT_ROOT, directory, name), 'utf8')));
  return maps
    .flatMap((json) => (JSON.parse(json) as { sources: string[] }).sources)
    .map((source) => source.replace(PROJECT_ROOT, ''));
}

async function checkBundles(): Promise<void> {
  await runProcess('npm', ['run', 'build', '--', '--source-maps']);
  await runProcess('npm', ['run', 'build:phone', '--', '--source-maps']);
  for (const [directory, expectedSource] of Object.entries(EXPECTED_SOURCES)) {
    const sources = (await listSources(directory)).filter((source) => !source.includes('node_modules'));
    if (!sources.some((source) => source.endsWith(expectedSource)))
      throw new Error(`${directory} has no source map of the app`);
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    if (developmentSources.length > 0) throw new Error(`${directory} contains ${developmentSources.join(', ')}`);
    console.log(`${directory}: ${sources.length} project sources, none from dev/, test/ or bench/`);
  }
  for (const { chunkPattern, packagePattern } of EXCLUDED_PACKAGES) {
    const eagerSource = (await listSources(WEB_DIRECTORY, chunkPattern)).find((source) => packagePattern.test(source));
    if (eagerSource) throw new Error(`${eagerSource} is in a chunk of ${WEB_DIRECTORY} that matches ${chunkPattern}`);
  }
}

checkBundles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
