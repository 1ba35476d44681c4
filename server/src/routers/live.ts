import { LIVE_HEARTBEAT_INTERVAL_MS } from '@prepline/contract';

import type { Router } from '../core/router';
import { LiveHub } from '../services/live/liveHub';
import { NotificationListener } from '../services/live/notificationListener';

export const liveRouter: Router = async (app, { context }) => {
  const hub = new LiveHub(context);
  const listener = new NotificationListener(context, hub);
  let heartbeatTimer: NodeJS.Timeout | undefined;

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
