// Attachment actions shared by the browser tests and the benchmark.
import type { Page } from '@playwright/test';
import { getButton } from './browser';

export async function chooseFiles(button, files) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(files);
}

export async function attachFiles(page: Page, source: 'Image' | 'File', files) {
  await getButton(page, 'Attach').click();
  await chooseFiles(page.getByRole('dialog').getByRole('button', { name: source, exact: true }), files);
}
