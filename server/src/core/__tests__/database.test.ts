import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { startSuiteServer } from '../../../testing/suiteServer';

const server = await startSuiteServer();

test('a connection has an idle-in-transaction timeout of 30 seconds', async () => {
  const { rows } = await server.context.database.execute(
    sql`show idle_in_transaction_session_timeout`,
  );

  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '30s' }]);
});
