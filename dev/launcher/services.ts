// Starts the servers that the dev entry point uses.
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { formatInvitationUrl } from '../../src/domain/invitation/invitationUrls';
import { startInbox } from '../inbox/inboxServer';
import type { ServiceAddresses } from '../ports';
import { DEMO_ACCOUNTS } from '../seed/demoAccounts';
import { startEmulators } from './emulators';
import { addShutdownTask } from './lifecycle';
import { checkPrerequisites } from './prerequisites';
import { configureAdminSdk, DATA_DIRECTORY, DEV_DIRECTORY, readServiceAddresses } from './settings';

/** Scripts and assets, whose names contain a hash of their content. */
const HASHED_FILE_PATTERN = /^\/(_expo\/static|assets)\//;

export async function startServices({ shouldKeepData }: { shouldKeepData: boolean }): Promise<ServiceAddresses> {
  const addresses = readServiceAddresses();
  await checkPrerequisites(addresses);
  const directory = path.join(DATA_DIRECTORY, `${shouldKeepData ? 'dev' : 'temporary'}-${addresses.ports.app}`);
  if (!shouldKeepData) {
    const removeDirectory = (): Promise<void> => rm(directory, { recursive: true, force: true });
    await removeDirectory();
    addShutdownTask(removeDirectory);
  }
  configureAdminSdk(addresses);
  console.log('Starting the Firebase emulators…');
  // Imported after configureAdminSdk, because it loads the Admin SDK.
  const { startMediaServer } = await import('../media/mediaServer');
  await Promise.all([
    startInbox(addresses),
    startMediaServer(addresses, path.join(directory, 'media')),
    startEmulators(addresses, directory, shouldKeepData),
  ]);
  return addresses;
}

export function createExportHandler(directory: string): RequestListener {
  return sirv(directory, {
    single: true,
    dev: true,
    etag: true,
    gzip: true,
    // The caching that docs/deployment.md requires of a host.
    setHeaders(response, pathname) {
      if (HASHED_FILE_PATTERN.test(pathname)) response.setHeader('Cache-Control', 'max-age=31536000, immutable');
    },
  });
}

export async function serveExportedApp({ host, ports }: ServiceAddresses): Promise<void> {
  await once(createServer(createExportHandler(path.join(DEV_DIRECTORY, 'dist'))).listen(ports.app, host), 'listening');
}

export async function seedAndPrintLogins({ ports }: ServiceAddresses): Promise<void> {
  // Imported here because the Admin SDK reads the emulator addresses when it loads.
  const { readDemoInvitationToken, seedDemoData } = await import('../seed/seedDemoData');
  await seedDemoData();
  const hostname = process.env.DEV_HOST ?? 'localhost';
  const token = await readDemoInvitationToken();
  console.log(`
Tern     http://${hostname}:${ports.app}
Inbox    http://${hostname}:${ports.inbox}  (sign-in codes arrive here)
Logins   ${DEMO_ACCOUNTS.map(({ email }) => email).join(', ')}, or any new address
${token ? `Group    ${formatInvitationUrl(`http://${hostname}:${ports.app}/`, token)}\n` : ''}`);
}
