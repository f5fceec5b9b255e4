import { createAccount, database, fetchInbox, fetchSignInCode, generateEmail } from '../support/accounts';
import { getSignInCodePath } from '../../functions/src/auth/signInCodes';
import { getButton, getTextbox, requestCode } from '../support/browser';
import { expect, test } from './fixtures';

test('sign-in resumes after a restart, a lost response and failed downloads, and leaves one device', async ({
  openDevice,
}) => {
  const { id, email } = await createAccount();
  const page = await openDevice();
  await requestCode(page, email);
  await page.reload();
  await page.route('**/verifyCode', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getTextbox(page, 'Code').fill(await fetchSignInCode(email));
  await expect(getButton(page, 'Try again')).toBeVisible();

  const abortedChunks = [];
  for (const name of ['SignedInApp', 'accountClient'])
    await page.route(`**/${name}-*.js`, (route) => route.abort().then(() => abortedChunks.push(name)), { times: 1 });
  await page.reload();
  await expect.poll(() => abortedChunks).toHaveLength(2);
  await getTextbox(page, 'Code').fill(await fetchSignInCode(email));
  await expect(page.getByRole('tab').first()).toBeVisible();
  expect(await fetchInbox(email)).toHaveLength(1);
  const devices = await database.collection('devices').where('userId', '==', id).get();
  expect(devices.size).toBe(1);
});

test('an address whose daily codes are exhausted signs in with a long code', async ({ openDevice }) => {
  const email = `r&d.${generateEmail()}`;
  const issueTimes = Array(10).fill(Date.now() - 60_000);
  await database.doc(getSignInCodePath({ email, purpose: 'signIn' })).set({ issueTimes, attemptCount: 5 });
  const page = await openDevice();
  await requestCode(page, email);
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Enter all 20 digits.')).toBeVisible();
  await getTextbox(page, 'Code').pressSequentially(await fetchSignInCode(email));
  await expect(getTextbox(page, 'Display name')).toBeVisible();
});
