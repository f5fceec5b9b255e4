// Locators and user actions of calls, shared by the browser tests and the benchmark.
import { expect, type Page } from '@playwright/test';
import { getButton, getChatRow } from './browser';
import { installWebRtcProbe } from './webRtcProbe';

export const expectPhase = (page: Page, phase: string) => expect(page.getByTestId('call-phase')).toHaveText(phase);
export const getCallNotice = (page: Page) => page.getByRole('dialog').getByRole('alert');
export const getCallTile = (page: Page, name: string) => page.getByTestId('call-tile').filter({ hasText: name });

export function openCallDevices(openDevice, accounts): Promise<Page[]> {
  return Promise.all(
    accounts.map(async (account) => {
      const page = await openDevice(account, { permissions: ['microphone'] });
      await installWebRtcProbe(page);
      return page;
    }),
  );
}

/** Rings every member of a small group but `skippedNames`. */
export async function ringGroup(page: Page, title: string, skippedNames: string[] = []) {
  await getChatRow(page, title).click();
  await getButton(page, 'Call').click();
  for (const name of skippedNames) await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Start call').click();
}
