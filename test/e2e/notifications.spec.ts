// Toasts, system notifications and the notification worker.
import { createContactPair, database, seedMessage } from '../support/accounts';
import { applyRecall } from '../../functions/src/messaging/messageRecall';
import { APP_URL, getButton, getMessageRow, getTextbox, openTab, setOnline } from '../support/browser';
import { listStoredKeys } from '../support/browserStorage';
import { expect, test } from './fixtures';

const findWorker = (page) =>
  page
    .context()
    .serviceWorkers()
    .find((candidate) => candidate.url().endsWith('/notification-worker.js'));

async function listNotifications(page) {
  return findWorker(page)?.evaluate(async () =>
    (await self.registration.getNotifications()).map(({ title, body }) => `${title} | ${body}`),
  );
}

/** Playwright reports every page as focused. */
const blurWindow = (page) =>
  page.evaluate(() => {
    document.hasFocus = () => false;
    dispatchEvent(new Event('blur'));
  });

/** Resolves to a function that delivers a decrypted push payload to the notification worker. */
async function connectToWorker(page) {
  const session = await page.context().newCDPSession(page);
  const registrationId = await new Promise((resolve) => {
    session.on('ServiceWorker.workerRegistrationUpdated', ({ registrations }) => {
      const registration = registrations.find(({ scopeURL }) => scopeURL.endsWith('/notification-worker/'));
      if (registration) resolve(registration.registrationId);
    });
    void session.send('ServiceWorker.enable');
  });
  return (payload) =>
    session.send('ServiceWorker.deliverPushMessage', {
      origin: APP_URL,
      registrationId,
      data: JSON.stringify(payload),
    });
}

test('with the permission denied, Me shows the status and a toast still opens its chat @serviceWorker', async ({
  openDevice,
}) => {
  const { alice, bob, conversationId } = await createContactPair();
  // Chromium denies every permission that the list omits.
  const page = await openDevice(alice, { permissions: [] });
  await openTab(page, 'Me');
  await expect(getButton(page, 'Notifications')).toContainText('Notifications off.');
  await getButton(page, 'Notifications').click();
  await expect(page.getByText('Your browser is blocking notifications')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Show notifications' })).toBeDisabled();

  await seedMessage(conversationId, bob, 'Lunch?');
  await page.getByTestId('toast').getByText('Lunch?').click();
  await expect(getMessageRow(page, 'Lunch?')).toBeVisible();
  await seedMessage(conversationId, bob, 'At noon');
  await expect(getMessageRow(page, 'At noon')).toBeVisible();
  await expect(page.getByTestId('toast')).toHaveCount(0);
  expect(await page.evaluate('pushService.calls')).not.toContain('register');
});

test('an unfocused window and the worker show each event once, until a recall or an offline sign-out @serviceWorker', async ({
  openDevice,
}) => {
  const { alice, bob, conversationId } = await createContactPair();
  const page = await openDevice(alice, { permissions: ['notifications'] });
  const waitForNotifications = (expectedTexts) => expect.poll(() => listNotifications(page)).toEqual(expectedTexts);
  await openTab(page, 'Me');
  await expect(getButton(page, 'Notifications')).toContainText('Notifications on.');
  await blurWindow(page);
  const recalledId = await seedMessage(conversationId, bob, 'Wrong chat');
  await waitForNotifications(['Bob Tanaka | Wrong chat']);
  await applyRecall(bob.id, conversationId, recalledId);
  await waitForNotifications([]);

  const deliverPush = await connectToWorker(page);
  const [{ id: deviceId }] = (await database.collection('devices').where('userId', '==', alice.id).get()).docs;
  const pushNotification = (eventId, fields = {}) => {
    const notification = {
      kind: 'message',
      eventId,
      eventTime: Date.now(),
      conversationId: eventId,
      title: 'Push',
      body: eventId,
    };
    return deliverPush({ type: 'show', deviceId, notification, ...fields });
  };
  await page.goto('about:blank');
  await pushNotification(recalledId);
  await pushNotification('for another session', { deviceId: 'other-device' });
  await deliverPush({ type: 'dismiss', deviceId, eventId: 'dismissed early' });
  await pushNotification('dismissed early');
  await pushNotification('new');
  await waitForNotifications(['Push | new']);

  await page.goto('/me');
  await expect(getButton(page, 'Notifications')).toContainText('Notifications on.');

  // Safari ends a subscription whose pushes show nothing, also while a window is focused.
  const worker = findWorker(page);
  await worker.evaluate(() => {
    self.shownBodies = [];
    self.registration.showNotification = async (title, { body }) => void self.shownBodies.push(body);
  });
  for (const eventId of ['first report', 'new', 'dismissed early'])
    await pushNotification(eventId, { requiresNotification: true });
  await deliverPush({ type: 'dismiss', deviceId, eventId: 'new', replacement: { body: 'Message recalled' } });
  await expect
    .poll(() => worker.evaluate('shownBodies.sort()'))
    .toEqual(['', 'Message recalled', 'first report', 'new']);

  await setOnline(page, false);
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await getTextbox(page, 'E-mail address').waitFor();
  // Without the session's deviceId, the worker discards every payload.
  expect(await listStoredKeys(page, 'tern-notifications')).toEqual([]);
  await waitForNotifications([]);
  expect(await page.evaluate('pushService.calls.at(-1)')).toBe('unregister');
});
