// Notifications, push tokens and the sign-in e-mail's language, with the real services on the emulators.
import { randomUUID } from 'node:crypto';
import {
  createAccount,
  createContactPair,
  createGroup,
  fetchInbox,
  fetchSignInCode,
  generateEmail,
  readDocument,
  seedMessage,
} from '../support/accounts';
import { database, SERVER_TIME } from '../../functions/src/common/database';
import { applyContactAction } from '../../functions/src/contacts/contactLinks';
import { applyInvitationAction } from '../../functions/src/invitations/invitationAccess';
import { applyRecall } from '../../functions/src/messaging/messageRecall';
import { sendCodeRequest } from '../../src/services/auth/codeRequests';
import thai from '../../src/i18n/locales/th/strings';
import { createTranslator } from '../../src/i18n/translator';
import { buildImageAttachment } from '../support/attachmentFixture';
import { createInvitationToken } from '../support/invitations';
import { createNodeBackend, startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

afterEach(stopAllDevices);

async function startUnfocusedDevice(account) {
  const device = await startDevice(account);
  device.adapters.deviceStatus.setState({ isFocused: false });
  device.client.notifications.setView({ t: createTranslator().t, language: 'en', isContactListOpen: false });
  const { notifier, pushService } = device.adapters;
  const waitForDisplayed = (expectedTexts) =>
    waitUntil(() => expect(notifier.displayed.map(({ title, body }) => `${title} | ${body}`)).toEqual(expectedTexts));
  return { device, notifier, pushService, waitForDisplayed };
}

test('notifies once for a message, not for a mention in a muted chat, follows an edit, and clears after a recall or a read elsewhere', async () => {
  const { alice, bob, groupId, directId } = await createGroup();
  await seedMessage(directId, alice, 'before the start');
  const { device, notifier, pushService, waitForDisplayed } = await startUnfocusedDevice(bob);
  device.client.messaging.setMuted(groupId, true);
  await seedMessage(groupId, alice, '@bob', { entities: [{ type: 'mention', offset: 0, length: 4, userId: bob.id }] });
  await waitUntil(() => expect(device.getChat(groupId).unreadCount).toBe(1));

  const messageId = await seedMessage(directId, alice, 'secret');
  await waitForDisplayed(['Alice Moreau | secret']);
  await waitUntil(() => expect(notifier.badgeCount).toBe(2));
  pushService.emitMessage({ type: 'show', notification: notifier.displayed[0] });
  const edit = { body: 'corrected', editedAt: new Date(), serverUpdatedAt: SERVER_TIME };
  await database.doc(`conversations/${directId}/messages/${messageId}`).update(edit);
  await waitForDisplayed(['Alice Moreau | corrected']);
  await applyRecall(alice.id, directId, messageId);
  await waitForDisplayed([]);

  await device.client.notifications.updateSettings({ showsPreviews: false });
  const lastMessageId = await seedMessage(directId, alice, 'private');
  await waitForDisplayed(['Tern | New message']);
  const otherDevice = await startDevice(bob);
  otherDevice.client.messaging.markMessageRead(
    await readDocument(`conversations/${directId}/messages/${lastMessageId}`),
  );
  await waitForDisplayed([]);
  await waitUntil(() => expect(notifier.badgeCount).toBe(0));
  expect(notifier.history.map(({ body }) => body)).toEqual(['secret', 'New message']);
});

test('notifies a group’s owner of a join request until it is withdrawn', async () => {
  const [{ alice, groupId }, dana] = await Promise.all([createGroup(), createAccount('Dana')]);
  const token = await createInvitationToken(alice, groupId, { requiresApproval: true });
  const { waitForDisplayed } = await startUnfocusedDevice(alice);
  await applyInvitationAction(dana.id, token, 'join');
  await waitForDisplayed(['Hiking | 1 person wants to join']);
  await applyInvitationAction(dana.id, token, 'withdraw');
  await waitForDisplayed([]);
});

test('notifies of a contact request until it is withdrawn, and of a call until it is missed', async () => {
  const [{ alice, bob }, carol] = await Promise.all([createContactPair(), createAccount('Carol Singh')]);
  const { waitForDisplayed } = await startUnfocusedDevice(bob);
  await applyContactAction(carol.id, bob.id, 'request');
  await waitForDisplayed(['Carol Singh | New contact request']);
  await applyContactAction(carol.id, bob.id, 'cancel');
  await waitForDisplayed([]);

  const { calls } = (await startDevice(alice)).client;
  await calls.startCall(bob.id);
  await waitForDisplayed(['Alice Moreau | Incoming voice call']);
  calls.store.getState().controls.leaveCall();
  await waitForDisplayed(['Alice Moreau | Missed call']);
});

test('stores the push token with the device’s settings, and stops notifications at an offline sign-out', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  const { device, notifier, pushService, waitForDisplayed } = await startUnfocusedDevice(bob);
  const { notifications, deviceId } = device.client;
  const waitForToken = (expectedToken) =>
    waitUntil(async () =>
      expect(JSON.parse((await readDocument(`devices/${deviceId}`)).pushToken)).toEqual(expectedToken),
    );
  await waitForToken({ token: 'development-token', language: 'en', showsPreviews: true });
  await notifications.updateSettings({ isEnabled: false, showsPreviews: false });
  await waitForToken(null);
  await notifications.enableNotifications();
  await waitForToken({ token: 'development-token', language: 'en', showsPreviews: false });

  await seedMessage(conversationId, alice, 'hi');
  await waitForDisplayed(['Tern | New message']);
  device.setOnline(false);
  await device.session.signOut();
  expect(pushService.calls).toEqual(['register', 'unregister', 'register', 'unregister']);
  expect(notifier).toMatchObject({ displayed: [], badgeCount: 0 });
});

test('removes the push token at sign-out, and sends the next code in the requested language', async () => {
  const { device } = await startUnfocusedDevice(await createAccount());
  const devicePath = `devices/${device.client.deviceId}`;
  await waitUntil(async () => expect((await readDocument(devicePath)).pushToken).not.toBeNull());
  await device.session.signOut();
  await waitUntil(async () => expect(await readDocument(devicePath)).toBeNull());

  const email = generateEmail();
  await sendCodeRequest({ ...device.adapters, backend: createNodeBackend() }, { purpose: 'signIn', email }, 'th');
  const expectedSubject = thai.auth.emailSubject.replace('{{code}}', await fetchSignInCode(email));
  expect(await fetchInbox(email)).toMatchObject([{ subject: expectedSubject }]);
});

test('an album raises one notification, however slowly it arrives', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  const { notifier } = await startUnfocusedDevice(bob);
  const fields = { kind: 'image', albumId: randomUUID(), albumSize: 3 };
  for (const expectedCount of [1, 2, 3]) {
    await seedMessage(conversationId, alice, undefined, { ...fields, attachment: buildImageAttachment(alice.id) });
    await waitUntil(() => expect(notifier.badgeCount).toBe(expectedCount));
  }
  expect(notifier.history.map(({ body }) => body)).toEqual(['Album of 3']);
});
