// Starts the Auth, Firestore and Functions emulators from a generated project directory.
import { copyFileSync, watchFile } from 'node:fs';
import { copyFile, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { context } from 'esbuild';
import { getFunctionsBuildOptions } from '../../scripts/functionsBundle';
import { PROJECT_ROOT, startProcess } from '../../scripts/processes';
import { EMULATOR_PROJECT_ID, type ServiceAddresses } from '../ports';
import { addShutdownTask, superviseProcess } from './lifecycle';
import { findFirebaseCli } from './prerequisites';
import { getFunctionsParameters, getFunctionsSecrets } from './settings';

function formatEnvironmentFile(variables: Record<string, string>): string {
  return Object.entries(variables)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join('');
}

async function prepareFunctions(addresses: ServiceAddresses, directory: string): Promise<void> {
  const buildContext = await context(getFunctionsBuildOptions(directory));
  await buildContext.rebuild();
  await buildContext.watch();
  addShutdownTask(() => buildContext.dispose());
  await copyFile(path.join(PROJECT_ROOT, 'functions/package.json'), path.join(directory, 'package.json'));
  await writeFile(path.join(directory, '.env.local'), formatEnvironmentFile(getFunctionsParameters()));
  await writeFile(path.join(directory, '.secret.local'), formatEnvironmentFile(getFunctionsSecrets(addresses)));
}

async function prepareProject({ host, ports }: ServiceAddresses, directory: string): Promise<void> {
  const rulesPath = path.join(PROJECT_ROOT, 'firestore.rules');
  const copyRules = (): void => copyFileSync(rulesPath, path.join(directory, 'firestore.rules'));
  copyRules();
  watchFile(rulesPath, { interval: 500 }, copyRules);

  const emulatorNames = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const;
  const emulators = {
    ...Object.fromEntries(emulatorNames.map((name) => [name, { host, port: ports[name] }])),
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
    ui: { enabled: false },
    singleProjectMode: false,
  };
  const config = { firestore: { rules: 'firestore.rules' }, functions: { source: 'functions' }, emulators };
  await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(config));

  // A recent `motd.fetched` stops the CLI's message-of-the-day request.
  await mkdir(path.join(directory, 'configstore'), { recursive: true });
  await writeFile(
    path.join(directory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}

/** With `shouldKeepData`, the emulators import from and export to `directory`. */
export async function startEmulators(
  addresses: ServiceAddresses,
  directory: string,
  shouldKeepData: boolean,
): Promise<void> {
  await prepareFunctions(addresses, path.join(directory, 'functions'));
  await prepareProject(addresses, directory);
  await mkdir(path.join(directory, 'export'), { recursive: true });

  const args = [
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--project',
    EMULATOR_PROJECT_ID,
    '--non-interactive',
  ];
  if (shouldKeepData) args.push('--import', 'export', '--export-on-exit');
  // The CLI finds its hub, for the export, through a file in the temporary directory that is named after the project.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), `tern-${addresses.ports.hub}-`));
  addShutdownTask(() => rm(temporaryDirectory, { recursive: true, force: true }));
  // Detached, so that Ctrl-C reaches the CLI once, from the launcher: a second interrupt would skip the export.
  const child = startProcess(findFirebaseCli(), args, {
    cwd: directory,
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { FUNCTIONS_DISCOVERY_TIMEOUT: '60', XDG_CONFIG_HOME: directory, TMPDIR: temporaryDirectory },
  });
  superviseProcess(`The Firebase CLI (logs in ${directory})`, child);

  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout!).on('line', (line) => {
      if (process.env.DEBUG || /error|download/i.test(line)) console.log(line);
      if (line.includes('Failed to load function definition')) reject(new Error(line));
      if (line.includes('All emulators ready')) resolve();
    });
  });
}
