// A seeded random walk through the app. WALK_STEP_COUNT lengthens it, and TEST_SEED changes it.
import fc from 'fast-check';
import { createGroup, database, seedMessage } from '../support/accounts';
import { buildNote, seedFavorite } from '../../dev/seed/favoriteRecords';
import { getContactLinkId } from '../../src/domain/account/contactLinks';
import { closeScreen, getButton, getChatRow, getScreens, getTextbox } from '../support/browser';
import '../support/commonSetup';
import { dropFile, isMessageRead, ringDevice, traverseHistory } from '../support/navigationActions';
import { getFavoriteRow, getNoteBody } from '../support/noteActions';
import { expect, test } from './fixtures';

const STEP_COUNT = Number(process.env.WALK_STEP_COUNT ?? 60);
const WINDOW_WIDTHS = [390, 1_000, 1_280];
const TAB_PATHS = { '/': 'Chats', '/contacts': 'Contacts', '/favorites': 'Favorites', '/me': 'Me' };
const POLL_OPTIONS = { intervals: [20, 50, 100], timeout: 20_000 };

const pickItem = (items, choice) => items[choice % items.length];
const getPath = ({ page }) => new URL(page.url()).pathname;
const getUrlChat = (walk) => walk.chats.find(({ id }) => getPath(walk).startsWith(`/chats/${id}`));

/** The visible text field, and its key in `walk.texts`. */
async function findField(walk) {
  const fields = [
    { locator: getTextbox(walk.page, 'Message'), key: getUrlChat(walk)?.id },
    { locator: getNoteBody(walk.page), key: 'note' },
    { locator: getTextbox(walk.page, 'Group name'), key: 'groupName' },
  ];
  for (const field of fields) if (await field.locator.isVisible()) return field;
}

/** Resolves to false if the user stays. Only a confirmed discard may lose the form's text. */
async function answerDiscardPrompt(walk, choice) {
  const prompt = walk.page.getByRole('dialog', { name: 'Discard your changes?' });
  if (!(await prompt.isVisible())) return true;
  const discards = choice % 3 > 0;
  await getButton(prompt, discards ? 'Discard' : 'Cancel').click();
  if (!discards) return false;
  await walk.page.getByLabel('Group name').waitFor({ state: 'detached' });
  walk.texts.groupName = '';
  return true;
}

/** Resolves to whether the tab's list is visible. */
async function showList(walk, tabName, choice) {
  const tab = walk.page.getByRole('tab', { name: tabName, exact: true });
  while (!(await tab.and(walk.page.locator('[aria-selected=true]')).isVisible())) {
    await ((await tab.isVisible()) ? tab.click() : closeScreen(walk.page));
    if (!(await answerDiscardPrompt(walk, choice))) return false;
    await checkInvariants(walk);
  }
  return true;
}

async function expectSentTo(chat, field, value) {
  const query = database.collection(`conversations/${chat.id}/messages`).where(field, '==', value);
  await expect.poll(async () => (await query.get()).size, POLL_OPTIONS).toBe(1);
}

const STEPS = {
  async selectTab({ page }, choice) {
    await page.keyboard.press(`ControlOrMeta+${(choice % 4) + 1}`);
  },
  async openChat(walk, choice) {
    const { id, title } = pickItem(walk.chats, choice);
    if (!(await showList(walk, 'Chats', choice))) return;
    await getChatRow(walk.page, '').getByText(title, { exact: true }).click();
    await expect(walk.page).toHaveURL(`/chats/${id}`);
  },
  async openContact(walk, choice) {
    const row = walk.page.getByTestId(/(contact|group)-row/).filter({ hasText: pickItem(walk.chats, choice).title });
    if (await showList(walk, 'Contacts', choice)) await row.click();
  },
  async openForm(walk, choice) {
    if (await showList(walk, 'Contacts', choice)) await getButton(walk.page, 'New group').click();
  },
  async openNote(walk, choice) {
    if (await showList(walk, 'Favorites', choice)) await getFavoriteRow(walk.page, 'Packing').click();
  },
  async openInfo({ page }) {
    const title = page.getByRole('button', { name: /, (Contact|Group) Info$/ });
    if (await title.isVisible()) await title.click();
  },
  async searchChat({ page }) {
    if (await getButton(page, 'Chat menu').isVisible()) await page.keyboard.press('ControlOrMeta+f');
  },
  async closeTopScreen(walk) {
    if (!TAB_PATHS[getPath(walk)]) await closeScreen(walk.page);
  },
  goBack: ({ page }) => traverseHistory(page, -1),
  goForward: ({ page }) => traverseHistory(page, 1),
  reloadPage: ({ page }) => page.reload(),
  async resizeWindow({ page }, choice) {
    await page.setViewportSize({ width: pickItem(WINDOW_WIDTHS, choice), height: 800 });
    await page.evaluate('new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))');
  },
  async typeText(walk, choice) {
    const field = await findField(walk);
    if (!field) return;
    // The composer restores its own caret.
    await (field.key === getUrlChat(walk)?.id ? field.locator.focus() : field.locator.press('ControlOrMeta+End'));
    await walk.page.keyboard.type(`w${choice}`);
    walk.texts[field.key] = `${walk.texts[field.key] ?? ''}w${choice}`;
  },
  async sendDraft(walk) {
    const chat = getUrlChat(walk);
    if (!(await getButton(walk.page, 'Send').isVisible())) return;
    await getButton(walk.page, 'Send').click();
    await expectSentTo(chat, 'body', walk.texts[chat.id]);
    walk.texts[chat.id] = '';
  },
  async dropAttachment(walk, choice) {
    const { page } = walk;
    const chat = getUrlChat(walk);
    if (!(await getTextbox(page, 'Message').isVisible())) return;
    await dropFile(getTextbox(page, 'Message'), `${choice}.txt`);
    const sheet = page.getByRole('dialog', { name: `Send to ${chat.title}?` });
    await getButton(sheet, 'Send').waitFor();
    if (choice % 2) await traverseHistory(page, -1).then(() => answerDiscardPrompt(walk, 0));
    await checkInvariants(walk);
    if (!(await sheet.isVisible())) return;
    expect(getUrlChat(walk)).toBe(chat);
    await getButton(sheet, 'Send').press('Enter');
    await expectSentTo(chat, 'attachment.fileName', `${choice}.txt`);
  },
  async receiveMessage(walk, choice) {
    const chat = pickItem(walk.chats, choice);
    chat.unseenMessageId ??= await seedMessage(chat.id, chat.sender, `Incoming ${choice}`);
  },
  async receiveCall(walk, choice) {
    const { page } = walk;
    const hangUp = await ringDevice(page, pickItem(walk.chats, choice).sender, walk.user);
    const coveredChat = getUrlChat(walk) ?? walk.chats[0];
    const messageId = await seedMessage(coveredChat.id, coveredChat.sender, `During call ${choice}`);
    coveredChat.unseenMessageId ??= messageId;
    await expect(page.getByTestId('toast')).toContainText(`During call ${choice}`);
    if (choice % 2) {
      await getButton(page, 'Accept').press('Enter');
      await getButton(page, 'Hang up').waitFor();
    }
    await checkUnseenMessages(walk);
    await hangUp();
    await page.getByTestId('call-phase').waitFor({ state: 'detached' });
  },
};
const FREQUENT_STEP_NAMES = ['typeText', 'typeText', 'openChat', 'goBack'];

async function checkUnseenMessages({ chats, user }) {
  for (const { id, title, unseenMessageId } of chats)
    if (unseenMessageId) expect(await isMessageRead(id, unseenMessageId, user), `Read in ${title}`).toBe(false);
}

function getExpectedHeading(walk) {
  const path = getPath(walk);
  if (path.endsWith('/info')) return ' Info';
  if (path.endsWith('/new-group')) return 'New group';
  return TAB_PATHS[path] ?? getUrlChat(walk)?.title ?? 'Edit note';
}

async function checkInvariants(walk) {
  const { page } = walk;
  await expect(async () => {
    const [path, chat, field] = [getPath(walk), getUrlChat(walk), await findField(walk)];
    const headings = await getScreens(page).locator('> :first-child').allTextContents();
    expect(headings.at(-1), path).toContain(getExpectedHeading(walk));
    const showsChat = chat !== undefined && (path.endsWith(chat.id) || page.viewportSize().width >= 1_200);
    expect(field !== undefined, `A field at ${path}`).toBe(showsChat || /new-group|notes/.test(path));
    if (field)
      expect(
        await field.locator.evaluate((element) => element.value ?? element.textContent, null, { timeout: 1_000 }),
      ).toBe(walk.texts[field.key] ?? '');
    if (!showsChat) return;
    expect(await page.getByRole('button', { name: `${chat.title}, ` }).count()).toBe(1);
    chat.unseenMessageId = undefined;
  }).toPass(POLL_OPTIONS);
  await checkUnseenMessages(walk);
}

test('a random walk keeps URL, screen and recipient consistent, loses no text and reads nothing unseen', async ({
  openDevice,
}) => {
  test.setTimeout(60_000 + STEP_COUNT * 3_000);
  const { alice, bob, carol, groupId, directId } = await createGroup();
  const chats = [
    { id: directId, title: bob.displayName, sender: bob },
    { id: getContactLinkId(alice.id, carol.id), title: carol.displayName, sender: carol },
    { id: groupId, title: 'Hiking', sender: bob },
  ];
  for (const chat of chats) chat.unseenMessageId = await seedMessage(chat.id, chat.sender, 'Hello');
  await seedFavorite(alice.id, buildNote({ title: 'Packing', bodyMarkdown: 'Boots' }));
  const page = await openDevice(alice, { permissions: ['microphone'] });
  const walk = { page, chats, user: alice, texts: { note: 'Boots', groupName: '' } };
  page.on('dialog', (beforeUnloadPrompt) => {
    walk.texts.groupName = '';
    void beforeUnloadPrompt.accept();
  });
  // Closes toasts, which can cover a row, except during a call.
  await page.addLocatorHandler(
    getButton(page.getByTestId('toast'), 'Close').and(page.locator('body:not(:has([aria-modal])) *')),
    (button) => button.evaluateAll(([element]) => element?.click()),
    { noWaitAfter: true },
  );

  const stepArbitrary = fc.tuple(fc.constantFrom(...Object.keys(STEPS), ...FREQUENT_STEP_NAMES), fc.nat(999_999));
  for (const [index, [name, choice]] of fc.sample(fc.noBias(stepArbitrary), STEP_COUNT).entries()) {
    await test.step(`${index}: ${name}(${choice}) at ${getPath(walk)}`, async () => {
      await STEPS[name](walk, choice);
      await answerDiscardPrompt(walk, choice);
      await checkInvariants(walk);
    });
  }
});
