import { buildNote, seedFavorite } from '../../dev/seed/favoriteRecords';
import { createGroup, seedMessage } from '../support/accounts';
import { getButton, getChatRow, getMessageRow, getTextbox } from '../support/browser';
import { getFavoriteRow, getNoteBody } from '../support/noteActions';
import { expect, test } from './fixtures';

test('rows, menus, the emoji grid, selections and the recorder work by keyboard', async ({ openDevice }) => {
  const { alice, bob, carol, groupId } = await createGroup();
  await seedMessage(groupId, bob, 'First');
  await seedMessage(groupId, carol, 'Second');
  for (const [index, title] of ['Newer', 'Older'].entries())
    await seedFavorite(alice.id, buildNote({ title, bodyMarkdown: '- [x] Milk' }, Date.now() - index * 60_000));
  const page = await openDevice(alice, { permissions: ['microphone'] });
  const getBubble = (text) => getMessageRow(page, text).getByTestId('message-bubble');
  const getMenuItem = (name) => page.getByRole('menuitem', { name, exact: true });
  async function expectFocusAfter(keys, locator) {
    for (const key of keys) await page.keyboard.press(key);
    await expect(locator).toBeFocused();
  }

  await test.step('a message and its menu', async () => {
    await getChatRow(page, 'Second').press('Enter');
    await getBubble('First').waitFor();
    await getBubble('Second').click();
    await expectFocusAfter(['ArrowUp'], getBubble('First'));
    await expectFocusAfter(['Shift+F10'], getMenuItem('👍'));
    await expectFocusAfter(['ArrowRight', 'ArrowDown'], getMenuItem('Reply'));
    await expectFocusAfter(['ArrowLeft', 'Enter'], getTextbox(page, 'Search emoji'));
    const secondRow = page.getByTestId('emoji-grid').locator('[data-list-cell="2"]').getByRole('button');
    await secondRow.first().waitFor();
    await expectFocusAfter(['ArrowDown', 'ArrowRight', 'ArrowDown'], secondRow.nth(1));
    await expectFocusAfter(['Enter'], getBubble('First'));
  });

  await test.step('a recording', async () => {
    await getButton(page, 'Record voice message').press('Enter');
    await expect(getButton(page, 'Send')).toBeEnabled();
    await expectFocusAfter(['Escape'], getButton(page.getByRole('dialog'), 'Cancel'));
    await page.keyboard.press('Escape');
    await page.getByTestId('recording-bar').locator(':focus').press('Enter');
    await expect(page.getByTestId('voice-message')).toBeVisible();
  });

  await test.step('a selection and a deletion in Favorites', async () => {
    await page.keyboard.press('ControlOrMeta+3');
    await getFavoriteRow(page, 'Newer').press('Shift+F10');
    await getMenuItem('Select').press('Enter');
    await expect(page.getByRole('checkbox', { checked: true })).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('checkbox')).toHaveCount(0);
    await getFavoriteRow(page, 'Newer').press('Shift+F10');
    await getMenuItem('Pin').press('End');
    await expectFocusAfter(['Enter'], getButton(page, 'Cancel'));
    await expectFocusAfter(['Tab', 'Enter'], getFavoriteRow(page, 'Older'));
  });

  await test.step('a note', async () => {
    await page.keyboard.press('Enter');
    await getNoteBody(page).focus();
    await expectFocusAfter(['ControlOrMeta+e'], getButton(page, 'Preview'));
    await getButton(page, 'Uncheck all').focus();
    await expectFocusAfter(['Enter'], getButton(page, 'Preview'));
    await page.getByRole('checkbox', { name: 'Milk' }).press('Space');
    await expectFocusAfter(['ControlOrMeta+e'], getNoteBody(page));
    await getButton(page, 'Uncheck all').focus();
    await expectFocusAfter(['Enter'], getNoteBody(page));
  });
});
