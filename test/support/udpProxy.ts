// A loopback UDP proxy that can drop every datagram.
import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';

const HOST = '127.0.0.1';

export async function startUdpProxy(port: number, targetPort: number) {
  const server = createSocket('udp4').bind(port, HOST);
  const upstreams = new Map<string, Socket>();
  let isReachable = true;

  server.on('message', (datagram, client) => {
    const key = `${client.address}:${client.port}`;
    if (!upstreams.has(key)) {
      const upstream = createSocket('udp4', (reply) => isReachable && server.send(reply, client.port, client.address));
      upstreams.set(key, upstream.bind(0, HOST));
    }
    if (isReachable) upstreams.get(key).send(datagram, targetPort, HOST);
  });
  await once(server, 'listening');
  return {
    setReachable: (value: boolean) => void (isReachable = value),
    closeProxy: () => [server, ...upstreams.values()].forEach((socket) => socket.close()),
  };
}
