// A rules test environment with its own project, so that test files do not share data or run triggers.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { addresses } from './emulatorEnvironment';

setLogLevel('silent');

export const USER_IDS = { owner: randomUUID(), member: randomUUID(), nonMember: randomUUID() };

/** Two direct conversations of `owner` and `member`, named after the state that tests give their link. */
export const DIRECT_IDS = {
  accepted: `${USER_IDS.owner}_${USER_IDS.member}`,
  blocked: `${USER_IDS.member}_${USER_IDS.owner}`,
};

/** `revoked` is a device of `owner` that has no device session. */
export const ROLES = ['owner', 'member', 'nonMember', 'signedOut', 'revoked'] as const;
export type Role = (typeof ROLES)[number];

export const getDeviceId = (role: string) => `${role}-device`;

/** Registers the Jest hooks. Call it once at the top of a test file. */
export function setUpRulesEnvironment() {
  let environment: RulesTestEnvironment;
  const databases = new Map();

  function getDatabase(role: Role) {
    if (!databases.has(role)) {
      const context =
        role === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(USER_IDS[role === 'revoked' ? 'owner' : role], {
              deviceId: getDeviceId(role),
            });
      databases.set(role, context.firestore());
    }
    return databases.get(role);
  }

  function seedDocuments(documents: Record<string, object>) {
    return environment.withSecurityRulesDisabled(async (context) => {
      const database = context.firestore();
      await Promise.all(Object.entries(documents).map(([path, fields]) => setDoc(doc(database, path), fields)));
    });
  }

  async function isAllowed(role: Role, operation) {
    try {
      await operation(getDatabase(role), role);
      return true;
    } catch (error) {
      if (error.code === 'permission-denied') return false;
      throw error;
    }
  }

  /** Runs `operation(database, role)` as every role, the owner last, and resolves to the roles that were allowed. */
  async function getAllowedRoles(operation) {
    const allowedRoles: Role[] = [];
    for (const role of [...ROLES].reverse()) {
      if (await isAllowed(role, operation)) allowedRoles.unshift(role);
    }
    return allowedRoles;
  }

  /** Writes as `owner` through the REST API, for values that the SDK cannot encode. Resolves to the HTTP status. */
  async function commitRawFields(path: string, fields: object, serverTimeFields: string[]) {
    const root = `projects/${environment.projectId}/databases/(default)/documents`;
    const tokenParts = [
      { alg: 'none' },
      { sub: USER_IDS.owner, user_id: USER_IDS.owner, deviceId: getDeviceId('owner') },
    ];
    const token = `${tokenParts.map((part) => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.')}.`;
    const updateTransforms = serverTimeFields.map((fieldPath) => ({ fieldPath, setToServerValue: 'REQUEST_TIME' }));
    const response = await fetch(`http://${addresses.host}:${addresses.ports.firestore}/v1/${root}:commit`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ writes: [{ update: { name: `${root}/${path}`, fields }, updateTransforms }] }),
    });
    return response.status;
  }

  beforeAll(async () => {
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {
        host: addresses.host,
        port: addresses.ports.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    const sessions = Object.entries(USER_IDS).map(([role, userId]) => [
      `deviceSessions/${getDeviceId(role)}`,
      { userId },
    ]);
    await seedDocuments(Object.fromEntries(sessions));
  });
  afterAll(() => environment.cleanup());

  return { seedDocuments, isAllowed, getAllowedRoles, commitRawFields };
}
