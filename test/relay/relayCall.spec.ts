import { createGroup } from '../support/accounts';
import { expect, test } from '../e2e/fixtures';
import { getButton } from '../support/browser';
import { expectPhase, getCallNotice, openCallDevices, ringGroup } from '../support/callActions';
import { listCalls, listCallSignals, listCallSummaries } from '../support/calls';
import { addresses } from '../support/emulatorEnvironment';
import { startUdpProxy } from '../support/udpProxy';
import { expectMutualAudio, expectSilence } from '../support/webRtcProbe';

const OUTAGE_MS = 5_000;

let proxy;
test.beforeAll(async () => (proxy = await startUdpProxy(addresses.ports.app, Number(process.env.TEST_TURN_PORT))));
test.afterAll(() => proxy.closeProxy());

test('members who are not contacts exchange only relay addresses, and audio recovers from an outage', async ({
  openDevice,
}) => {
  const { alice, bob, carol, groupId } = await createGroup();
  const pages = await openCallDevices(openDevice, [bob, carol]);
  const [bobPage, carolPage] = pages;
  await ringGroup(bobPage, 'Hiking', [alice.displayName]);
  await getButton(carolPage, 'Accept').click();
  await expectMutualAudio(pages);

  await test.step('an outage of 5 s', async () => {
    proxy.setReachable(false);
    await Promise.all([
      bobPage.waitForTimeout(OUTAGE_MS),
      expect(getCallNotice(bobPage)).toHaveText('Weak connection'),
      expectSilence(carolPage),
    ]);
    proxy.setReachable(true);
    await expectMutualAudio(pages);
  });

  await test.step('an outage that needs an ICE restart', async () => {
    proxy.setReachable(false);
    await Promise.all(pages.map((page) => expectPhase(page, 'Reconnecting')));
    proxy.setReachable(true);
    await expectMutualAudio(pages);
    await Promise.all(pages.map((page) => expectPhase(page, 'Connected')));
  });

  const [call] = await listCalls(groupId);
  const payloads = (await listCallSignals(call.id)).map(({ payload }) => payload).join();
  expect(new Set(payloads.match(/typ \w+( raddr \S+)?/g))).toEqual(new Set(['typ relay raddr 0.0.0.0']));
  for (const page of pages) await getButton(page, 'Hang up').click();
  await expect.poll(() => listCallSummaries(groupId)).toMatchObject([{ outcome: 'ended' }]);
});
