// One suite for both MediaStores. `npm run test:s3` sets TEST_S3_BUCKET_URL, which adds the bucket.
import { addresses } from '../support/emulatorEnvironment';
import { randomBytes, randomUUID } from 'node:crypto';
import { createDiskMediaStore } from '../../dev/media/diskMediaStore';
import { createDeviceSession, revokeDeviceSession } from '../../functions/src/auth/deviceSessions';
import * as bucket from '../../functions/src/media/bucket';
import { deleteUnreferencedObjects, MIN_OBJECT_AGE_MS } from '../../functions/src/media/objectCleanup';
import { createBucketMediaStore } from '../../src/services/media/bucketMediaStore';
import { signMediaUploadContract } from '../../src/domain/media/mediaCallables';
import { MEDIA_LIMITS } from '../../src/domain/media/mediaLimits';
import { createFakeMediaAdapters } from '../fakes/fakeMediaAdapters';
import { createContactPair, database, seedMessage } from '../support/accounts';
import { createNodeBackend } from '../support/testDevice';

const { putContent } = createFakeMediaAdapters().mediaDevice;
const STORE_FACTORIES = {
  disk: (backend, uploader) => createDiskMediaStore(addresses, backend, uploader),
  ...(process.env.TEST_S3_BUCKET_URL && { bucket: createBucketMediaStore }),
};
const expectRefusal = (promise, reason) => expect(promise).rejects.toMatchObject({ reason });

describe.each(Object.entries(STORE_FACTORIES))('the %s store', (storeName, createStore) => {
  const backends = [];
  let pair, owner, reader;

  async function connectUser(account) {
    const { customToken, session } = await createDeviceSession(account.email, { name: 'Test', platform: 'desktop' });
    const backend = createNodeBackend();
    backends.push(backend);
    await backend.signIn(customToken);
    const uploader = jest.fn(putContent);
    return { ...createStore(backend, uploader), backend, session, uploader };
  }

  const generateKey = () => `${pair.alice.id}/${randomUUID()}`;
  const fetchObject = async (objectKey) => fetch(await reader.downloadUrl(objectKey));
  const expectMissing = (objectKey) => expectRefusal(reader.downloadUrl(objectKey), 'media.errors.notFound');

  async function uploadObject(
    bytes,
    {
      store = owner,
      objectKey = generateKey(),
      kind = 'file',
      onProgress = jest.fn(),
      signal = new AbortController().signal,
    } = {},
  ) {
    await store.upload({ objectKey, kind, content: new Blob([bytes], { type: 'text/html' }) }, onProgress, signal);
    return objectKey;
  }

  beforeAll(async () => {
    pair = await createContactPair();
    [owner, reader] = await Promise.all([connectUser(pair.alice), connectUser(pair.bob)]);
  });
  afterAll(() => Promise.all(backends.map((backend) => backend.signOut())));

  test.each([0, 300_000, MEDIA_LIMITS.file.maxBytes])('gives another user the same %i bytes', async (byteCount) => {
    const bytes = randomBytes(byteCount);
    const onProgress = jest.fn();
    const response = await fetchObject(await uploadObject(bytes, { onProgress }));
    expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
    expect(onProgress).toHaveBeenLastCalledWith(byteCount);
  });

  test('serves HTML as an attachment that a browser does not render', async () => {
    const { headers } = await fetchObject(await uploadObject('<h1>Title</h1>'));
    expect(headers.get('content-type')).toBe('application/octet-stream');
    expect(headers.get('content-disposition')).toBe('attachment');
  });

  test('a repeated upload succeeds, transfers nothing and keeps the first content', async () => {
    const objectKey = await uploadObject('first');
    owner.uploader.mockClear();
    await uploadObject('second', { objectKey });
    expect(owner.uploader).not.toHaveBeenCalled();
    expect(await (await fetchObject(objectKey)).text()).toBe('first');
  });

  test('an upload that another attempt precedes succeeds and keeps the earlier content', async () => {
    const objectKey = generateKey();
    owner.uploader.mockImplementationOnce(async (...request) => {
      await uploadObject('first', { objectKey });
      return putContent(...request);
    });
    await uploadObject('second', { objectKey });
    expect(await (await fetchObject(objectKey)).text()).toBe('first');
  });

  test.each(['image', 'file', 'avatar'])('refuses one byte over the %s limit before any transfer', async (kind) => {
    const { maxBytes, reason } = MEDIA_LIMITS[kind];
    owner.uploader.mockClear();
    await expectRefusal(uploadObject(Buffer.alloc(maxBytes + 1), { kind }), reason);
    expect(owner.uploader).not.toHaveBeenCalled();
  });

  test('an aborted upload stores nothing', async () => {
    const objectKey = generateKey();
    await expect(uploadObject('content', { objectKey, signal: AbortSignal.abort() })).rejects.toMatchObject({
      name: 'AbortError',
    });
    await expectMissing(objectKey);
  });

  test('only the owner can write or remove an object', async () => {
    await expectRefusal(uploadObject('content', { store: reader }), 'media.errors.notOwner');
    const objectKey = await uploadObject('content');
    await expectRefusal(reader.remove(objectKey), 'media.errors.notOwner');
    expect((await fetchObject(objectKey)).status).toBe(200);
    await owner.remove(objectKey);
    await owner.remove(objectKey);
    await expectMissing(objectKey);
  });

  test('refuses a malformed key and a signed-out caller', async () => {
    await expectRefusal(
      uploadObject('content', { objectKey: `${pair.alice.id}/../a` }),
      'common.errors.invalidRequest',
    );
    const signedOut = await connectUser(pair.bob);
    await signedOut.backend.signOut();
    await expectRefusal(signedOut.downloadUrl(await uploadObject('content')), 'common.errors.signedOut');
  });

  test.each([
    ['message', (objectKey) => seedMessage(pair.conversationId, pair.bob, '', { attachment: { objectKey } })],
    ['favorite', (objectKey) => database.collection('favorites').add({ attachment: { objectKey } })],
    ['profile', (avatarKey) => database.doc(`users/${pair.alice.id}`).update({ avatarKey })],
  ])('keeps an object that a %s references', async (_, addReference) => {
    const objectKey = await uploadObject('content');
    await addReference(objectKey);
    await expectRefusal(owner.remove(objectKey), 'media.errors.inUse');
    expect((await fetchObject(objectKey)).status).toBe(200);
  });

  if (storeName !== 'bucket') return;

  test('the upload signature covers the length, the type and the precondition', async () => {
    const objectKey = generateKey();
    const { url, headers } = await owner.backend.callFunction(signMediaUploadContract, {
      objectKey,
      kind: 'file',
      bytes: 2,
    });
    const statuses = await Promise.all([
      putContent(url, 'abc', { headers }),
      putContent(url, 'ab', { headers: { ...headers, 'content-type': 'text/html' } }),
      putContent(url, 'ab', { headers: { 'content-type': headers['content-type'] } }),
    ]);
    expect(statuses).toEqual([403, 403, 403]);
    await expectMissing(objectKey);
  });

  test('refuses a revoked device', async () => {
    const revoked = await connectUser(pair.alice);
    await revokeDeviceSession(pair.alice.id, revoked.session.deviceId);
    await expectRefusal(uploadObject('content', { store: revoked }), 'common.errors.signedOut');
  });

  test('the cleanup pages through the bucket and deletes an unreferenced object once it is old', async () => {
    const [referencedKey, unreferencedKey] = [await uploadObject('a'), await uploadObject('b')];
    await database.collection('favorites').add({ attachment: { objectKey: referencedKey } });
    await deleteUnreferencedObjects(bucket, Date.now(), { pageSize: 2 });
    expect(await bucket.hasObject(unreferencedKey)).toBe(true);
    await deleteUnreferencedObjects(bucket, Date.now() + 2 * MIN_OBJECT_AGE_MS, { pageSize: 2 });
    expect([await bucket.hasObject(referencedKey), await bucket.hasObject(unreferencedKey)]).toEqual([true, false]);
  });
});
