// A loopback TCP proxy in front of an emulator, which can act as Wi-Fi without Internet: nothing answers or refuses.
import { addresses } from './emulatorEnvironment';
import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

export async function startNetworkProxy(targetPort: number) {
  const sockets = new Set<Socket>();
  const closeSockets = () => sockets.forEach((socket) => socket.destroy());
  let isReachable = true;

  function forwardData(source: Socket, target: Socket) {
    sockets.add(source);
    source.on('data', (chunk) => isReachable && target.write(chunk));
    source.on('error', () => source.destroy());
    source.on('close', () => sockets.delete(source) && target.destroy());
  }

  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ port: targetPort, host: addresses.host, noDelay: true });
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, addresses.host).unref(), 'listening');
  return {
    port: server.address().port,
    setReachable(value: boolean) {
      // A connection that has lost bytes cannot continue.
      if (value && !isReachable) closeSockets();
      isReachable = value;
    },
  };
}
