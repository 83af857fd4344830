import { once } from 'node:events';
import net from 'node:net';

/** Forwards loopback connections to `target`, which holds options for net.connect. */
export async function startTcpProxy(target) {
  const sockets = new Set();
  const silencedSockets = new WeakSet();

  function trackSocket(socket) {
    sockets.add(socket);
    socket.on('error', () => socket.destroy());
    socket.on('close', () => sockets.delete(socket));
  }

  function pipeSocket(source, destination) {
    source.pipe(destination);
    source.on('close', () => {
      if (!silencedSockets.has(source)) {
        destination.end();
      }
    });
  }

  function forwardSocket(socket) {
    const upstream = net.connect({ ...target, noDelay: true });
    trackSocket(upstream);
    pipeSocket(socket, upstream);
    pipeSocket(upstream, socket);
  }

  function silenceSocket(socket) {
    silencedSockets.add(socket);
    socket.unpipe();
  }

  let handleConnection = forwardSocket;
  const server = net.createServer(
    { noDelay: true, allowHalfOpen: true },
    socket => {
      trackSocket(socket);
      handleConnection(socket);
    },
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function applyFault(breakSocket) {
    handleConnection = breakSocket;
    sockets.forEach(breakSocket);
  }
  const cut = () => applyFault(socket => socket.destroy());

  return {
    port: server.address().port,
    /** Closes every connection, and new ones until `restore()`. */
    cut,
    /** Like `cut()`, but neither end is told: the connections stay open and carry nothing. */
    silence: () => applyFault(silenceSocket),
    restore() {
      handleConnection = forwardSocket;
    },
    close() {
      cut();
      server.close();
    },
  };
}
