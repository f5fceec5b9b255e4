import AxeBuilder from '@axe-core/playwright';
import { createContactPair, createGroupOf } from '../support/accounts';
import {
  getButton,
  getChatRow,
  getMessageRow,
  getTextbox,
  openDirectChat,
  openTab,
  sendText,
  VIEWPORTS,
} from '../support/browser';
import { backdateCall, listCalls, listCallSignals, listCallSummaries } from '../support/calls';
import {
  expectAudio,
  expectMutualAudio,
  expectSilence,
  listMicrophoneStates,
  POLL_OPTIONS,
} from '../support/webRtcProbe';
import { expect, test } from './fixtures';
import { expectPhase, getCallNotice, getCallTile, openCallDevices, ringGroup } from '../support/callActions';
import { getNoteBody, readServerBodies } from '../support/noteActions';

const expectAccessible = async (page) =>
  expect((await new AxeBuilder({ page }).include('[role=dialog]').analyze()).violations).toEqual([]);
const readIceUsername = (page) =>
  page.evaluate('peerConnections[0].currentRemoteDescription.sdp.match(/ice-ufrag:.+/)[0]');

/** The app stops using the server, while its peer connections stay. */
function overrideOnline(page, values) {
  return page.evaluate((onlineValues) => {
    for (const isOnline of onlineValues) {
      Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
      dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
    }
  }, values);
}

async function openCallPair(openDevice) {
  const pair = await createContactPair();
  const pages = await openCallDevices(openDevice, [pair.alice, pair.bob]);
  await openDirectChat(pages[0], pair.bob.displayName);
  return { ...pair, pages, alicePage: pages[0], bobPage: pages[1] };
}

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
    await expectMutualAudio(pages);
    await expect(alicePage.getByRole('timer')).toHaveText(/^0:(?!00)\d\d$/);
    await alicePage.setViewportSize({ width: 740, height: 340 });
    await expect(alicePage.getByRole('timer')).toBeInViewport({ ratio: 1 });
    await alicePage.setViewportSize(VIEWPORTS.desktop);
    expect(await alicePage.evaluate('microphoneTracks[0].getSettings().echoCancellation')).toBe(true);
  });

  await test.step('mutes one direction, also on another microphone', async () => {
    await getButton(alicePage, 'Mute').click();
    await expect(getButton(alicePage, 'Mute')).toHaveAttribute('aria-pressed', 'true');
    await getButton(alicePage, 'Microphone').click();
    await alicePage.getByRole('menuitem', { name: 'Fake Audio Input 2' }).click();
    await expect
      .poll(() => alicePage.evaluate('peerConnections[0].getSenders()[0].track.label'))
      .toBe('Fake Audio Input 2');
    await Promise.all([expectSilence(bobPage), expectAudio(alicePage)]);
    await getButton(alicePage, 'Mute').click();
  });

  await test.step('restarts ICE after a network change, on another output', async () => {
    await getButton(bobPage, 'Speaker').click();
    await bobPage.getByRole('menuitem', { name: 'Fake Audio Output 2' }).click();
    const previousUsername = await readIceUsername(alicePage);
    await overrideOnline(bobPage, [false, true]);
    await expect.poll(() => readIceUsername(alicePage), POLL_OPTIONS).not.toBe(previousUsername);
    await expectMutualAudio(pages);
    await expect(bobPage.getByRole('dialog').getByRole('alert')).toBeHidden();
  });

  await test.step('minimizes to a card that covers no screen', async () => {
    await getButton(alicePage, 'Minimize').click();
    await sendText(alicePage, 'Still here');
    await expect(getMessageRow(alicePage, 'Still here')).toBeVisible();
    const card = await alicePage.getByRole('region', { name: 'Call with Bob Tanaka' }).boundingBox();
    expect((await alicePage.getByRole('main').boundingBox()).y).toBeGreaterThanOrEqual(card.y + card.height);
    await getButton(alicePage, 'Return to call').click();
  });

  await getButton(alicePage, 'Hang up').click();
  await Promise.all(pages.map((page) => expectPhase(page, 'Ended')));
  for (const page of pages) {
    await expect(page.getByTestId('call-record')).toHaveText(/Voice call0:(?!00)\d\d/);
  }
  expect(await Promise.all(pages.map(listMicrophoneStates))).toEqual([['ended', 'ended'], ['ended']]);
  await expect(getTextbox(bobPage, 'Message')).toHaveValue('Draft x');
  await expect(getTextbox(bobPage, 'Message')).toBeFocused();
  const [call] = await listCalls(conversationId);
  await expect.poll(() => listCallSignals(call.id)).toEqual([]);
});

test('a call moves to another device with its timer, mute state and note, and a reload ends it', async ({
  openDevice,
}) => {
  const { alice, bob, conversationId } = await createContactPair();
  const [desktop, bobPage] = await openCallDevices(openDevice, [alice, bob]);
  const [phone] = await openCallDevices(openDevice, [alice]);
  await phone.setViewportSize(VIEWPORTS.phone);
  await openTab(desktop, 'Contacts');
  await getButton(desktop, 'Call Bob Tanaka').click();
  await getButton(bobPage, 'Accept').click();
  await expectMutualAudio([desktop, bobPage]);
  await getButton(desktop, 'Take notes').click();
  await expect(getTextbox(desktop, 'Title')).toHaveValue(/^Call with Bob Tanaka, \w+ \d+, \d{4}$/);
  await getNoteBody(desktop).fill('Bring the map');
  await getButton(desktop, 'Mute').click();
  await expect.poll(() => readServerBodies(alice)).toEqual(['Bring the map']);

  await getButton(phone, 'Move call here').click();
  await expect(desktop.getByTestId('toast')).toContainText(/Call moved to .*Linux/);
  expect(await listMicrophoneStates(desktop)).toEqual(['ended']);
  await expect(getNoteBody(phone)).toHaveText('Bring the map');
  await expect(getButton(phone, 'Return to call')).toHaveText(/0:(?!00)\d\d/);
  await Promise.all([expectAudio(phone), expectSilence(bobPage)]);
  await getButton(phone, 'Mute').click();
  await expectAudio(bobPage);

  phone.on('dialog', (dialog) => dialog.accept());
  await Promise.all([phone.reload(), expect(getCallNotice(bobPage)).toHaveText('Call ended')]);
  await expect(bobPage.getByTestId('call-record')).toContainText('Voice call');
  await expect(getButton(bobPage, 'Open notes')).toHaveCount(0);
  await openDirectChat(desktop, bob.displayName);
  await getButton(desktop, 'Open notes').click();
  await expect(getNoteBody(desktop)).toHaveText('Bring the map');
  expect(await listCallSummaries(conversationId)).toMatchObject([{ outcome: 'ended' }]);
});

test('every pair of a four-person call has audio, and a member who leaves offline returns', async ({ openDevice }) => {
  const { members, groupId } = await createGroupOf(['Alice Moreau', 'Bob Tanaka', 'Carol Singh', 'Dan Okoro']);
  const pages = await openCallDevices(openDevice, members);
  const [alicePage, bobPage, carolPage, danPage] = pages;
  await ringGroup(alicePage, 'Hiking', ['Dan Okoro']);
  await expectPhase(bobPage, 'Incoming group call');
  await Promise.all([bobPage, carolPage].map((page) => getButton(page, 'Accept').click()));
  await getChatRow(danPage, 'Hiking').click();
  await expect(danPage.getByTestId('call-bar')).toContainText('3 people in the call');
  await getButton(danPage, 'Join').click();
  await expectMutualAudio(pages);

  await getButton(bobPage, 'Mute').click();
  await expect(getCallTile(alicePage, 'Bob Tanaka')).toContainText('Muted');
  await expect(getCallTile(alicePage, 'Dan Okoro')).toContainText('Speaking');
  await expectAccessible(alicePage);
  await getButton(bobPage, 'Hang up').click();

  await overrideOnline(danPage, [false]);
  await getButton(danPage, 'Hang up').click();
  await expect(alicePage.getByTestId('call-tile')).toHaveCount(2);
  expect((await listCalls(groupId))[0].busyUserIds).toContain(members[3].id);
  await overrideOnline(danPage, [true]);
  await getButton(danPage, 'Join').click();
  await expectMutualAudio([alicePage, carolPage, danPage]);

  for (const page of [alicePage, carolPage]) await getButton(page, 'Hang up').click();
  await expectPhase(danPage, 'Waiting for others');
  await getButton(danPage, 'Hang up').click();
  await expect(bobPage.getByTestId('call-record')).toHaveText([/Group call(?!0:00)\d:\d\d/]);
  await expect(bobPage.getByTestId('call-bar')).toHaveCount(0);
});

test('acceptance 6: an unanswered call is missed after 45 s, and its record calls back', async ({
  openDevice,
}, testInfo) => {
  const { alice, alicePage, bobPage, conversationId } = await openCallPair(openDevice);
  await getButton(alicePage, 'Call').click();
  await expectPhase(alicePage, 'Ringing');
  const [call] = await listCalls(conversationId);
  expect(call.expiresAt - call.startedAt).toBe(45_000);
  // The desktop run waits the real time.
  const skippedMs = testInfo.project.name === 'phone' ? 44_000 : 0;
  if (skippedMs > 0) await backdateCall(call.id, skippedMs);

  await expect(alicePage.getByTestId('call-record')).toContainText('Missed call0:00', { timeout: 65_000 });
  expect(Date.now() - call.startedAt + skippedMs).toBeGreaterThanOrEqual(45_000);
  expect(await listCallSummaries(conversationId)).toEqual([{ outcome: 'missed', durationSec: 0 }]);
  expect(await listMicrophoneStates(alicePage)).toEqual(['ended']);
  await getChatRow(bobPage, alice.displayName).getByLabel('1 unread').click();
  await bobPage.getByTestId('call-record').click();
  await getButton(alicePage, 'Decline').click();
  await expect(bobPage.getByText('Alice Moreau declined the call.')).toBeVisible();

  await bobPage.getByTestId('call-phase').waitFor({ state: 'detached' });
  await openTab(bobPage, 'Contacts');
  await getButton(bobPage, 'Recent calls').click();
  const recentCalls = bobPage.getByTestId('recent-call');
  await expect(recentCalls).toHaveText([/Alice Moreau.*Outgoing · Declined call/, /Alice Moreau.*Missed call/]);
  await getButton(recentCalls.last(), 'Call back').click();
  await expectPhase(alicePage, 'Incoming voice call');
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
