import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { noop } from 'es-toolkit';
import { onTestFinished } from 'vitest';

/** Starts a TCP proxy on loopback. `target` holds the options of `net.connect`. */
export async function startFaultProxy(target) {
  const sockets = new Set();
  let mode = 'forward';
  let connectionCount = 0;

  function trackSocket(socket) {
    sockets.add(socket);
    return socket.on('error', noop).on('close', () => sockets.delete(socket));
  }

  function forwardData(source, destination) {
    source.pipe(destination);
    source.on('error', () => source.isPaused() || destination.destroy());
  }

  const server = createServer({ noDelay: true }, (client) => {
    connectionCount += 1;
    trackSocket(client);
    if (mode === 'cut') client.resetAndDestroy();
    if (mode !== 'forward') return;
    const upstream = trackSocket(connect({ ...target, noDelay: true }));
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Closes every connection, and resets new ones. */
  function cutConnections() {
    mode = 'cut';
    for (const socket of sockets) socket.destroy();
  }

  /** Stops forwarding without telling either end, as a firewall that drops packets does. */
  function stallConnections() {
    mode = 'stall';
    for (const socket of sockets) socket.unpipe().pause();
  }

  onTestFinished(() => {
    cutConnections();
    server.close();
  });
  return {
    port: server.address().port,
    getConnectionCount: () => connectionCount,
    cutConnections,
    stallConnections,
    /** Forwards new connections. Stalled ones stay stalled. */
    restoreForwarding: () => void (mode = 'forward'),
  };
}
