import AxeBuilder from '@axe-core/playwright';
import { traverseScreens } from '../support/screenTraversal';
import { expect, test } from './fixtures';

async function listSeriousViolations(page) {
  // Legacy mode saves opening a second page per run. It only omits cross-origin frames, and the app has none.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test('the screens keep the focus and have no serious axe finding or console error @phone', async ({
  openDevice,
}, testInfo) => {
  const page = await openDevice(undefined, {
    colorScheme: testInfo.project.name === 'phone' ? 'light' : 'dark',
    reducedMotion: 'reduce',
  });

  await traverseScreens(page, async (screenName) =>
    expect.soft(await listSeriousViolations(page), screenName).toEqual([]),
  );

  const consoleErrors = (await page.consoleMessages()).filter((message) => message.type() === 'error');
  expect(consoleErrors.map((message) => message.text())).toEqual([]);
});
