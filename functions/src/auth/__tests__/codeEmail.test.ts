import { once } from 'node:events';
import { createServer } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { DELIVERY_TIMEOUT_MS } from '../../common/smtp';
import { sendCodeEmail } from '../codeEmail';

jest.spyOn(jest.requireActual('firebase-functions/logger'), 'error').mockImplementation();

async function configureServer(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  Object.assign(process.env, { SMTP_URL: `smtp://127.0.0.1:${server.address().port}`, MAIL_FROM: 'tern@tern.test' });
}

const getFailureReason = () =>
  sendCodeEmail({ email: 'mina@example.test', purpose: 'signIn' }, '123456', 'en').catch(({ reason }) => reason);

test.each([
  ['onRcptTo', 550, '5.1.1 No such user', 'auth.errors.emailFailed'],
  ['onRcptTo', 550, '5.7.1 Relaying denied', 'auth.errors.mailUnavailable'],
  ['onRcptTo', 451, '4.3.0 Try later', 'auth.errors.mailUnavailable'],
  ['onMailFrom', 553, '5.1.8 Unknown sender', 'auth.errors.mailUnavailable'],
])('a refusal in %s with %i %s is %s', async (handlerName, responseCode, message, expectedReason) => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    [handlerName]: (_address, _session, callback) => callback(Object.assign(new Error(message), { responseCode })),
  });
  await configureServer(smtpServer.server);
  expect(await getFailureReason().finally(() => smtpServer.close())).toBe(expectedReason);
});

test('a server that never answers fails before the callable times out', async () => {
  const server = createServer();
  await configureServer(server);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const failureReason = getFailureReason();
  const [socket] = await once(server, 'connection');
  await jest.advanceTimersByTimeAsync(DELIVERY_TIMEOUT_MS);
  jest.useRealTimers();
  expect(await failureReason).toBe('auth.errors.mailUnavailable');
  socket.destroy();
  server.close();
});
