import { createContactPair, database, seedMessage } from '../support/accounts';
import { createDiskMediaStore } from '../../dev/media/diskMediaStore';
import { createFakeMediaAdapters } from '../fakes/fakeMediaAdapters';
import { buildImageAttachment } from '../support/attachmentFixture';
import { getButton, getChatRow, getMessageRow } from '../support/browser';
import { addresses } from '../support/emulatorEnvironment';
import { generateBlankPng } from '../support/generatedImages';
import { pickFiles } from '../support/mediaBrowser';
import { expect, test } from './fixtures';

test('an image past the pixel limit is never decoded, whatever its message declares', async ({ openDevice }) => {
  const { alice, bob, conversationId } = await createContactPair();
  const buffer = generateBlankPng(14_000);
  const declaration = { mime: 'image/jpeg', fileName: 'pier.jpg', width: 1_000, height: 750, bytes: buffer.length };
  const attachment = { ...buildImageAttachment(bob.id), ...declaration };
  const { objectKey } = attachment;
  const backend = { getAuthenticatedUserId: async () => bob.id };
  const store = createDiskMediaStore(addresses, backend, createFakeMediaAdapters().mediaDevice.putContent);
  await store.upload(
    { objectKey, kind: 'image', content: new Blob([buffer]) },
    () => undefined,
    new AbortController().signal,
  );
  await seedMessage(conversationId, bob, undefined, { kind: 'image', attachment });
  await database.doc(`contactLinks/${conversationId}`).update({ [`profiles.${bob.id}.avatarKey`]: objectKey });

  const page = await openDevice(alice);
  await page.evaluate(
    () => void (window.createImageBitmap = async () => reportError(new Error('The image was decoded'))),
  );
  await getChatRow(page, bob.displayName).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getMessageRow(page, 'pier.jpg').getByText('Save').click(),
  ]);
  expect(download.suggestedFilename()).toBe('pier.jpg');
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(0);

  await pickFiles(page, 'Image', [{ name: 'map.png', mimeType: 'image/png', buffer }]);
  await expect(page.getByText('Photos up to 120 megapixels, other images up to 50.')).toBeVisible();
  await getButton(page, 'Send as file').click();
  await getButton(page.getByRole('dialog'), 'Send').click();
  await expect(getMessageRow(page, 'map.png')).toBeVisible();
});
