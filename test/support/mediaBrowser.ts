// Attachment actions shared by the browser tests and the benchmark.
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { getButton } from './browser';

export async function chooseFiles(button, files) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(files);
}

/** Leaves the review step open. */
export async function pickFiles(page: Page, source: 'Image' | 'File', files) {
  await getButton(page, 'Attach').click();
  await chooseFiles(page.getByRole('dialog').getByRole('button', { name: source }), files);
  await page.getByTestId('media-review').waitFor();
  await page.getByTestId('media-review').locator('[aria-busy=true]').first().waitFor({ state: 'detached' });
}

export async function attachFiles(page: Page, source: 'Image' | 'File', files) {
  await pickFiles(page, source, files);
  await getButton(page.getByRole('dialog'), 'Send').click();
}

export async function saveDownload(button) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** A JPEG landscape whose colors depend on `index`. `grain` adds the noise that gives a camera's file size. */
export async function generatePhoto(page: Page, index: number, { width = 1_200, height = 900, grain = 0 } = {}) {
  const dataUrl = await page.evaluate(
    ({ index, width, height, grain }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d')!;
      context.fillStyle = `hsl(${190 + 47 * index} 70% 72%)`;
      context.fillRect(0, 0, width, height);
      context.fillStyle = '#FFF3B0';
      context.arc(width * (0.2 + (index % 4) * 0.2), width * 0.2, width / 10, 0, 7);
      context.fill();
      context.fillStyle = `hsl(${140 + 47 * index} 40% 30%)`;
      context.fill(new Path2D(`M0 ${height} L${width * 0.4} ${height * 0.45} L${width} ${height}`));
      if (grain > 0) {
        const pixels = context.getImageData(0, 0, width, height);
        const { data } = pixels;
        for (let offset = 1; offset < data.length; offset += 4) data[offset] += (Math.random() - 0.5) * grain;
        context.putImageData(pixels, 0, 0);
      }
      return canvas.toDataURL('image/jpeg');
    },
    { index, width, height, grain },
  );
  return { name: `photo-${index}.jpg`, mimeType: 'image/jpeg', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

/** Drags from the middle of the viewer, and leaves the button pressed. */
export async function startViewerSwipe(page: Page, distanceX: number, distanceY: number) {
  const { x, y, width, height } = await page.getByTestId('viewer-frame').boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distanceX, y + height / 2 + distanceY, { steps: 3 });
}
