import websocket from '@fastify/websocket';
import { LIVE_HEARTBEAT_INTERVAL_MS } from '@prepline/contract';

import type { Router } from '../core/router';
import { LiveHub } from '../services/live/liveHub';
import { NotificationListener } from '../services/live/notificationListener';

// The only message that a client sends is its access token.
const MAX_MESSAGE_BYTES = 1_024;

export const liveRouter: Router = async (app, { context }) => {
  const hub = new LiveHub(context);
  const listener = new NotificationListener(context, hub);
  let heartbeatTimer: NodeJS.Timeout | undefined;

  await app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    // A closing handshake would make shutdown wait for phones that have lost their network.
    async preClose() {
      for (const socket of app.websocketServer.clients) socket.terminate();
    },
  });

  app.addHook('onReady', async () => {
    await listener.connect();
    heartbeatTimer = setInterval(() => hub.sendHeartbeats(), LIVE_HEARTBEAT_INTERVAL_MS);
  });

  app.addHook('onClose', async () => {
    clearInterval(heartbeatTimer);
    await listener.stop();
  });

  app.get('/live', { websocket: true, config: { access: 'public' } }, (socket) =>
    hub.acceptSocket(socket),
  );
};
