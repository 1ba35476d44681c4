import { systemClock } from '@prepline/server/adapters/systemClock';

import { createDevelopmentServer } from './developmentServer';
import { getDevelopmentStorage, PREVIEW_PORT, SERVER_PORT } from './environment';

const server = await createDevelopmentServer({
  ...getDevelopmentStorage(),
  clock: systemClock,
  config: {
    host: process.env.HOST || '127.0.0.1',
    port: SERVER_PORT,
    corsOrigins: [`http://localhost:${PREVIEW_PORT}`, `http://127.0.0.1:${PREVIEW_PORT}`],
  },
  onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
});

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.app.close());

console.log(`Listening on ${await server.start()}`);
