// Albums, the viewer, video, PDF, a chat's media, Storage and the export, in both layouts.
import { createGroup, database, seedMessage } from '../support/accounts';
import { readArchive } from '../support/archives';
import { getButton, getMessageRow, getTextbox, openDirectChat, openTab } from '../support/browser';
import { encodeExif, encodeIsoBox, encodePngChunk, GRADIENT_HEIC, LOCATION_MARKER } from '../support/generatedImages';
import {
  attachFiles,
  chooseFiles,
  generatePhoto,
  pickFiles,
  saveDownload,
  startViewerSwipe,
} from '../support/mediaBrowser';
import { expect, test } from './fixtures';

const MINIMAL_PDF = Buffer.from(
  '%PDF-1.1\n1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj\n2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj\n' +
    '3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 200 200]>>endobj\ntrailer<</Root 1 0 R>>',
);

async function readMessages(conversationId) {
  const { docs } = await database.collection(`conversations/${conversationId}/messages`).orderBy('serverAt').get();
  return docs.map((snapshot) => snapshot.data());
}

async function swipeViewer(page, distanceX, distanceY) {
  await startViewerSwipe(page, distanceX, distanceY);
  await page.mouse.up();
}

/** The natural size, and whether the top and the bottom are red or blue. */
function inspectImage(image) {
  return image.evaluate(async (element) => {
    await element.decode();
    const context = new OffscreenCanvas(1, 9).getContext('2d');
    context.drawImage(element, 0, 0, 1, 9);
    const colors = [0, 8]
      .map((y) => context.getImageData(0, y, 1, 1).data)
      .map(([red, , blue]) => (red > blue ? 'red' : 'blue'));
    return [element.naturalWidth, element.naturalHeight, ...colors];
  });
}

/** 400×200, red on the left, with the orientation that turns the left to the top. */
async function generateRotatedPng(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 400, height: 200 });
    for (const [index, fillStyle] of ['red', 'blue'].entries())
      Object.assign(canvas.getContext('2d'), { fillStyle }).fillRect(200 * index, 0, 200, 200);
    return canvas.toDataURL();
  });
  const png = Buffer.from(dataUrl.split(',')[1], 'base64');
  const buffer = Buffer.concat([png.subarray(0, 33), encodePngChunk('eXIf', encodeExif(6)), png.subarray(33)]);
  return { name: 'sideways.png', mimeType: 'image/png', buffer };
}

async function recordLocatedVideo(page) {
  const bytes = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 180 });
    const context = canvas.getContext('2d');
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/mp4;codecs=vp9' });
    const recording = new Promise((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
    recorder.start();
    for (let frameIndex = 0; frameIndex < 40; frameIndex++) {
      Object.assign(context, { fillStyle: `hsl(${frameIndex * 5} 60% 50%)` }).fillRect(0, 0, 320, 180);
      await new Promise(requestAnimationFrame);
    }
    recorder.stop();
    return [...new Uint8Array(await (await recording).arrayBuffer())];
  });
  return {
    name: 'waves.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.concat([Buffer.from(bytes), encodeIsoBox('uuid', LOCATION_MARKER)]),
  };
}

test('photos are reviewed, sent as an album, viewed, forwarded, cleared and exported @phone', async ({
  openDevice,
}) => {
  const { alice, bob, directId } = await createGroup();
  const page = await openDevice(alice);
  const dialog = page.getByRole('dialog');
  const tiles = page.getByTestId('album-tile');
  const viewedImage = page.getByTestId('viewer-page').getByRole('img');
  await openDirectChat(page, bob.displayName);
  const photos = await Promise.all([1, 2, 3, 4, 5, 6].map((index) => generatePhoto(page, index)));

  await test.step('review', async () => {
    await pickFiles(page, 'Image', photos.slice(0, 5));
    await expect(dialog).toHaveAccessibleName('Send to Bob Tanaka?');
    await chooseFiles(getButton(page, 'Add more'), photos[5]);
    await getButton(page, 'Move later').click();
    await getButton(page, 'Move earlier').press('Enter');
    await expect(page.getByRole('radio', { name: 'photo-1.jpg' })).toBeFocused();
    await getButton(page, 'Move later').click();
    await page.getByRole('radio', { name: 'photo-3.jpg' }).click();
    await getButton(page, 'Remove photo-3.jpg').click();
    await getTextbox(page, 'Add a caption').fill('From the coast');
    await getButton(dialog, 'Send').click();
    await expect(getMessageRow(page, 'From the coast').getByTestId('album-tile').locator('img')).toHaveCount(5);
    await expect(page.getByTestId('message-state')).toHaveAccessibleName('Sent');
    expect((await readMessages(directId)).map(({ attachment }) => attachment.fileName[6]).join('')).toBe('21456');
  });

  await test.step('viewer', async () => {
    await tiles.first().click();
    await expect(dialog).toContainText(/Alice Moreau.*\d{4}.*From the coast.*1 of 5/);
    await swipeViewer(page, -120, 5);
    await expect(viewedImage).toHaveAccessibleName('photo-1.jpg');
    await page.keyboard.press('ArrowRight');
    await expect(viewedImage).toHaveAccessibleName('photo-4.jpg');
    const { width } = await viewedImage.boundingBox();
    await getButton(page, 'Zoom in').click();
    await expect.poll(async () => (await viewedImage.boundingBox()).width).toBeGreaterThan(1.4 * width);
    await page.keyboard.press('+');
    await expect.poll(async () => (await viewedImage.boundingBox()).width).toBeGreaterThan(1.8 * width);
    await page.keyboard.press('ArrowRight');
    await swipeViewer(page, -120, 5);
    expect((await saveDownload(getButton(dialog, 'Save'))).fileName).toBe('photo-4.jpg');
    await getButton(dialog, 'Forward').click();
    await page.getByRole('checkbox', { name: 'Hiking' }).click();
    await getButton(dialog, 'Send').click();
    await getButton(page.getByTestId('toast').locator('..'), 'Close').click();
    await getButton(dialog, 'Show in chat').click();
    await tiles.last().click();
    await swipeViewer(page, 5, 160);
    await expect(dialog).toHaveCount(0);
  });

  await test.step('recall of one photo, and selection of the album', async () => {
    await tiles.last().click({ button: 'right' });
    await page.getByRole('menuitem', { name: 'Recall' }).click();
    await expect(tiles).toHaveCount(4);
    expect((await readMessages(directId)).map((message) => /preview|album/.test(JSON.stringify(message)))).toEqual([
      true,
      true,
      true,
      true,
      false,
    ]);
    await tiles.first().click({ button: 'right' });
    for (const name of ['Whole album…', 'Select']) await page.getByRole('menuitem', { name }).click();
    await page.getByRole('checkbox', { name: 'photo-1.jpg' }).click();
    await expect(page.getByText('3 selected')).toBeVisible();
    await getButton(page, 'Cancel selection').click();
  });

  await test.step('Storage', async () => {
    await openTab(page, 'Me');
    await getButton(page, 'Storage').click();
    const chatRows = page.getByTestId('storage-chat-row');
    await chatRows.first().waitFor();
    for (const [title, otherTitle] of [
      ['Bob Tanaka', 'Hiking'],
      ['Hiking', 'Bob Tanaka'],
    ]) {
      await chatRows.filter({ hasText: title }).click();
      await expect(dialog).toContainText(
        new RegExp(`shares [\\d.]+ KB with: ${otherTitle}.*Clear shared files tooFrees [\\d.]+ KB`),
      );
      await getButton(dialog, 'Close').click();
    }
    await getButton(page, 'Largest').click();
    const fileRows = page.getByTestId('storage-file-row');
    await fileRows.locator('img').first().click();
    await expect(page.getByTestId('storage-selection')).toContainText(/1 selected.*Frees [\d.]+ KB/);
    const imageTotal = await page.getByTestId('storage-images').textContent();
    for (const name of ['Clear media', 'Clear']) await getButton(page, name).click();
    await expect(page.getByTestId('storage-images')).not.toHaveText(imageTotal);
    for (const name of ['Overview', 'Select', 'Select all', 'Clear media', 'Clear'])
      await getButton(page, name).click();
    await expect(page.getByTestId('storage-images')).toHaveText('0 B');

    const messageTotal = await page.getByTestId('storage-messages').textContent();
    await seedMessage(directId, bob, 'Lovely. '.repeat(40));
    await expect(page.getByTestId('storage-messages')).not.toHaveText(messageTotal);
    await expect(getButton(page, 'Keep Tern under…')).toContainText('No limit');
    await getButton(page, 'Keep media for…').click();
    await page.getByRole('radio', { name: '30 days' }).click();
    await page.getByRole('switch', { name: 'Automatic download' }).click();
    await page.reload();
    await expect(getButton(page, 'Keep media for…')).toContainText('30 days');
    await expect(page.getByRole('switch', { name: 'Automatic download' })).not.toBeChecked();
  });

  await test.step('export of the cleared photos', async () => {
    await openTab(page, 'Me');
    for (const name of ['Export data', 'Create export']) await getButton(page, name).click();
    await expect(page.getByText(/Files: 4 /)).toBeVisible();
    const paths = Object.keys(readArchive((await saveDownload(getButton(page, 'Save'))).bytes));
    expect(paths.filter((path) => /^chats\/files\/.+\/photo-\d.jpg$/.test(path))).toHaveLength(4);
    await openDirectChat(page, bob.displayName);
    await expect(tiles.filter({ hasText: 'Tap to download' }).getByTestId('inline-preview')).toHaveCount(4);
  });
});

test('a video, a PDF, a HEIC photo, a rotated PNG and a long screenshot are sent and found again @phone', async ({
  openDevice,
  viewport,
}) => {
  const { alice, bob, directId } = await createGroup();
  await seedMessage(directId, bob, 'Tides: https://example.com/tides');
  const isPhone = viewport.width < 900;
  const page = await openDevice(alice, { hasTouch: isPhone, isMobile: isPhone });
  const dialog = page.getByRole('dialog');
  await openDirectChat(page, bob.displayName);

  await test.step('unusual images', async () => {
    const screenshot = await generatePhoto(page, 1, { width: 1_080, height: 12_000 });
    const heic = { name: 'IMG_1.HEIC', mimeType: 'application/octet-stream', buffer: GRADIENT_HEIC };
    await pickFiles(page, 'Image', [await generateRotatedPng(page), heic, screenshot]);
    const images = await dialog.getByRole('radio').locator('img').all();
    expect(await Promise.all(images.map(inspectImage))).toEqual([
      [200, 400, 'red', 'blue'],
      [64, 96, 'red', 'blue'],
      [450, 800, 'blue', 'blue'],
    ]);
    await getButton(dialog, 'Send').click();
    await expect
      .poll(async () => (await readMessages(directId)).flatMap(({ attachment }) => attachment ?? []))
      .toMatchObject([
        { mime: 'image/png', width: 200, height: 400 },
        { mime: 'image/jpeg', fileName: 'IMG_1.jpg' },
        { width: 1_080, height: 12_000 },
      ]);
  });

  await test.step('a cancelled review keeps its caption', async () => {
    const photo = await generatePhoto(page, 2);
    await (isPhone ? chooseFiles(getButton(page, 'Take a photo'), photo) : pickFiles(page, 'Image', photo));
    await getTextbox(page, 'Add a caption').fill('Not yet');
    await getButton(dialog, 'Close').click();
    await expect(getTextbox(page, 'Message')).toHaveValue('Not yet');
    await getTextbox(page, 'Message').clear();
  });

  await test.step('video', async () => {
    await attachFiles(page, 'Image', await recordLocatedVideo(page));
    await page
      .getByRole('button', { name: /^Video, 0:0\d$/ })
      .getByTestId('inline-preview')
      .waitFor();
    await page.getByRole('button', { name: /^Video, / }).click();
    await expect.poll(() => dialog.locator('video').evaluate(({ currentTime }) => currentTime)).toBeGreaterThan(0);
    await dialog.locator('video').evaluate((video) => Object.assign(video, { loop: true }).play());
    await page.keyboard.press('Space');
    await expect(dialog.locator('video')).toHaveJSProperty('paused', true);
    expect((await saveDownload(getButton(dialog, 'Save'))).bytes.includes(LOCATION_MARKER)).toBe(false);
    await getButton(dialog, 'Close').click();
  });

  await test.step('Media, Files and Links', async () => {
    await attachFiles(page, 'File', { name: 'ticket.pdf', mimeType: 'application/pdf', buffer: MINIMAL_PDF });
    await expect(getMessageRow(page, 'ticket.pdf')).toContainText('Open');
    await page.getByRole('button', { name: /Contact Info/ }).click();
    await getButton(page, 'Media, files and links').click();
    const list = page.getByTestId('shared-media');
    await expect(list.getByRole('heading')).toHaveText(/^\w+ \d{4}$/);
    await expect(list.getByText('Alice Moreau')).toHaveCount(4);
    await getButton(page, 'Links').click();
    await expect(list.getByRole('link')).toHaveAttribute('href', 'https://example.com/tides');
    await expect(list).toContainText(/Bob Tanaka · \d/);
    await getButton(page, 'Files').click();
    const [viewerPage] = await Promise.all([page.context().waitForEvent('page'), list.getByText('Open').click()]);
    await expect.poll(() => viewerPage.evaluate('document.contentType')).toBe('application/pdf');
  });
});
