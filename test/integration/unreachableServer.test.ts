// The real SDK behind a proxy that drops its traffic, while the device reports a network.
import { createContactPair, database } from '../support/accounts';
import { addresses } from '../support/emulatorEnvironment';
import { startNetworkProxy } from '../support/networkProxy';
import { startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

afterEach(stopAllDevices);

async function startBehindProxy() {
  const { alice, conversationId } = await createContactPair();
  const proxy = await startNetworkProxy(addresses.ports.firestore);
  const device = await startDevice(alice, { firestorePort: proxy.port });
  const messages = database
    .collection(`conversations/${conversationId}/messages`)
    .orderBy('serverAt')
    .orderBy('clientSequence');
  const readDelivered = async () =>
    (await messages.get()).docs.map((message) => message.get('body') ?? message.get('state'));
  proxy.setReachable(false);
  return { device, proxy, readDelivered, sendText: (text) => device.client.messaging.sendText(conversationId, text) };
}

test('goes offline, and sends the messages from before and after a restart in order', async () => {
  const { device, proxy, readDelivered, sendText } = await startBehindProxy();
  ['w1', 'w2'].forEach(sendText);
  await waitUntil(() => expect(device.client.connection.getState()).toBe('offline'));
  await device.restartApp();
  sendText('w3');
  proxy.setReachable(true);
  await waitUntil(async () => expect(await readDelivered()).toEqual(['w1', 'w2', 'w3']));
});

test('Delete for me withdraws a queued message, and recalls one that the SDK already holds', async () => {
  const { device, proxy, readDelivered, sendText } = await startBehindProxy();
  const inFlightMessage = sendText('held by the SDK');
  await waitUntil(() => expect(device.client.connection.getState()).toBe('offline'));
  const [queuedMessage] = ['queued', 'kept'].map(sendText);
  [inFlightMessage, queuedMessage].forEach(device.client.messaging.hideMessage);
  proxy.setReachable(true);
  await waitUntil(async () => expect(await readDelivered()).toEqual(['recalled', 'kept']));
  const getMessages = device.openConversation(inFlightMessage.conversationId);
  await waitUntil(() => expect(getMessages()).toMatchObject([{ body: 'kept' }]));
});
