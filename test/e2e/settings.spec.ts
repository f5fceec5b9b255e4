// Language, Devices and Appearance.
import AxeBuilder from '@axe-core/playwright';
import spanish from '../../src/i18n/locales/es/strings';
import thai from '../../src/i18n/locales/th/strings';
import { createAccount, createContactPair, fetchSignInCode, readDocument, seedMessage } from '../support/accounts';
import { getButton, getChatRow, getTextbox, openTab, setOnline } from '../support/browser';
import { listStoredKeys } from '../support/browserStorage';
import { expect, test } from './fixtures';

const countLoadedLocales = (page) =>
  page.evaluate(
    () =>
      performance.getEntriesByType('resource').filter(({ name }) => /\/strings-[0-9a-f]{32}\.js$/.test(name)).length,
  );

test('acceptance 11: starts in Thai on a Thai device and switches to Spanish at once', async ({ openDevice }) => {
  const [account, page] = await Promise.all([createAccount(), openDevice(undefined, { locale: 'th-TH' })]);
  await getTextbox(page, thai.auth.emailLabel).fill(account.email);
  expect(await countLoadedLocales(page)).toBe(1);
  await getButton(page, thai.auth.sendCode).click();
  await getTextbox(page, thai.auth.codeLabel).waitFor();
  await getTextbox(page, thai.auth.codeLabel).fill(await fetchSignInCode(account.email));

  await openTab(page, thai.common.tabs.Me);
  await getButton(page, thai.settings.language.title).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  const spanishHeading = page.getByRole('heading', { name: spanish.settings.language.title });
  await expect(spanishHeading).toBeVisible();
  await expect.poll(async () => (await readDocument(`users/${account.id}`)).language).toBe('es');

  await page.reload();
  await expect(spanishHeading).toBeVisible();
  expect(await countLoadedLocales(page)).toBe(1);
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
  await page.getByRole('radio').first().click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'th');
});

test('a device that is signed out remotely wipes itself on its next connection @serviceWorker', async ({
  openDevice,
}) => {
  const { alice, bob, conversationId } = await createContactPair();
  await seedMessage(conversationId, bob, 'Door code 4711');
  const lostPage = await openDevice(alice);
  await expect(getChatRow(lostPage, 'Door code 4711')).toBeVisible();
  await setOnline(lostPage, false);

  const page = await openDevice(alice);
  await openTab(page, 'Me');
  await getButton(page, 'Devices').click();
  const rows = page.getByTestId('device-row');
  await expect(rows).toHaveText([/Chrome · Linux.*This device.*Desktop.*Last seen/, /Chrome · Linux.*Last seen/]);
  await rows.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(rows).toHaveCount(1);

  await setOnline(lostPage, true);
  await expect(getTextbox(lostPage, 'E-mail address')).toBeVisible();
  await expect(lostPage.getByText('This device was signed out from another of your devices')).toBeVisible();
  await expect.poll(() => listStoredKeys(lostPage, 'tern')).toEqual([]);
});

test('the appearance overrides the system and survives a reload, and the settings are accessible', async ({
  openDevice,
}) => {
  const page = await openDevice(await createAccount(), { colorScheme: 'dark' });
  const titleBarColor = page.locator('meta[name=theme-color]');
  await expect(titleBarColor).toHaveAttribute('content', '#0F2027');
  await openTab(page, 'Me');
  for (const name of ['Language', 'Notifications', 'Devices', 'Appearance']) {
    await getButton(page, name).click();
    await page.getByRole('heading', { name, exact: true }).waitFor();
    const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
    expect(violations).toEqual([]);
  }
  await page.getByRole('radio', { name: 'Light' }).click();
  await page.getByRole('radio', { name: 'Mint' }).click();
  await expect(titleBarColor).toHaveAttribute('content', '#94DDC0');
  await page.reload();
  await expect(page.getByRole('radio', { checked: true })).toHaveText([/Light/, /Standard/, /Mint/]);
  await expect(page.locator('#root > div').first()).toHaveCSS('background-image', /rgb\(148, 221, 192\)/);
});
