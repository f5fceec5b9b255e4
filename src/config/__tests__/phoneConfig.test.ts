// The native projects that app.config.ts generates, and the lint rule for Hermes.
import { execFileSync, spawnSync } from 'node:child_process';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '../../..');
const PROCESS_OPTIONS = {
  cwd: PROJECT_ROOT,
  encoding: 'utf8',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
};
const requireWithNode = process.getBuiltinModule('node:module').createRequire(__filename);
const getBinaryPath = (name) => path.join(PROJECT_ROOT, 'node_modules/.bin', name);

test('declares only the services in use, and words every permission prompt itself', () => {
  const json = execFileSync(getBinaryPath('expo'), ['config', '--type', 'introspect', '--json'], PROCESS_OPTIONS);
  const { android, ios } = JSON.parse(json)._internal.modResults;
  const { application, 'uses-permission': permissions } = android.manifest.manifest;
  expect(application[0].service.map(({ $ }) => $['android:foregroundServiceType'])).toEqual([
    'microphone|remoteMessaging',
  ]);
  expect(permissions.flatMap(({ $ }) => /FOREGROUND_SERVICE_(\w+)/.exec($['android:name'])?.[1] ?? []).sort()).toEqual([
    'MICROPHONE',
    'REMOTE_MESSAGING',
  ]);
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  const prompts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(prompts.filter(([, text]) => !text.includes('Tern'))).toEqual([]);
});

test('the app delegate of Expo’s template excludes media from backups at launch', async () => {
  const contents = execFileSync(
    'tar',
    ['xzOf', 'node_modules/expo/template.tgz', 'package/ios/HelloWorld/AppDelegate.swift'],
    PROCESS_OPTIONS,
  );
  const { mods } = requireWithNode('../../../plugins/withMediaBackupExclusion')({});
  const { modResults } = await mods.ios.appDelegate({ modRequest: {}, modResults: { contents } });
  expect(modResults.contents).toMatch(/didFinishLaunchingWithOptions[^}]+isExcludedFromBackup = true[^}]+return super/);
});

test('ESLint refuses the APIs that Hermes lacks', () => {
  const refusedLines = [
    '[].toSorted();',
    'Array.fromAsync([]);',
    'new Map().values().map(String);',
    'Iterator.from([]);',
    'WebAssembly.compile(new ArrayBuffer(0));',
    'new Intl.Segmenter();',
    'new AbortController().signal.throwIfAborted();',
  ];
  const input = [...refusedLines, 'Object.values({}).map(String);', '[...new Map().values()].map(String);'].join('\n');
  const args = ['--stdin', '--stdin-filename', 'src/utils/example.ts', '--format', 'json'];
  const [{ messages }] = JSON.parse(spawnSync(getBinaryPath('eslint'), args, { ...PROCESS_OPTIONS, input }).stdout);
  const errors = messages.filter(({ ruleId }) => ruleId.startsWith('no-restricted-'));
  expect(errors.map(({ line }) => refusedLines[line - 1])).toEqual(refusedLines);
});
