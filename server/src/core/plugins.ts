import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import jwt from '@fastify/jwt';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { ServerConfig } from './config';

// The only WebSocket message that a client sends is its access token.
const MAX_WEBSOCKET_MESSAGE_BYTES = 1_024;
// Up to this size, compressing a response costs less than handing it to the thread pool.
const MAX_SYNC_COMPRESSION_BYTES = 32_768;

export async function registerPlugins(app: FastifyInstance, config: ServerConfig): Promise<void> {
  await app.register(helmet);
  await app.register(compress, {
    globalDecompression: false,
    encodings: ['gzip'],
    syncThreshold: MAX_SYNC_COMPRESSION_BYTES,
  });
  await app.register(jwt, {
    secret: config.jwtSecret,
    decoratorName: 'jwtPayload',
    verify: { algorithms: ['HS256'], ignoreExpiration: true },
  });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Prepline API', version: '1.0.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
    transform(document) {
      const { schema, url } = jsonSchemaTransform(document);
      const isPublic = document.route.config?.access === 'public';
      return { url, schema: isPublic ? { ...schema, security: [] } : schema };
    },
  });
  await app.register(websocket, {
    options: { maxPayload: MAX_WEBSOCKET_MESSAGE_BYTES },
    // A closing handshake would make shutdown wait for phones that have lost their network.
    async preClose() {
      for (const socket of app.websocketServer.clients) socket.terminate();
    },
  });

  if (config.corsOrigins.length > 0) {
    await app.register(cors, {
      origin: config.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['retry-after'],
    });
  }

  app.addHook('onRequest', async (request, reply) => {
    // Android keeps an HTTP cache, which would outlive a sign-out on a shared phone.
    reply.header('cache-control', 'no-store').header('x-request-id', request.id);
  });
}
