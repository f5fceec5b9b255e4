import { createContactPair, readDocument, seedMessage } from '../support/accounts';
import { getChatRow, getMessageRow, openDirectChat, sendText } from '../support/browser';
import { expect, test } from './fixtures';

const TALL_TEXT = '\nline'.repeat(60);

test('a stored chat opens without the backend script, and shows the divider once it has loaded', async ({
  openDevice,
}) => {
  const { alice, bob, conversationId } = await createContactPair();
  await seedMessage(conversationId, bob, `stored${TALL_TEXT}`);
  const page = await openDevice(alice);
  const divider = page.getByText('Unread messages');
  await expect(page).toHaveTitle('(1) Tern');
  await getChatRow(page, bob.displayName).click();
  await expect(page).toHaveTitle('Tern');

  /** The messages arrive while the app is closed. Resolves to the script's pending request. */
  async function reopenAfterMessages(bodies) {
    await page.goto('/favicon.png');
    for (const body of bodies) await seedMessage(conversationId, bob, body);
    const routes = [];
    await page.route('**/backend.js', (route) => void routes.push(route), { times: 1 });
    await page.goto(`/chats/${conversationId}`, { waitUntil: 'commit' });
    await expect(
      page
        .getByTestId('message-row')
        .getByText(/\d:\d\d/)
        .last(),
    ).toBeInViewport();
    await expect.poll(() => routes).toHaveLength(1);
    return routes[0];
  }

  const failingRoute = await reopenAfterMessages(['short']);
  const list = await page.getByTestId('message-list').elementHandle();
  await failingRoute.abort();
  await expect(getMessageRow(page, 'short')).toBeInViewport();
  await expect(divider).toBeInViewport();
  expect(await list.evaluate((element) => element.isConnected)).toBe(true);
  await expect
    .poll(async () => (await readDocument(`conversations/${conversationId}/members/${alice.id}`)).lastReadAt)
    .toBe((await readDocument(`conversations/${conversationId}`)).lastMessageAt);

  await (await reopenAfterMessages(['first', 'second', `third${TALL_TEXT}`, 'fourth'])).continue();
  await expect(page).toHaveTitle('(1) Tern');
  await expect(getMessageRow(page, 'first')).toBeInViewport();
  await expect(divider).toBeInViewport();
});

test('a session that version 1.0.0 stored in IndexedDB stays signed in', async ({ openDevice }) => {
  const { alice, bob } = await createContactPair();
  const page = await openDevice(alice);
  await page.goto('/favicon.png');
  const sessionKey = await page.evaluate(async () => {
    const key = Object.keys(localStorage).find((name) => name.startsWith('firebase:authUser:'));
    const request = indexedDB.open('firebaseLocalStorageDb');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const store = request.result.transaction('firebaseLocalStorage', 'readwrite').objectStore('firebaseLocalStorage');
    store.put({ fbase_key: key, value: JSON.parse(localStorage[key]) });
    localStorage.removeItem(key);
    return new Promise((resolve) => (store.transaction.oncomplete = () => resolve(key)));
  });

  await page.goto('/');
  await openDirectChat(page, bob.displayName);
  await sendText(page, 'migrated');
  await expect(getMessageRow(page, 'migrated').getByLabel('Sent', { exact: true })).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toContain(sessionKey);
});
