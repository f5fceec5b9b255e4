// Locators and user actions of Favorites, shared by the browser tests and the benchmark.
import type { Page } from '@playwright/test';
import { getTextbox, openTab } from './browser';

export const getFavoriteRow = (page: Page, text: string) => page.getByTestId('favorite-row').filter({ hasText: text });
export const getNoteBody = (page: Page) => getTextbox(page, 'Note');

export async function openFavorite(page: Page, text: string) {
  await openTab(page, 'Favorites');
  await getFavoriteRow(page, text).click();
}

export async function waitUntilSaved(page: Page) {
  await page
    .getByTestId('note-save-status')
    .filter({ hasText: /^Saved$/ })
    .waitFor();
}
