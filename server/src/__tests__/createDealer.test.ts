import { expect, onTestFinished, test } from 'vitest';

import { spawnEntry } from '../../testing/entryProcess';
import { insertWorker, signInByCode } from '../../testing/signInFixture';
import { startSuiteServer } from '../../testing/suiteServer';
import { createTemporaryDatabase } from '../../testing/temporaryDatabase';
import { dealers } from '../models/dealers';

const server = await startSuiteServer();
const { config, database } = server.context;

function createOptions(email: string) {
  return ['--name', ' Åby Bil ', '--email', email, '--display-name', 'Anna Holm'];
}

async function runCommand(commandArguments: string[], databaseUrl = config.databaseUrl) {
  const entry = spawnEntry('createDealer', { DATABASE_URL: databaseUrl }, commandArguments);
  return { exitCode: await entry.exitCode, output: entry.getOutput() };
}

test('the first coordinator signs in by code to an empty dealer', async () => {
  await runCommand(createOptions('Anna@Example.com'));

  const { user } = await signInByCode(server, 'anna@example.com');

  expect(user).toMatchObject({
    role: 'coordinator',
    hasPassword: false,
    dealer: { name: 'Åby Bil' },
    stations: [],
  });
});

test('the command migrates a new database', async () => {
  const newDatabase = await createTemporaryDatabase();
  onTestFinished(() => newDatabase.drop());

  expect(await runCommand(createOptions('anna@example.com'), newDatabase.url)).toEqual({
    exitCode: 0,
    output: expect.stringMatching(/^Created the dealer Åby Bil/),
  });
});

test('an address in use is refused and leaves no dealer behind', async () => {
  const { email } = await insertWorker(server);
  const dealerCount = await database.$count(dealers);

  expect(await runCommand(createOptions(email))).toEqual({
    exitCode: 1,
    output: `email ${email} is already a member of another dealer\n`,
  });
  expect(await database.$count(dealers)).toBe(dealerCount);
});

test.each([
  { options: ['--name', 'Åby Bil'], expectedOutput: /^--email: is required\n.*\nUsage:/ },
  { options: createOptions('anna'), expectedOutput: /^--email: Invalid email address\nUsage:/ },
  { options: ['--mail', 'anna'], expectedOutput: /^Unknown option '--mail'.*\nUsage:/ },
])('the options $options print the problem and the usage', async ({ options, expectedOutput }) => {
  expect(await runCommand(options)).toEqual({
    exitCode: 1,
    output: expect.stringMatching(expectedOutput),
  });
});
