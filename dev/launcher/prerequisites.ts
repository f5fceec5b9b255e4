// Finds the programs that the launcher needs and checks that its ports are free.
import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import type { ServiceAddresses } from '../ports';

export function findChromium(): string {
  const names = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(`Chromium was not found as ${names.join(', ')}. Install it or set CHROMIUM_PATH.`);
  return executablePath;
}

/** Prefers a system-wide CLI, which may already have the Firestore emulator, to the devDependency. */
export function findFirebaseCli(): string {
  const candidates = which.sync('firebase', { all: true });
  return candidates.find((candidate) => !candidate.includes('node_modules')) ?? candidates[0]!;
}

export async function checkPrerequisites({ host, ports }: ServiceAddresses): Promise<void> {
  if (!which.sync('java', { nothrow: true })) {
    throw new Error('java was not found on PATH. The Firestore emulator needs Java 17 or later.');
  }
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
      throw new Error(
        `Cannot listen on ${host}:${port} (${name}): ${error.code}. Free the port or set PORT_OFFSET, for example to 100.`,
      );
    });
    await once(server.close(), 'close');
  }
}
