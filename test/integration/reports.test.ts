import { createAccount, createGroup, database, fetchInbox, seedMessage } from '../support/accounts';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import { EMULATOR_PROJECT_ID } from '../../dev/ports';
import { createDeviceSession } from '../../functions/src/auth/deviceSessions';
import { applyGroupChange } from '../../functions/src/groups/groupDocuments';
import { isObjectReferenced } from '../../functions/src/media/objectPolicy';
import { applyRecall } from '../../functions/src/messaging/messageRecall';
import { resolveUserId, restoreAccount } from '../../functions/src/reports/accountSuspension';
import { storeReport } from '../../functions/src/reports/reportDocuments';
import { mailReport } from '../../functions/src/reports/reportEmail';
import { onReportCreated } from '../../functions/src/reports/reportFunctions';
import { submitReportContract } from '../../src/domain/report/reportCallables';
import { createSessionController } from '../../src/services/auth/sessionController';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { buildImageAttachment } from '../support/attachmentFixture';
import { createInvitationToken, joinWithToken, viewInvitation } from '../support/invitations';
import { createNodeBackend, startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

afterEach(stopAllDevices);

const buildMessageReport = (conversationId, messageId, comment = '') => ({
  reportId: randomUUID(),
  subject: { kind: 'message', conversationId, messageId },
  reason: 'harassment',
  comment,
});

test('a repeated report is mailed once, with only the reported album, whose files outlive a recall', async () => {
  const { alice, bob, groupId } = await createGroup();
  const { callFunction } = (await startDevice(alice)).client;
  const [attachment, secondAttachment] = [buildImageAttachment(bob.id), buildImageAttachment(bob.id)];
  const albumFields = { kind: 'image', albumId: randomUUID(), albumSize: 2 };
  await seedMessage(groupId, bob, 'unrelated text');
  const messageId = await seedMessage(groupId, bob, 'insult\nReporter: forged', { ...albumFields, attachment });
  await seedMessage(groupId, bob, '', { ...albumFields, attachment: secondAttachment });
  const request = buildMessageReport(groupId, messageId, ' Third time ');
  await callFunction(submitReportContract, request);
  await callFunction(submitReportContract, request);
  await applyRecall(bob.id, groupId, messageId);

  const [{ text }] = await waitUntil(async () => {
    const mails = (await fetchInbox(process.env.REPORT_EMAIL)).filter(({ subject }) =>
      subject.includes(request.reportId),
    );
    expect(mails).toHaveLength(1);
    return mails;
  });
  expect(text.split('\n')).toEqual(
    expect.arrayContaining([
      `Reported account: "Bob Tanaka" @${bob.handle}, userId ${bob.id}`,
      `Reporter: "Alice Moreau" @${alice.handle}, userId ${alice.id}`,
      'text: "insult\\nReporter: forged"',
      'comment: "Third time"',
      `objectKeys: ["${attachment.objectKey}","${secondAttachment.objectKey}"]`,
      `npm run suspend -- --project ${EMULATOR_PROJECT_ID} ${bob.id}`,
    ]),
  );
  expect(text).not.toContain('unrelated');
  expect(await isObjectReferenced(attachment.objectKey)).toBe(true);
});

test('a report that an SMTP failure or the mail limit has delayed is mailed once by the trigger’s retries', async () => {
  const [alice, bob] = await Promise.all([createAccount(), createAccount()]);
  const reportId = randomUUID();
  const report = database.doc(`reports/${reportId}`);
  const countMails = async () =>
    (await fetchInbox(process.env.REPORT_EMAIL)).filter(({ subject }) => subject.includes(reportId)).length;
  // The emulator does not retry a trigger, so the test undoes its run and makes the attempts itself.
  await storeReport(alice.id, { reportId, subject: { kind: 'user', userId: bob.id }, reason: 'spam', comment: '' });
  await waitUntil(async () => expect((await report.get()).get('mailedAt')).toBeDefined());
  await report.update({ mailedAt: FieldValue.delete() });
  const initialCount = await countMails();

  const failingServer = createServer((socket) => socket.end('421 Unavailable\r\n'))
    .listen(0, '127.0.0.1')
    .unref();
  await once(failingServer, 'listening');
  for (const [name, value, expectedError] of [
    ['SMTP_URL', `smtp://127.0.0.1:${failingServer.address().port}`, { responseCode: 421 }],
    ['MAILS_PER_HOUR', '1', { reason: 'safety.errors.mailLimit' }],
  ]) {
    const setting = jest.replaceProperty(process.env, name, value);
    await expect(mailReport(reportId).finally(() => setting.restore())).rejects.toMatchObject(expectedError);
  }
  failingServer.close();
  await mailReport(reportId);
  await mailReport(reportId);
  expect([await countMails(), onReportCreated.__endpoint.eventTrigger.retry]).toEqual([initialCount + 1, true]);
});

test('a message can be reported only by a user who was a member when it was sent', async () => {
  const [{ alice, bob, groupId }, dana] = await Promise.all([createGroup(), createAccount()]);
  const request = buildMessageReport(groupId, await seedMessage(groupId, alice, 'earlier'));
  const refusal = { reason: 'safety.errors.subjectMissing' };
  await expect(storeReport(dana.id, request)).rejects.toMatchObject(refusal);
  await joinWithToken(dana, await createInvitationToken(alice, groupId));
  await expect(storeReport(dana.id, request)).rejects.toMatchObject(refusal);
  await applyGroupChange(alice.id, groupId, { action: 'remove', userId: bob.id });
  await storeReport(bob.id, request);
  expect((await database.doc(`reports/${request.reportId}`).get()).get('details.text')).toBe('earlier');
});

test('`npm run suspend` signs the account out, and refuses its sign-in and its links until it is restored', async () => {
  const { alice, bob, groupId } = await createGroup();
  const tokens = [await createInvitationToken(alice), await createInvitationToken(alice, groupId)];
  const signIn = () => createDeviceSession(alice.email, { name: 'Laptop', platform: 'desktop' });
  const session = createSessionController({ ...createFakeAdapters(), backend: createNodeBackend() });
  await session.completeSignIn(await signIn());
  // Denied listeners make the emulator fail commits.
  jest.spyOn(session.store.getState().client, 'startSync').mockReturnValue(undefined);
  for (const identifier of [alice.id, alice.email.toUpperCase()])
    expect(await resolveUserId(identifier)).toBe(alice.id);
  await expect(resolveUserId(randomUUID())).rejects.toThrow('No account has');

  const args = ['run', 'suspend', '--', '--project', EMULATOR_PROJECT_ID, `@${alice.handle}`];
  expect((await promisify(execFile)('npm', args, { env: process.env })).stdout).toContain(
    `Suspended userId ${alice.id}`,
  );
  await session.connectClient();
  await waitUntil(() => expect(session.store.getState()).toEqual({ status: 'signedOut', reason: 'suspended' }));
  await expect(signIn()).rejects.toMatchObject({ reason: 'safety.errors.suspended' });
  for (const token of tokens)
    await expect(viewInvitation(bob, token)).rejects.toMatchObject({ reason: 'invitations.errors.invalidLink' });

  await restoreAccount(alice.id);
  expect((await signIn()).user).toMatchObject({ id: alice.id });
  expect(await viewInvitation(bob, tokens[0])).toMatchObject({ kind: 'user' });
});
