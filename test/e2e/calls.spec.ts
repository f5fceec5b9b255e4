import AxeBuilder from '@axe-core/playwright';
import { createContactPair } from '../support/accounts';
import {
  getButton,
  getChatRow,
  getMessageRow,
  getTextbox,
  openDirectChat,
  sendText,
  VIEWPORTS,
} from '../support/browser';
import { backdateCall, listCalls, listCallSignals, listCallSummaries } from '../support/calls';
import { installWebRtcProbe, listMicrophoneStates, readInboundAudio } from '../support/webRtcProbe';
import { expect, test } from './fixtures';

const POLL_OPTIONS = { intervals: [100] };
const expectPhase = (page, phase) => expect(page.getByTestId('call-phase')).toHaveText(phase);
const expectAccessible = async (page) =>
  expect((await new AxeBuilder({ page }).include('[role=dialog]').analyze()).violations).toEqual([]);
const readIceUsername = (page) => page.evaluate('peerConnection.currentRemoteDescription.sdp.match(/ice-ufrag:.+/)[0]');

async function openCallPair(openDevice) {
  const pair = await createContactPair();
  const pages = await Promise.all(
    [pair.alice, pair.bob].map((account) => openDevice(account, { permissions: ['microphone'] })),
  );
  await Promise.all(pages.map(installWebRtcProbe));
  await openDirectChat(pages[0], pair.bob.displayName);
  return { ...pair, pages, alicePage: pages[0], bobPage: pages[1] };
}

/** The energy of the next second of audio that `page` plays. Chromium's fake microphone beeps twice a second. */
async function measureAudioEnergy(page) {
  const { totalAudioEnergy, totalSamplesDuration = 0 } = await readInboundAudio(page);
  await expect
    .poll(async () => (await readInboundAudio(page)).totalSamplesDuration ?? 0, POLL_OPTIONS)
    .toBeGreaterThan(totalSamplesDuration + 1);
  return (await readInboundAudio(page)).totalAudioEnergy - totalAudioEnergy;
}

const expectAudio = (page) => expect.poll(() => measureAudioEnergy(page), POLL_OPTIONS).toBeGreaterThan(0.01);
const expectSilence = (page) => expect.poll(() => measureAudioEnergy(page), POLL_OPTIONS).toBeLessThan(1e-6);

test('carries audio both ways through mute, minimize and an ICE restart', async ({ openDevice }) => {
  const { alice, pages, alicePage, bobPage, conversationId } = await openCallPair(openDevice);

  await test.step('rings while typed keys stay in the draft', async () => {
    await openDirectChat(bobPage, alice.displayName);
    await getTextbox(bobPage, 'Message').fill('Draft');
    await getButton(alicePage, 'Call').click();
    await Promise.all([expectPhase(alicePage, 'Ringing'), expectPhase(bobPage, 'Incoming voice call')]);
    for (const key of ['Space', 'Enter', 'Escape', 'x']) await bobPage.keyboard.press(key);
    await Promise.all(pages.map(expectAccessible));
  });

  await test.step('connects with echo cancellation', async () => {
    await getButton(bobPage, 'Accept').click();
    await Promise.all(pages.map((page) => expectPhase(page, 'Connected')));
    await Promise.all(pages.map(expectAudio));
    await expect(alicePage.getByRole('timer')).toHaveText(/^0:(?!00)\d\d$/);
    await alicePage.setViewportSize({ width: 740, height: 340 });
    await expect(alicePage.getByRole('timer')).toBeInViewport({ ratio: 1 });
    await alicePage.setViewportSize(VIEWPORTS.desktop);
    expect(await alicePage.evaluate('microphoneTracks[0].getSettings().echoCancellation')).toBe(true);
  });

  await test.step('mutes one direction', async () => {
    await getButton(alicePage, 'Mute').click();
    await expect(getButton(alicePage, 'Mute')).toHaveAttribute('aria-pressed', 'true');
    await Promise.all([expectSilence(bobPage), expectAudio(alicePage)]);
    await getButton(alicePage, 'Mute').click();
  });

  await test.step('restarts ICE after a network change, on another output', async () => {
    await getButton(bobPage, 'Speaker').click();
    await bobPage.getByRole('menuitem', { name: 'Fake Audio Output 2' }).click();
    const previousUsername = await readIceUsername(alicePage);
    await bobPage.evaluate(() => {
      for (const isOnline of [false, true]) {
        Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
        dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
      }
    });
    await expect.poll(() => readIceUsername(alicePage), POLL_OPTIONS).not.toBe(previousUsername);
    await Promise.all(pages.map(expectAudio));
    await expect(bobPage.getByRole('dialog').getByRole('alert')).toBeHidden();
  });

  await test.step('minimizes, drags and restores', async () => {
    await getButton(alicePage, 'Minimize').click();
    await sendText(alicePage, 'Still here');
    await expect(getMessageRow(alicePage, 'Still here')).toBeVisible();
    const card = getButton(alicePage, 'Return to call');
    await card.hover();
    await alicePage.mouse.down();
    await alicePage.mouse.move(120, 400, { steps: 5 });
    await alicePage.mouse.up();
    expect((await card.boundingBox()).x).toBeLessThan(120);
    await card.click();
  });

  await getButton(alicePage, 'Hang up').click();
  await Promise.all(pages.map((page) => expectPhase(page, 'Ended')));
  for (const page of pages) {
    await expect(page.getByTestId('call-record')).toHaveText(/Voice call0:(?!00)\d\d/);
    expect(await listMicrophoneStates(page)).toEqual(['ended']);
  }
  await expect(getTextbox(bobPage, 'Message')).toHaveValue('Draft x');
  await expect(getTextbox(bobPage, 'Message')).toBeFocused();
  const [call] = await listCalls(conversationId);
  await expect.poll(() => listCallSignals(call.id)).toEqual([]);
});

test('acceptance 6: an unanswered call is missed after 45 s, and its record calls back', async ({ openDevice }) => {
  const { alice, alicePage, bobPage, conversationId } = await openCallPair(openDevice);
  await getButton(alicePage, 'Call').click();
  await expectPhase(alicePage, 'Ringing');
  const [call] = await listCalls(conversationId);
  expect(call.expiresAt - call.startedAt).toBe(45_000);
  await backdateCall(call.id, 44_000);

  await expect(alicePage.getByTestId('call-record')).toContainText('Missed call0:00');
  expect(await listCallSummaries(conversationId)).toEqual([{ outcome: 'missed', durationSec: 0 }]);
  expect(await listMicrophoneStates(alicePage)).toEqual(['ended']);
  await getChatRow(bobPage, alice.displayName).getByLabel('1 unread').click();
  await bobPage.getByTestId('call-record').click();
  await getButton(alicePage, 'Decline').click();
  await expect(bobPage.getByText('Alice Moreau declined the call.')).toBeVisible();
});

test('acceptance 7: a denied microphone starts no call and shows the settings prompt', async ({ openDevice }) => {
  const { alice, bob, conversationId } = await createContactPair();
  const page = await openDevice(alice);
  await page.context().grantPermissions([]);
  await openDirectChat(page, bob.displayName);
  await getButton(page, 'Call').click();

  await expect(page.getByRole('dialog', { name: 'Calls need your microphone' })).toContainText('site settings');
  await expect(page.getByTestId('call-phase')).toBeHidden();
  expect(await listCalls(conversationId)).toEqual([]);

  await page.context().grantPermissions(['microphone']);
  await getButton(page, 'Try again').click();
  await expectPhase(page, 'Calling');
});
