import { ConfigError } from '@prepline/server/core/errors';
import { concurrently } from 'concurrently';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';
import {
  getDevelopmentStorage,
  METRO_PORT,
  PREVIEW_PORT,
  SERVER_PORT,
} from '../server/environment';
import { prepareDatabase } from '../server/prepareDatabase';

const DEV_DIRECTORY = path.resolve(import.meta.dirname, '..');
const MOBILE_DIRECTORY = path.resolve(DEV_DIRECTORY, '../mobile');
const LOOPBACK_ADDRESS = '127.0.0.1';
const LOOPBACK_API_URL = `http://${LOOPBACK_ADDRESS}:${SERVER_PORT}`;
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);

  if (!lanInterface) throw new ConfigError('--lan requires a network interface with IPv4');
  return lanInterface.address;
}

function printOverview(address: string): void {
  const logins = Object.values(TEST_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(26)}${description}`,
  );

  console.log(`
Browser preview  http://localhost:${PREVIEW_PORT}
Server           http://${address}:${SERVER_PORT}
Metro (phone)    http://${address}:${METRO_PORT}

Sign in with the password ${TEST_PASSWORD}, or ask for a code, which is printed here:
${logins.join('\n')}

Ctrl-C stops everything.
`);
}

/** Resolves to whether the processes ended cleanly. When one ends, the others are stopped. */
function runProcesses(address: string, isLan: boolean): Promise<boolean> {
  const { result } = concurrently(
    [
      {
        name: 'server',
        command: 'tsx watch --clear-screen=false server/main.ts',
        cwd: DEV_DIRECTORY,
        env: isLan ? { HOST: '0.0.0.0' } : {},
      },
      {
        name: 'preview',
        command: `expo start --localhost --port ${PREVIEW_PORT}`,
        cwd: DEV_DIRECTORY,
        env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: LOOPBACK_API_URL },
      },
      {
        name: 'phone',
        command: `expo start --dev-client ${isLan ? '--lan' : '--localhost'} --port ${METRO_PORT}`,
        cwd: MOBILE_DIRECTORY,
        env: {
          ...EXPO_ENVIRONMENT,
          EXPO_PUBLIC_API_URL: `http://${address}:${SERVER_PORT}`,
          REACT_NATIVE_PACKAGER_HOSTNAME: address,
        },
      },
    ],
    { killOthersOn: ['success', 'failure'], prefixColors: ['auto'], padPrefix: true },
  );

  return result.then(
    () => true,
    () => false,
  );
}

try {
  const { values: flags } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      reset: { type: 'boolean', default: false },
    },
  });
  const address = flags.lan ? findLanAddress() : LOOPBACK_ADDRESS;

  await prepareDatabase(getDevelopmentStorage(), { shouldReset: flags.reset });
  printOverview(address);
  if (!(await runProcesses(address, flags.lan))) process.exitCode = 1;
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exitCode = 1;
}
