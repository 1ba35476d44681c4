import type { Clock } from '@prepline/server/adapters/clock';
import { createDirectoryPhotoStore } from '@prepline/server/adapters/directoryPhotoStore';
import type { PushMessage } from '@prepline/server/adapters/pushSender';
import { createSmtpMailer } from '@prepline/server/adapters/smtpMailer';
import type { ServerConfig } from '@prepline/server/core/config';
import { createServer, type Server } from '@prepline/server/createServer';

import { startMailSink, type ReceivedMail } from './mailSink';
import { RecordingPushSender } from './recordingPushSender';

const MAIL_FROM = 'Prepline <no-reply@prepline.example>';

const DEFAULT_CONFIG: Omit<ServerConfig, 'databaseUrl'> = {
  jwtSecret: 'development-secret-0123456789-abcdefghij',
  host: '127.0.0.1',
  port: 0,
  trustedProxies: [],
  corsOrigins: [],
  logLevel: process.env.LOG_LEVEL ?? 'warn',
};

export interface ServerStorage {
  databaseUrl: string;
  photoDirectory: string;
}

export interface DevelopmentServerOptions extends ServerStorage {
  clock: Clock;
  config?: Partial<ServerConfig>;
  onMail?: (mail: ReceivedMail) => void;
}

export interface DevelopmentServer extends Server {
  sentPushes: PushMessage[];
  receivedMail: ReceivedMail[];
}

/**
 * Builds the real server with a recording `PushSender` and real SMTP to a local sink.
 * `start()` listens and runs the jobs; `app.close()` also stops the sink.
 */
export async function createDevelopmentServer(
  options: DevelopmentServerOptions,
): Promise<DevelopmentServer> {
  const { databaseUrl, photoDirectory, clock, config, onMail } = options;
  const pushSender = new RecordingPushSender();
  const receivedMail: ReceivedMail[] = [];

  const mailSink = await startMailSink((mail) => {
    receivedMail.push(mail);
    onMail?.(mail);
  });

  const server = await createServer(
    { ...DEFAULT_CONFIG, databaseUrl, ...config },
    {
      clock,
      pushSender,
      mailer: createSmtpMailer(mailSink.url, MAIL_FROM),
      photoStore: createDirectoryPhotoStore(photoDirectory),
    },
  ).catch(async (error: unknown) => {
    await mailSink.stop();
    throw error;
  });

  server.app.addHook('onClose', () => mailSink.stop());
  server.app.post<{ Params: { token: string } }>(
    '/dev/pushes/:token/deliveries',
    { config: { access: 'public' }, schema: { hide: true }, logLevel: 'warn' },
    async (request) => pushSender.takeUndeliveredMessages(request.params.token),
  );

  return { ...server, sentPushes: pushSender.sentMessages, receivedMail };
}
