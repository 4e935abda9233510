import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { TEST_PORTS } from '../backend.mjs';

const SERVICE_NAMES = ['auth', 'firestore', 'functions'];

/**
 * Puts a TCP proxy between one phone and the emulators. Its mode is "online", "offline"
 * (connections are reset) or "stalled" (connections get no reply).
 */
export async function startNetworkProxy() {
  const sockets = new Set();
  let mode = 'online';

  function forwardConnection(socket, targetPort) {
    sockets.add(socket);
    socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
    if (mode === 'offline') socket.destroy();
    if (mode !== 'online') return;

    const targetSocket = connect(targetPort, '127.0.0.1').on('error', () => socket.destroy());
    socket.on('close', () => targetSocket.destroy());
    socket.pipe(targetSocket).pipe(socket);
  }

  function setMode(nextMode) {
    mode = nextMode;
    sockets.forEach((socket) => socket.destroy());
  }

  const servers = SERVICE_NAMES.map((name) =>
    createServer((socket) => forwardConnection(socket, TEST_PORTS[name])).listen(0, '127.0.0.1'),
  );
  await Promise.all(servers.map((server) => once(server, 'listening')));

  return {
    ports: Object.fromEntries(
      SERVICE_NAMES.map((name, index) => [name, servers[index].address().port]),
    ),
    setMode,
    close() {
      setMode('offline');
      servers.forEach((server) => server.close());
    },
  };
}
