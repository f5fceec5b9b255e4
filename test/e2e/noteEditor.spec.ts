import { createAccount, database } from '../support/accounts';
import AxeBuilder from '@axe-core/playwright';
import { devices } from '@playwright/test';
import { buildNote, seedFavorite } from '../../dev/seed/favoriteRecords';
import { getButton, getTextbox, setOnline, waitForServiceWorker } from '../support/browser';
import { generatePng } from '../support/generatedImages';
import { chooseFiles } from '../support/mediaBrowser';
import {
  composeText,
  getFavoriteRow,
  getNoteBody,
  openFavorite,
  openNewNote,
  readServerBodies,
  transferData,
  waitUntilSaved,
} from '../support/noteActions';
import { openPhoneEditor } from '../support/phoneEditorPage';
import { expect, test } from './fixtures';

const COMPOSITIONS = [
  ['ぎ', 'ぎゅう', 'ぎゅうにゅう', '牛乳'],
  ['j', 'ji', 'ji dan', '鸡蛋'],
  ['น', 'น้', 'น้ำ'],
  ['d', 'du', 'dudh', 'दूध'],
];
const COMPOSED_BODY = '- [ ] 牛乳**牛乳**\n- [ ] 鸡蛋**鸡蛋**\n- [ ] น้ำ**น้ำ**\n- [ ] दूध**दूध**\n- [ ] ';
const getCheckbox = (page, name) => page.getByRole('checkbox', { name, exact: true });

/** Each word is typed into an empty to-do, and then again in bold. */
async function composeWords(page, toggleBold) {
  for (const [index, steps] of COMPOSITIONS.entries()) {
    await (
      await composeText(page, steps)
    )();
    await toggleBold();
    await (
      await composeText(page, steps)
    )();
    await expect(page.locator('.note-bold').nth(index)).toHaveText(steps.at(-1));
    await toggleBold();
    await page.keyboard.press('Enter');
    await expect(page.getByRole('checkbox')).toHaveCount(index + 2);
  }
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('Japanese, Chinese, Thai and Hindi compose in to-dos and in bold', async ({ openDevice }) => {
  const account = await createAccount();
  const page = await openDevice(account);
  await openNewNote(page);
  await getButton(page, 'To-do item').click();
  await composeWords(page, () => getButton(page, 'Bold').click());
  await expect.poll(() => readServerBodies(account)).toEqual([COMPOSED_BODY]);
});

test.describe("the phone's editor page", () => {
  const { defaultBrowserType, ...phone } = devices['Pixel 7'];
  test.use(phone);

  test('composes four scripts, holds an external edit until a composition ends, and survives a reload', async ({
    page,
  }) => {
    const editor = await openPhoneEditor(page, '');
    await getNoteBody(page).waitFor();
    await editor.runCommand('todo');
    await composeWords(page, () => editor.runCommand('bold'));
    await expect.poll(editor.getBody).toBe(COMPOSED_BODY);

    await composeText(page, ['た', 'たま']);
    await editor.editExternally([{ from: 0, to: 0, insert: '# List\n' }]);
    const commitText = await composeText(page, ['たまご', '卵']);
    await expect(getNoteBody(page)).not.toContainText('List');
    await commitText();
    await expect(getNoteBody(page)).toContainText('List');
    await page.keyboard.type('!');
    await expect.poll(editor.getBody).toBe(`# List\n${COMPOSED_BODY}卵!`);
    await page.reload();
    await expect(getCheckbox(page, '卵!')).toBeVisible();
  });

  test('ticks, reorders and indents by touch', async ({ page }) => {
    const editor = await openPhoneEditor(page, '- [ ] Milk\n- [ ] Eggs\n- [ ] Oats');
    const session = await page.context().newCDPSession(page);
    async function swipeFrom({ x, y }, distanceX, distanceY) {
      await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
      for (const fraction of [0.5, 1]) {
        const touchPoints = [{ x: x + fraction * distanceX, y: y + fraction * distanceY }];
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
      }
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }
    await getCheckbox(page, 'Milk').tap();
    await expect(getCheckbox(page, 'Milk')).toBeChecked();
    await expect(getNoteBody(page)).not.toBeFocused();
    expect(await getCheckbox(page, 'Milk').boundingBox()).toMatchObject({ width: 44, height: 44 });
    await swipeFrom(await getCenter(page.locator('.note-grip').first()), 0, 88);
    await expect.poll(editor.getBody).toBe('- [ ] Eggs\n- [ ] Oats\n- [x] Milk');
    await swipeFrom(await getCenter(getCheckbox(page, 'Oats')), 60, 0);
    await expect.poll(editor.getBody).toBe('- [ ] Eggs\n    - [ ] Oats\n- [x] Milk');
  });
});

test('a list is ticked, extended, reordered and reset in one view, and pasted text keeps its formats @phone', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const untouchedText = '\ufeff# Shop\r\n*  _fresh_ 2\\*3\r\n';
  await seedFavorite(account.id, buildNote({ title: 'List', bodyMarkdown: `${untouchedText}- [ ] Milk` }));
  const page = await openDevice(account);
  const body = getNoteBody(page);
  const expectBody = (text) => expect.poll(() => readServerBodies(account)).toEqual([untouchedText + text]);
  await openFavorite(page, 'List');
  await expect(body).toHaveText('Shop• fresh 2*3Milk');
  await getCheckbox(page, 'Milk').check();
  await body.press('ControlOrMeta+End');
  await page.keyboard.press('Enter');
  await getButton(page, 'Bold').click();
  await page.keyboard.type('two eggs\n\nend');
  await getCheckbox(page, 'two eggs').dragTo(getCheckbox(page, 'Milk'));
  await expectBody('- [ ] **two eggs**\n- [x] Milk\nend');
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);

  await getButton(page, 'Uncheck all').click();
  await page.keyboard.press('Enter');
  const html = `<b style="font-weight:normal"><p><span style="font-weight:700">Tea </span>and <a href="https://example.test/a">cake</a> <img alt="photo" src="https://example.test/a.png"></p>
    <ul><li><i><em>one</em></i></li><ul><li>2*3</li></ul><li><input type="checkbox" checked> done</li></ul><ol start="3"><li>three</li></ol></b>`;
  await transferData(body, 'paste', { 'text/plain': 'plain', 'text/html': html });
  await expectBody(
    '- [ ] **two eggs**\n- [ ] Milk\nend\n**Tea** and [cake](https://example.test/a) [photo](https://example.test/a.png)\n\n- *one*\n    - 2*3\n- [x] done\n\n3. three',
  );
});

test('images and files are added offline by button, paste and drop, and reach a second device @serviceWorker', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const page = await openDevice(account);
  const body = getNoteBody(page);
  const buffer = generatePng();
  await waitForServiceWorker(page);
  await setOnline(page, false);
  await openNewNote(page);
  await page.keyboard.type('Soup');
  await chooseFiles(getButton(page, 'Add image'), [{ name: 'pot [1].png', mimeType: 'image/png', buffer }]);
  await expect(body.getByRole('img', { name: 'pot [1].png' })).toBeVisible();
  await transferData(body, 'paste', { 'pasted.png': { type: 'image/png', bytes: [...buffer] } });
  await expect(body.getByRole('img', { name: 'pasted.png' })).toBeVisible();
  await transferData(body, 'drop', { 'recipe.pdf': { type: 'application/pdf', bytes: [1, 2, 3] } });
  await expect(body.getByRole('button', { name: 'recipe.pdf 3 B' })).toHaveCount(1);
  await page.reload();
  await expect(body.getByRole('img')).toHaveCount(2);
  await setOnline(page, true);
  await waitUntilSaved(page);

  const secondPage = await openDevice(account);
  await openFavorite(secondPage, 'Soup');
  await expect(getFavoriteRow(secondPage, 'Soup').locator('img')).toBeVisible();
  await getNoteBody(secondPage).getByRole('button', { name: 'recipe.pdf 3 B · Tap to download' }).click();
  const download = secondPage.waitForEvent('download');
  await getButton(secondPage, 'recipe.pdf 3 B').click();
  expect((await download).suggestedFilename()).toBe('recipe.pdf');
  await getNoteBody(secondPage).getByRole('img', { name: 'pasted.png' }).click();
  await expect(getButton(secondPage, 'Zoom in')).toBeVisible();
});

test('in Italian at 320 wide, labels are whole and a long title wraps; shortcuts work on a Thai layout', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const noteId = await seedFavorite(
    account.id,
    buildNote({ title: 'Lista della spesa '.repeat(5).slice(0, 84), bodyMarkdown: '- [ ] a\n- [ ] b' }),
  );
  const page = await openDevice(account, { viewport: { width: 320, height: 640 } });
  await page.goto(`/favorites/notes/${noteId}`);
  await getNoteBody(page).press('ControlOrMeta+End');
  await getNoteBody(page).dispatchEvent('keydown', { key: 'ล', code: 'BracketRight', ctrlKey: true, metaKey: true });
  await expect.poll(() => readServerBodies(account)).toEqual(['- [ ] a\n    - [ ] b']);

  await database.doc(`users/${account.id}`).update({ language: 'it', serverUpdatedAt: new Date() });
  for (const element of [
    page.getByText('Anteprima'),
    page.getByText('Modifica', { exact: true }),
    getTextbox(page, 'Titolo'),
  ]) {
    await expect(element).toBeInViewport({ ratio: 1 });
    expect(
      await element.evaluate((node) => [node.scrollWidth - node.clientWidth, node.scrollHeight - node.clientHeight]),
    ).toEqual([0, 0]);
  }
});
