import { emailInputSchema, nameInputSchema } from '@prepline/contract';
import { parseArgs } from 'node:util';
import * as z from 'zod';

import { systemClock } from './adapters/systemClock';
import { readDatabaseUrl } from './core/config';
import { connectDatabase } from './core/database';
import { ConfigError } from './core/errors';
import { exitWithError } from './core/exitWithError';
import { migrateDatabase } from './core/migrations';
import { createDealer, type CreateDealerInput } from './services/accounts/dealers';

const USAGE =
  'Usage: npm run create-dealer -- --name <dealer> --email <address> --display-name <coordinator>';

const OPTIONS = {
  name: { type: 'string' },
  email: { type: 'string' },
  'display-name': { type: 'string' },
} as const;

const requiredSchema = z.string('is required');
const optionsSchema = z.object({
  name: requiredSchema.pipe(nameInputSchema),
  email: requiredSchema.pipe(emailInputSchema),
  'display-name': requiredSchema.pipe(nameInputSchema),
});

function describeUsageError(error: unknown): string {
  if (!(error instanceof z.ZodError)) return (error as Error).message;
  return error.issues.map(({ path, message }) => `--${path.join('.')}: ${message}`).join('\n');
}

function readOptions(): CreateDealerInput {
  try {
    const values = optionsSchema.parse(parseArgs({ options: OPTIONS }).values);
    return { name: values.name, email: values.email, displayName: values['display-name'] };
  } catch (error) {
    throw new ConfigError(`${describeUsageError(error)}\n${USAGE}`);
  }
}

async function runCreateDealer(): Promise<void> {
  const input = readOptions();
  const database = await connectDatabase(readDatabaseUrl(process.env), console);

  await migrateDatabase(database);
  const { dealerId } = await createDealer({ database, clock: systemClock }, input);
  await database.$client.end();

  console.log(`Created the dealer ${input.name} (${dealerId}).`);
  console.log(
    `${input.displayName} can now sign in to the app with a code sent to ${input.email}.`,
  );
}

await runCreateDealer().catch(exitWithError);
