import { createContactPair, seedMessage } from '../support/accounts';
import { buildNote, seedFavorite } from '../../dev/seed/favoriteRecords';
import { buildImageAttachment } from '../support/attachmentFixture';
import { getChatRow, getMessageRow, getTextbox, openTab, sendText } from '../support/browser';
import { expect, test } from './fixtures';

const STACKED_MARKS = `ก${'\u0e47'.repeat(15_999)}`;

/** The rectangle of the last occurrence of `text`, and whether its element shows it unclipped. */
const measureText = (locator, text) =>
  locator.getByText(text).evaluate((element, target) => {
    const node = [...element.childNodes].findLast(({ data }) => data?.includes(target));
    const range = new Range();
    range.setStart(node, node.data.lastIndexOf(target));
    range.setEnd(node, node.data.lastIndexOf(target) + target.length);
    const [{ left, right, bottom }, frame] = [range, element].map((item) => item.getBoundingClientRect());
    return { left, isUnclipped: right <= frame.right + 1 && bottom <= frame.bottom + 1 };
  }, text);

test('a received text or file name cannot block rendering, reorder text or spoof a name', async ({ openDevice }) => {
  const { alice, bob, conversationId } = await createContactPair();
  const texts = [
    ...Array(10).fill(STACKED_MARKS),
    'שלום!\nSee you!',
    '请看https://example.com/a，然后回复 run setup.py',
  ];
  for (const text of texts) await seedMessage(conversationId, bob, text);
  const attachment = { ...buildImageAttachment(bob.id), fileName: `${'invoice '.repeat(28)}\u202efdp.exe` };
  await seedMessage(conversationId, bob, undefined, { kind: 'file', attachment });
  const table = `${'|a'.repeat(256)}\n${'|-'.repeat(256)}\n${'b\n'.repeat(258)}`;
  await seedFavorite(alice.id, buildNote({ title: 'Table', bodyMarkdown: `${STACKED_MARKS}\n\n${table}` }));
  const page = await openDevice(alice);
  const expectExtension = async (locator) => expect((await measureText(locator, 'fdp.exe')).isUnclipped).toBe(true);

  await expectExtension(getChatRow(page, 'Bob Tanaka'));
  await getChatRow(page, 'Bob Tanaka').click();
  await expectExtension(getMessageRow(page, 'invoice'));
  await expect(getMessageRow(page, '请看').getByRole('link')).toHaveAttribute('href', 'https://example.com/a');
  const [word, mark] = await Promise.all(['you', '!'].map((text) => measureText(getMessageRow(page, 'See you'), text)));
  expect(mark.left).toBeGreaterThan(word.left);
  await expect(getMessageRow(page, 'ก').last()).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/\u0e47{11}/);
  await sendText(page, '    alpha\n    beta');
  expect(await getMessageRow(page, 'alpha').getByText('alpha').textContent()).toBe('    alpha\n    beta');
  await getTextbox(page, 'Search').fill('invoice');
  await expectExtension(page.getByTestId('search-result'));

  await openTab(page, 'Favorites');
  await page.getByTestId('favorite-row').click();
  await page.getByText('Preview', { exact: true }).click();
  await expect(page.getByTestId('note-preview')).toHaveText(/^ก\u0e47{10}\|a\|a/);
});
