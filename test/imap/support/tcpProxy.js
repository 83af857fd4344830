import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards loopback connections to `targetPort`. `cut()` drops them all until `restore()`. */
export async function startTcpProxy(targetPort) {
  const sockets = new Set();
  let isCut = false;

  const server = net.createServer({ noDelay: true }, socket => {
    if (isCut) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    const upstream = net.connect({
      host: '127.0.0.1',
      port: targetPort,
      noDelay: true,
    });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: server.address().port,
    cut() {
      isCut = true;
      sockets.forEach(socket => socket.destroy());
    },
    restore() {
      isCut = false;
    },
    close: () => server.close(),
  };
}
