import { once } from 'node:events';
import { createServer } from 'node:http';
import { deleteApp, initializeApp } from 'firebase/app';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { getCallableErrorReason } from '../callableErrors';

test('an error status is the server’s fault, and only a lost connection is unreachable', async () => {
  const server = createServer(({ url, socket }, response) =>
    url === '/reset' ? socket.destroy() : response.writeHead(Number(url.slice(1)), { connection: 'close' }).end(),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const app = initializeApp({ projectId: 'demo-tern' });
  const getReason = (path) =>
    httpsCallableFromURL(getFunctions(app), `http://127.0.0.1:${server.address().port}/${path}`)().catch(
      getCallableErrorReason,
    );
  const reasons = await Promise.all([403, 404, 429, 500, 503, 'reset'].map(getReason));
  server.close();
  await deleteApp(app);
  expect(reasons).toEqual([...Array(5).fill('common.errors.serverFault'), 'common.errors.unreachable']);
});
