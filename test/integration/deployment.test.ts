// What `firebase deploy` reads, and the launcher's isolation from other launchers.
import { addresses } from '../support/emulatorEnvironment';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { declaredParams } from 'firebase-functions/params';
import functionsLock from '../../functions/package-lock.json';
import functionsPackage from '../../functions/package.json';
import * as deployedFunctions from '../../functions/src';
import workspaceLock from '../../package-lock.json';

test('every function limits its instances', () => {
  for (const [name, { __endpoint }] of Object.entries(deployedFunctions)) {
    expect([name, __endpoint.maxInstances]).toEqual([name, expect.any(Number)]);
  }
});

test('functions/.env.example lists every parameter and no secret', () => {
  const template = parseEnv(readFileSync(path.join(__dirname, '../../functions/.env.example'), 'utf8'));
  const parameters = declaredParams.filter((parameter) => parameter.toSpec().type !== 'secret');
  expect(Object.keys(template).sort()).toEqual(parameters.map(({ name }) => name).sort());
});

test('functions/package-lock.json has the tested versions; `npm run lock:functions` updates it', () => {
  const { dependencies, devDependencies } = functionsPackage;
  expect(functionsLock.packages['']).toEqual(expect.objectContaining({ dependencies, devDependencies }));
  const listVersions = ({ packages }) =>
    Object.keys(dependencies).map((name) => `${name}@${packages[`node_modules/${name}`].version}`);
  expect(listVersions(functionsLock)).toEqual(listVersions(workspaceLock));
});

test('the launcher’s Firebase CLI has a hub file of its own', () => {
  const directories = readdirSync(tmpdir()).filter((name) => name.startsWith(`tern-${addresses.ports.hub}-`));
  expect(directories.some((name) => existsSync(path.join(tmpdir(), name, 'hub-demo-tern.json')))).toBe(true);
});
