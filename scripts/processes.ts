// Child processes for the build, the launcher and the test runner.
import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Stops the Expo and Firebase tools from contacting hosts outside this machine. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

export type ProcessOptions = Omit<SpawnOptions, 'env'> & { env?: Record<string, string> };

export function startProcess(command: string, args: string[], options: ProcessOptions = {}): ChildProcess {
  const env = { ...process.env, ...OFFLINE_ENVIRONMENT, ...options.env };
  return spawn(command, args, { cwd: PROJECT_ROOT, stdio: 'inherit', ...options, env });
}

export async function runProcess(command: string, args: string[], options?: ProcessOptions): Promise<void> {
  const [exitCode] = await once(startProcess(command, args, options), 'exit');
  if (exitCode !== 0) throw new Error(`${command} ${args.join(' ')} exited with code ${exitCode}`);
}
