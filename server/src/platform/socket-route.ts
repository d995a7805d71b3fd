import websocket from '@fastify/websocket';
import { HEARTBEAT_MS, SOCKET_PATH, SOCKET_PROTOCOL, SOCKET_SIGNED_OUT } from '@mohar/domain/contract/socket';
import type { FastifyInstance } from 'fastify';
import { listenForBroadcasts } from './listen';
import type { Sockets } from './sockets';
import type { Authenticate } from './work';

const MAX_FRAME_BYTES = 64 * 1024;

export async function serveSockets(
  http: FastifyInstance,
  sockets: Sockets,
  databaseUrl: string,
  identify: (token: string) => ReturnType<Authenticate>,
): Promise<void> {
  await http.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES, handleProtocols: () => SOCKET_PROTOCOL },
  });

  // A browser cannot read a refused handshake's status, so a bad session is told by close code instead.
  http.get(SOCKET_PATH, { websocket: true }, async (socket, request) => {
    const token = request.headers['sec-websocket-protocol']?.split(',')[1]?.trim();
    socket.pause();
    const actor = token ? await identify(token) : undefined;
    if (!actor) socket.close(SOCKET_SIGNED_OUT);
    else if (socket.readyState === socket.OPEN) sockets.admit(socket, actor);
    socket.resume();
  });

  const stopListening = await listenForBroadcasts(databaseUrl, http.log, {
    onBroadcast: (broadcast) => sockets.deliver(broadcast),
    onGap: () => sockets.reconnectAll(),
  });
  const heartbeat = setInterval(() => sockets.beat(), HEARTBEAT_MS);
  http.addHook('onClose', async () => {
    clearInterval(heartbeat);
    await stopListening();
  });
}
