// Restores one device and its server, as release 1.0.0 stored them, from test/fixtures/format1.
//
// rows.json       The device's rows, parsed.
// media.json      Its files and the media store's objects, in base64.
// documents.json  Every Firestore document. `$timestamp` is in milliseconds, with three decimals.
// expected.json   What release 1.0.0 showed offline, and under `afterSync`, what it reached online once the message
//                 that had timed out was retried and all older pages were loaded. It did not show
//                 `earlierPeriodMessageIds`, which date from the user's membership. `invisibleMessageIds` are hidden,
//                 cleared, or from outside that membership.
import { database } from './accounts';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getAuth } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';
import { getEmailIndexPath } from '../../functions/src/auth/deviceSessions';
import { adminApp } from '../../functions/src/common/database';
import { createSessionController } from '../../src/services/auth/sessionController';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { memoryObjects } from '../fakes/fakeMediaAdapters';
import { createNodeBackend } from './testDevice';
import { waitUntil } from './waitUntil';
import { createClientViews } from './clientViews';

/** `{padding}` abbreviates this text, which makes one chat span several stored pages. */
const PADDING = ' padding'.repeat(300);
/** Longer than the sync overlap and the recall window. */
const FIXTURE_AGE_MS = 3_600_000;

const readFixtureText = (name: string) =>
  readFileSync(path.join(__dirname, `../fixtures/format1/${name}.json`), 'utf8');
const decodeBlob = (base64: string) => new Blob([Buffer.from(base64, 'base64')]);

function reviveTimestamp(_: string, value) {
  if (typeof value?.$timestamp !== 'string') return value;
  const microseconds = Number(value.$timestamp.replace('.', ''));
  return new Timestamp(Math.floor(microseconds / 1e6), (microseconds % 1e6) * 1_000);
}

/** Replaces the end of each id and handle, which keeps their sort order, and shifts all times by whole milliseconds. */
function createFixtureReader() {
  const suffix = randomBytes(4).toString('hex');
  const offsetMs = Date.now() - FIXTURE_AGE_MS - JSON.parse(readFixtureText('expected')).recordedAt;
  return (name: string, reviver?) =>
    JSON.parse(
      readFixtureText(name)
        .replace(/\b17\d{11}\b/g, (timeMs) => String(Number(timeMs) + offsetMs))
        .replace(/(?<=[\da-f]{8}(-[\da-f]{4}){4})[\da-f]{8}|(?<=[a-z]_)0{8}\b/g, suffix)
        .replaceAll('{padding}', PADDING),
      reviver,
    );
}

async function restoreDocuments(documents, accounts) {
  const batch = database.batch();
  for (const [documentPath, fields] of Object.entries(documents)) {
    const account = documentPath.startsWith('emailIndex/') && accounts.find(({ id }) => id === fields.userId);
    batch.set(database.doc(account ? getEmailIndexPath(account.email) : documentPath), fields);
  }
  await Promise.all([batch.commit(), ...accounts.map(({ id }) => getAuth(adminApp).createUser({ uid: id }))]);
}

/** The device belongs to `expected.accounts.alice`. Restored messages run their triggers again. */
export async function loadFormat1Fixture() {
  const readFixture = createFixtureReader();
  const [expected, rows, { files, objects }] = ['expected', 'rows', 'media'].map((name) => readFixture(name));
  const { userId, deviceId } = rows['tern/v1/session'];
  const adapters = createFakeAdapters();
  await restoreDocuments(readFixture('documents', reviveTimestamp), Object.values(expected.accounts));
  await adapters.keyValueStore.writeEntries(Object.entries(rows).map(([key, value]) => [key, JSON.stringify(value)]));
  for (const [filePath, base64] of Object.entries(files)) adapters.fileStore.files.set(filePath, decodeBlob(base64));
  for (const [objectKey, base64] of Object.entries(objects)) memoryObjects.set(objectKey, decodeBlob(base64));

  /** Starts the app on `adapters`, as often as needed. Resolves also if the session fails to restore. */
  async function startApp({ isOnline = true, keyValueStore = adapters.keyValueStore } = {}) {
    const backend = createNodeBackend();
    await backend.signIn(await getAuth(adminApp).createCustomToken(userId, { deviceId }));
    adapters.deviceStatus.setState({ isOnline });
    const session = createSessionController({ ...adapters, keyValueStore, backend });
    await waitUntil(() => expect(session.store.getState().status).not.toBe('loading'));
    await session.connectClient();
    const device = {
      adapters,
      session,
      get client() {
        return session.store.getState().client!;
      },
      setOnline: (isOnline: boolean) => adapters.deviceStatus.setState({ isOnline }),
      async stopApp() {
        await device.client?.disposeClient();
        await backend.signOut();
      },
      ...createClientViews(() => device.client),
    };
    return device;
  }

  return { expected, rows, adapters, startApp };
}
