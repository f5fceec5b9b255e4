import { createHash, randomBytes } from 'node:crypto';
import { rm, truncate, writeFile } from 'node:fs/promises';
import { MEGABYTE } from '../../src/domain/media/mediaLimits';
import { createAccount, createContactPair, database, generateEmail, generateHandle } from '../support/accounts';
import {
  getButton,
  getMessageRow,
  getTextbox,
  openDirectChat,
  openTab,
  setOnline,
  signIn,
  waitForServiceWorker,
} from '../support/browser';
import { addJpegMetadata, generateAnimatedGif, generatePng, LOCATION_MARKER } from '../support/generatedImages';
import { attachFiles, chooseFiles, pickFiles, saveDownload } from '../support/mediaBrowser';
import { expect, test } from './fixtures';

const computeHash = (bytes) => createHash('sha256').update(bytes).digest('hex');
const getBubbleImages = (page) => page.getByTestId('message-row').locator('img');
const getNaturalSize = (image) => image.evaluate(({ naturalWidth, naturalHeight }) => [naturalWidth, naturalHeight]);

async function openChatOnBothSides(openDevice) {
  const { alice, bob, conversationId } = await createContactPair();
  const [alicePage, bobPage] = await Promise.all([openDevice(alice), openDevice(bob)]);
  await Promise.all([openDirectChat(alicePage, bob.displayName), openDirectChat(bobPage, alice.displayName)]);
  return { alicePage, bobPage, conversationId };
}

async function generateRotatedJpeg(page, width, height) {
  const dataUrl = await page.evaluate(
    (size) => Object.assign(document.createElement('canvas'), size).toDataURL('image/jpeg'),
    { width, height },
  );
  return {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: addJpegMetadata(Buffer.from(dataUrl.split(',')[1], 'base64'), 6),
  };
}

function countStoredFiles(page) {
  return page.evaluate(async () => {
    const handles = [await navigator.storage.getDirectory()];
    for (const handle of handles)
      if (handle.kind === 'directory') handles.push(...(await Array.fromAsync(handle.values())));
    return handles.filter(({ kind }) => kind === 'file').length;
  });
}

test('acceptance 10: Clear media drops the Images total and keeps the messages', async ({ openDevice }) => {
  const { alicePage, bobPage } = await openChatOnBothSides(openDevice);
  const images = [1, 2, 3].map((index) => ({ name: `${index}.png`, mimeType: 'image/png', buffer: generatePng() }));
  const expectedSize = `${Number((Buffer.concat(images.map(({ buffer }) => buffer)).length / 1_024).toFixed(1))} KB`;
  await attachFiles(alicePage, 'Image', images);
  await expect(getBubbleImages(bobPage)).toHaveCount(3);

  await openTab(bobPage, 'Me');
  await getButton(bobPage, 'Storage').click();
  await expect(bobPage.getByTestId('storage-images')).toHaveText(expectedSize);
  await bobPage.getByTestId('storage-chat-row').click();
  await getButton(bobPage, 'Clear media').click();
  await expect(bobPage.getByText(`This frees ${expectedSize}.`)).toBeVisible();
  await getButton(bobPage, 'Clear').click();
  await expect(bobPage.getByTestId('storage-images')).toHaveText('0 B');

  await openDirectChat(bobPage, 'Alice Moreau');
  await bobPage.reload();
  await expect(bobPage.getByText('Tap to download')).toHaveCount(3);
  await expect(bobPage.getByTestId('inline-preview')).toHaveCount(3);
  expect(await countStoredFiles(bobPage)).toBe(0);
  await bobPage.getByText('Tap to download').last().click();
  await expect(getBubbleImages(bobPage)).toHaveCount(1);
});

test('acceptance 12: a file over 100 MB is rejected before any upload', async ({ openDevice }, testInfo) => {
  const { alice, bob } = await createContactPair();
  const page = await openDevice(alice);
  await openDirectChat(page, bob.displayName);
  const mediaRequests = [];
  page.on('request', (request) => request.url().includes('objectKey') && mediaRequests.push(request.url()));
  const path = testInfo.outputPath('large.zip');
  await writeFile(path, '');

  for (const byteCount of [120 * MEGABYTE, 100 * MEGABYTE + 1]) {
    await truncate(path, byteCount);
    await pickFiles(page, 'File', path);
    await expect(page.getByText('Files up to 100 MB.')).toBeVisible();
    await page.keyboard.press('Escape');
  }
  await expect(page.getByTestId('message-row')).toHaveCount(0);
  expect(mediaRequests).toEqual([]);
  await rm(path);
});

test('a 100 MB file queued offline survives a restart and arrives with the same hash @serviceWorker', async ({
  openDevice,
}, testInfo) => {
  const { alicePage, bobPage } = await openChatOnBothSides(openDevice);
  const fileName = '見積 #3 50%.pdf';
  const bytes = randomBytes(100 * MEGABYTE);
  const paths = [fileName, 'empty.txt'].map((name) => testInfo.outputPath(name));
  await Promise.all([writeFile(paths[0], bytes), writeFile(paths[1], ''), waitForServiceWorker(alicePage)]);
  await setOnline(alicePage, false);
  await alicePage.reload();
  await attachFiles(alicePage, 'File', paths);
  await expect(getMessageRow(alicePage, 'Waiting')).toHaveCount(2);
  await Promise.all(paths.map((path) => rm(path)));
  await alicePage.reload();
  await setOnline(alicePage, true);

  await expect(getMessageRow(bobPage, 'empty.txt')).toContainText('0 B');
  for (const [name, expectedBytes] of [
    [fileName, bytes],
    ['empty.txt', ''],
  ]) {
    await getMessageRow(bobPage, name).getByText('Tap to download').click();
    const saved = await saveDownload(getMessageRow(bobPage, name).getByRole('button', { name: 'Save' }));
    expect([saved.fileName, computeHash(saved.bytes)]).toEqual([name, computeHash(expectedBytes)]);
  }
});

test('images arrive upright and without a location, and keep transparency and animation', async ({ openDevice }) => {
  const { alicePage, bobPage, conversationId } = await openChatOnBothSides(openDevice);
  const png = generatePng();
  await pickFiles(alicePage, 'Image', [
    await generateRotatedJpeg(alicePage, 400, 300),
    { name: 'clear.png', mimeType: 'image/png', buffer: png },
    { name: 'blink.gif', mimeType: 'image/gif', buffer: generateAnimatedGif({ hasLocation: true }) },
    { name: 'raw.heic', mimeType: 'image/heic', buffer: randomBytes(500) },
  ]);
  await expect(alicePage.getByRole('dialog')).toContainText(/raw\.heic.*may contain the location/);
  await getButton(alicePage.getByRole('dialog'), 'Send').click();
  await expect(getBubbleImages(bobPage)).toHaveCount(3);
  await expect(alicePage.getByRole('dialog')).toContainText('raw.heic');
  const stored = await database.collection(`conversations/${conversationId}/messages`).orderBy('serverAt').get();
  expect(stored.docs.map((message) => message.get('attachment'))).toMatchObject([{ width: 300, height: 400 }, {}, {}]);

  await bobPage.getByRole('button', { name: /Contact info/i }).click();
  await getButton(bobPage, 'Media, files and links').click();
  const sharedImages = bobPage.getByTestId('shared-media').locator('img');
  await expect(sharedImages).toHaveCount(3);
  await sharedImages.first().click();
  const viewer = bobPage.getByRole('dialog');
  const saveViewedImage = async (name) => {
    await viewer.getByRole('img', { name }).waitFor();
    return (await saveDownload(viewer.getByRole('button', { name: 'Save' }))).bytes;
  };
  expect(await saveViewedImage('blink.gif')).toEqual(generateAnimatedGif());
  await getButton(bobPage, 'Previous image').click();
  expect(await saveViewedImage('clear.png')).toEqual(png);
  await bobPage.keyboard.press('ArrowLeft');
  expect((await saveViewedImage('photo.jpg')).includes(LOCATION_MARKER)).toBe(false);
  const photo = viewer.getByRole('img', { name: 'photo.jpg' });
  await expect.poll(() => getNaturalSize(photo)).toEqual([300, 400]);
  await getButton(bobPage, 'Zoom in').click();
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(400);
  await bobPage.keyboard.press('Escape');
  await expect(sharedImages.first()).toBeVisible();
});

test('pasted and dropped files are previewed, and a large photo gets a thumbnail', async ({ openDevice }) => {
  const { alice, bob } = await createContactPair();
  const page = await openDevice(alice);
  await openDirectChat(page, bob.displayName);
  const { buffer } = await generateRotatedJpeg(page, 1_600, 1_200);
  const dispatchFile = (eventType, name, type, bytes) =>
    getTextbox(page, 'Message').evaluate(
      (target, file) => {
        const dataTransfer = new DataTransfer();
        dataTransfer.items.add(new File([new Uint8Array(file.bytes)], file.name, { type: file.type }));
        const EventClass = file.eventType === 'drop' ? DragEvent : ClipboardEvent;
        target.dispatchEvent(
          new EventClass(file.eventType, { bubbles: true, dataTransfer, clipboardData: dataTransfer }),
        );
      },
      { eventType, name, type, bytes },
    );

  await dispatchFile('paste', 'photo.jpg', 'image/jpeg', [...buffer]);
  await expect(page.getByRole('dialog').locator('img')).toBeVisible();
  await expect(getTextbox(page, 'Add a caption')).toBeFocused();
  await dispatchFile('drop', 'kept.txt', 'text/plain', [1]);
  await expect(page.getByRole('dialog')).toContainText('kept.txt');
  await dispatchFile('drop', 'removed.txt', 'text/plain', [2]);
  await getButton(page, 'Remove removed.txt').click();
  await expect(page.getByTestId('message-row')).toHaveCount(0);
  await page.getByRole('dialog').getByRole('button', { name: 'Send' }).click();

  await expect(getMessageRow(page, 'kept.txt').getByTestId('message-state')).toHaveAccessibleName('Sent');
  await expect(page.getByTestId('message-row')).toHaveCount(2);
  await expect.poll(() => getNaturalSize(getBubbleImages(page))).toEqual([600, 800]);
});

test('an avatar from Profile Setup reaches another user, and sign-out removes its file', async ({ openDevice }) => {
  const [page, peerPage] = await Promise.all([openDevice(), createAccount().then(openDevice)]);
  const handle = generateHandle();
  await signIn(page, generateEmail());
  await chooseFiles(getButton(page, 'Add photo'), await generateRotatedJpeg(page, 900, 600));
  await expect(getButton(page, 'Change photo').locator('img')).toBeVisible();
  await getTextbox(page, 'Display name').fill('River');
  await getTextbox(page, 'Handle').fill(handle);
  await getButton(page, 'Save').click();
  const userQuery = database.collection('users').where('handle', '==', handle);
  await expect.poll(async () => (await userQuery.get()).docs[0]?.get('avatarKey')).toBeTruthy();

  await openTab(peerPage, 'Contacts');
  await getTextbox(peerPage, 'Search by name or handle').fill(handle);
  const avatar = peerPage.getByTestId('contact-row').locator('img');
  await expect.poll(() => getNaturalSize(avatar)).toEqual([512, 512]);
  expect(await avatar.evaluate(async ({ src }) => (await fetch(src)).text())).not.toContain(LOCATION_MARKER);

  await openTab(page, 'Me');
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await getTextbox(page, 'E-mail address').waitFor();
  expect(await countStoredFiles(page)).toBe(0);
});
