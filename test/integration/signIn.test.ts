import {
  createAccount,
  createContactPair,
  database,
  fetchInbox,
  fetchSignInCode,
  generateEmail,
  generateHandle,
  readDocument,
  seedMessage,
} from '../support/accounts';
import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';
import { EMULATOR_PROJECT_ID } from '../../dev/ports';
import { verifyCode as verifyCodeFunction } from '../../functions/src/auth/authFunctions';
import { exchangeCode } from '../../functions/src/auth/codeSignIn';
import { createDeviceSession, revokeDeviceSession } from '../../functions/src/auth/deviceSessions';
import {
  checkSignInCode,
  computeKeyedHash,
  getSignInCodePath,
  issueSignInCode,
} from '../../functions/src/auth/signInCodes';
import { adminApp } from '../../functions/src/common/database';
import { DAY_MS } from '../../functions/src/common/rateLimit';
import { writeProfile } from '../../functions/src/profiles/profiles';
import {
  findUserContract,
  requestSignInCodeContract,
  revokeDeviceContract,
  verifyCodeContract,
} from '../../src/domain/account/accountCallables';
import { addresses } from '../support/emulatorEnvironment';
import { createNodeBackend, startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

const backend = createNodeBackend();
const DEVICE = { name: 'Test device', platform: 'desktop' };
afterEach(stopAllDevices);
afterEach(() => backend.signOut());

const requestCode = (email) => backend.callFunction(requestSignInCodeContract, { email, language: 'en' });
const verifyCode = (email, code) => backend.callFunction(verifyCodeContract, { email, code, device: DEVICE });

const toScope = (email) => ({ email, purpose: 'signIn' });
const checkCode = (email, code) => checkSignInCode(toScope(email), code);

/** Resolves to `undefined` if no code was delivered. */
async function issueCode(email) {
  let issuedCode;
  await issueSignInCode(toScope(email), async (code) => void (issuedCode = code));
  return issuedCode;
}

async function backdateCodes(email, ageMs) {
  const path = getSignInCodePath(toScope(email));
  await database.doc(path).update({ issueTimes: (await readDocument(path)).issueTimes.map((time) => time - ageMs) });
}

test('an e-mailed code signs the normalized address in once, and only its hash is stored', async () => {
  const account = await createAccount();
  const typedEmail = ` ${account.email.toUpperCase()} `;
  expect(await requestCode(typedEmail)).toEqual(await requestCode(generateEmail()));
  const code = await fetchSignInCode(account.email);
  expect(await readDocument(getSignInCodePath(toScope(account.email)))).toEqual({
    id: expect.any(String),
    codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    attemptCount: 0,
    issueTimes: [expect.any(Number)],
    expiresAt: expect.any(Number),
  });
  const result = await verifyCode(typedEmail, `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(result.user.id).toBe(account.id);
  await expect(verifyCode(account.email, code)).rejects.toMatchObject({ reason: 'auth.errors.codeExpired' });
});

test('a code allows five attempts', async () => {
  const email = generateEmail();
  const code = await issueCode(email);
  for (let attempt = 0; attempt < 5; attempt++) {
    await expect(checkCode(email, 'wrong')).rejects.toMatchObject({ reason: 'auth.errors.codeWrong' });
  }
  await expect(checkCode(email, code)).rejects.toMatchObject({ reason: 'auth.errors.tooManyAttempts' });
});

test('a code expires after 10 minutes, and a new code cancels the old one', async () => {
  const email = generateEmail();
  const oldCode = await issueCode(email);
  await backdateCodes(email, 601_000);
  await expect(checkCode(email, oldCode)).rejects.toMatchObject({ reason: 'auth.errors.codeExpired' });
  const newCode = await issueCode(email);
  await expect(checkCode(email, oldCode)).rejects.toMatchObject({ reason: 'auth.errors.codeWrong' });
  await expect(checkCode(email, newCode)).resolves.toBeUndefined();
});

async function exhaustDailyCodes(email) {
  for (let codeCount = 0; codeCount < 10; codeCount++) {
    expect(await issueCode(email)).toMatch(/^\d{6}$/);
    expect(await issueCode(email)).toBeUndefined();
    await backdateCodes(email, 31_000);
  }
}

test('past the daily limit, the owner gets a long code that no request or guess cancels', async () => {
  const { email, id } = await createAccount();
  await exhaustDailyCodes(email);
  expect(await requestCode(email)).toEqual({ codeLength: 20, ageMs: 0 });
  for (let attempt = 0; attempt < 8; attempt++) {
    await expect(checkCode(email, '000000')).rejects.toMatchObject({ reason: 'auth.errors.codeWrong' });
  }
  await backdateCodes(email, DAY_MS);
  expect(await requestCode(email)).toMatchObject({ codeLength: 20 });
  expect(await fetchInbox(email)).toHaveLength(1);
  expect((await verifyCode(email, await fetchSignInCode(email))).user.id).toBe(id);
});

test('a long code lasts 10 minutes, and a sign-in resets the daily limit', async () => {
  const email = generateEmail();
  await exhaustDailyCodes(email);
  const expiredCode = await issueCode(email);
  await database.doc(getSignInCodePath(toScope(email))).update({ longCodeIssueTime: Date.now() - 601_000 });
  await expect(checkCode(email, expiredCode)).rejects.toMatchObject({ reason: 'auth.errors.codeExpired' });
  const code = await issueCode(email);
  expect(code).toMatch(/^\d{20}$/);
  await exchangeCode({ email, code, device: DEVICE });
  expect(await issueCode(email)).toMatch(/^\d{6}$/);
});

describe('an exchange whose response is lost', () => {
  async function prepareExchange() {
    const { email, id } = await createAccount();
    const request = { email, code: await issueCode(email), device: DEVICE, signInId: randomUUID() };
    const countDocuments = async (path) => (await database.collection(path).where('userId', '==', id).get()).size;
    return { request, countDevices: () => Promise.all(['devices', 'deviceSessions'].map(countDocuments)) };
  }
  const expectExpiry = (request) =>
    expect(exchangeCode(request)).rejects.toMatchObject({ reason: 'auth.errors.codeExpired' });

  test('can be repeated by that device alone, until it is revoked', async () => {
    const { request, countDevices } = await prepareExchange();
    const { userId, deviceId } = (await exchangeCode(request)).session;
    expect((await exchangeCode(request)).session.deviceId).toBe(deviceId);
    await expectExpiry({ ...request, signInId: randomUUID() });
    expect(await countDevices()).toEqual([1, 1]);
    await revokeDeviceSession(userId, deviceId);
    await expectExpiry(request);
  });

  test('needs a new code after 10 minutes, and still leaves one device', async () => {
    const { request, countDevices } = await prepareExchange();
    const { deviceId } = (await exchangeCode(request)).session;
    await database.doc(`deviceSessions/${deviceId}`).update({ redeemedAt: Date.now() - 601_000 });
    await expectExpiry(request);
    await exchangeCode({ ...request, code: await issueCode(request.email) });
    expect(await countDevices()).toEqual([1, 1]);
  });

  test('keeps the code and leaves no device if the token cannot be signed', async () => {
    const { request, countDevices } = await prepareExchange();
    jest.spyOn(jest.requireActual('firebase-functions/logger'), 'error').mockImplementationOnce(() => undefined);
    jest.spyOn(getAuth(adminApp), 'createCustomToken').mockRejectedValueOnce(new Error('signBlob was denied'));
    await expect(verifyCodeFunction.run({ data: request })).rejects.toMatchObject({
      details: { reason: 'common.errors.serverFault' },
    });
    expect(await countDevices()).toEqual([0, 0]);
    await exchangeCode(request);
    expect(await countDevices()).toEqual([1, 1]);
  });
});

test.each([
  ['203.0.113.7', ['203.0.113.7', '198.51.100.1, 203.0.113.7', '203.0.113.7,203.0.113.8']],
  ['2001:db8:0:7::/64', ['2001:db8:0:7::1', '2001:db8:0:7:a:b:c:d', '2001:db8:0:8::1']],
])('the per-IP limit of %s counts only the last X-Forwarded-For entry', async (network, headerValues) => {
  await database.doc(`rateLimits/requestCode_${computeKeyedHash(network)}`).set({
    count: Number(process.env.CODE_REQUESTS_PER_IP_PER_HOUR) - 1,
    expiresAt: Timestamp.fromMillis(Date.now() + 600_000),
  });
  const url = `http://${addresses.host}:${addresses.ports.functions}/${EMULATOR_PROJECT_ID}/us-central1/requestCode`;
  const results = [];
  for (const headerValue of headerValues) {
    const email = generateEmail();
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': headerValue },
      body: JSON.stringify({ data: { email, language: 'en' } }),
    });
    const { error } = await response.json();
    results.push({ reason: error?.details.reason, emailCount: (await fetchInbox(email)).length });
  }
  expect(results).toEqual([
    { emailCount: 1 },
    { reason: 'common.errors.rateLimited', emailCount: 0 },
    { emailCount: 1 },
  ]);
});

describe('a code whose delivery fails', () => {
  async function issueUndeliveredCode(email, runDuringDelivery) {
    const deliverCode = async (code) => {
      await runDuringDelivery(code);
      throw new Error('SMTP timeout');
    };
    await expect(issueSignInCode(toScope(email), deliverCode)).rejects.toThrow('SMTP timeout');
  }

  test('is invalid and starts no cooldown', async () => {
    const email = generateEmail();
    let undeliveredCode;
    await issueUndeliveredCode(email, (code) => (undeliveredCode = code));
    await expect(checkCode(email, undeliveredCode)).rejects.toMatchObject({
      reason: 'auth.errors.codeExpired',
    });
    expect(await issueCode(email)).toMatch(/^\d{6}$/);
  });

  test('counts toward the limits if it had an attempt', async () => {
    const email = generateEmail();
    await issueUndeliveredCode(email, () => expect(checkCode(email, 'wrong')).rejects.toThrow('codeHash'));
    await expect(issueCode(email)).rejects.toMatchObject({ reason: 'auth.errors.mailUnavailable' });
  });

  test('does not cancel a code that was sent during its delivery', async () => {
    const email = generateEmail();
    let resentCode;
    await issueUndeliveredCode(email, async () => {
      await backdateCodes(email, 31_000);
      resentCode = await issueCode(email);
    });
    await expect(checkCode(email, resentCode)).resolves.toBeUndefined();
  });
});

test('of two users who claim one handle at once, one succeeds', async () => {
  const profile = { handle: generateHandle(), displayName: 'River' };
  const results = await Promise.allSettled([writeProfile(randomUUID(), profile), writeProfile(randomUUID(), profile)]);
  expect(results.flatMap((result) => result.reason?.reason ?? [])).toEqual(['profile.errors.handleTaken']);
});

test('a callable refuses a signed-out caller, a revoked device and another user’s deviceId', async () => {
  const [own, other] = await Promise.all([
    createDeviceSession(generateEmail(), DEVICE),
    createDeviceSession(generateEmail(), DEVICE),
  ]);
  const findUser = () => backend.callFunction(findUserContract, { handle: 'river_7' });
  await expect(findUser()).rejects.toMatchObject({ reason: 'common.errors.signedOut' });
  await backend.signIn(own.customToken);
  await expect(backend.callFunction(revokeDeviceContract, { deviceId: other.session.deviceId })).rejects.toMatchObject({
    reason: 'common.errors.invalidRequest',
  });
  await revokeDeviceSession(own.session.userId, own.session.deviceId);
  await expect(findUser()).rejects.toMatchObject({ reason: 'common.errors.signedOut' });
});

test('sign-out wipes the local store and removes the device', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  await seedMessage(conversationId, bob, 'private');
  const device = await startDevice(alice);
  const { deviceId } = device.client;
  await waitUntil(() => expect(device.adapters.keyValueStore.dumpRows()).toContain('private'));
  await device.session.signOut();
  expect(await device.adapters.keyValueStore.getKeys()).toEqual([]);
  expect(await readDocument(`devices/${deviceId}`)).toBeNull();
});

test('the Auth user exists before the first device signs in', async () => {
  const { session } = await createDeviceSession(generateEmail(), DEVICE);
  expect(await getAuth(adminApp).getUser(session.userId)).toMatchObject({ email: undefined, providerData: [] });
});
