// Reads the keys of one of the app's IndexedDB databases.
import type { Page } from '@playwright/test';

export function listStoredKeys(page: Page, databaseName: string) {
  return page.evaluate(async (name) => {
    const getResult = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open(name));
    return getResult(database.transaction('entries').objectStore('entries').getAllKeys());
  }, databaseName);
}
