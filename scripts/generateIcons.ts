// `npx tsx scripts/generateIcons.ts`: renders the desktop and notification icons from assets/mark.svg.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../dev/launcher/prerequisites';
import { PROJECT_ROOT } from './processes';

const ROUNDED_STYLE = '#background { rx: 224px }';
const ICONS = [
  { file: 'public/icons/icon-192.png', size: 192, style: ROUNDED_STYLE },
  { file: 'public/icons/icon-512.png', size: 512, style: ROUNDED_STYLE },
  // A mask may remove everything outside the central circle of 80% diameter.
  { file: 'public/icons/maskable-512.png', size: 512, style: '#tern { scale: 0.8; transform-origin: center }' },
  // Android uses only the alpha channel.
  { file: 'assets/notification-icon.png', size: 96, style: '#background, circle { display: none }' },
];

async function generateIcons(): Promise<void> {
  const mark = await readFile(path.join(PROJECT_ROOT, 'assets/mark.svg'), 'utf8');
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--host-resolver-rules=MAP * ~NOTFOUND'],
  });
  const page = await browser.newPage();
  for (const { file, size, style } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${style}</style>${mark}`);
    await page.screenshot({ path: path.join(PROJECT_ROOT, file), omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
