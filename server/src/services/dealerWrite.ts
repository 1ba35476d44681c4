import { and, eq, sql } from 'drizzle-orm';

import type { Idempotency, RequestContext, ServerContext } from '../core/context';
import { defineQuery, runTransaction, type Database } from '../core/database';
import { ApiError, getOnlyRow } from '../core/errors';
import { publishChange, type LiveAudience } from '../core/liveChannel';
import { dealers } from '../models/dealers';
import { idempotencyRecords } from '../models/idempotency';

/** A transaction that holds its dealer's revision lock. File, SMTP and push I/O stay outside it. */
export interface DealerWrite {
  database: Database;
  dealerId: string;
  revision: number;
  now: Date;
  /** Null for a change that the server makes by itself. */
  authorId: string | null;
  audience: LiveAudience;
}

type WriteHandler<Result> = (write: DealerWrite) => Promise<Result>;

const getIncrementRevisionQuery = defineQuery((database) =>
  database
    .update(dealers)
    .set({ revision: sql`${dealers.revision} + 1` })
    .where(eq(dealers.id, sql.placeholder('dealerId')))
    .returning({ revision: dealers.revision })
    .prepare('increment_dealer_revision'),
);

const getFindRecordQuery = defineQuery((database) =>
  database
    .select({ target: idempotencyRecords.target, result: idempotencyRecords.result })
    .from(idempotencyRecords)
    .where(
      and(
        eq(idempotencyRecords.userId, sql.placeholder('userId')),
        eq(idempotencyRecords.key, sql.placeholder('key')),
      ),
    )
    .prepare('find_idempotency_record'),
);

const getInsertRecordQuery = defineQuery((database) =>
  database
    .insert(idempotencyRecords)
    .values({
      userId: sql.placeholder('userId'),
      key: sql.placeholder('key'),
      target: sql.placeholder('target'),
      result: sql.placeholder('result'),
      createdAt: sql.placeholder('createdAt'),
    })
    .prepare('insert_idempotency_record'),
);

function runDealerWrite<Result>(
  context: ServerContext,
  { dealerId, authorId }: Pick<DealerWrite, 'dealerId' | 'authorId'>,
  handleWrite: WriteHandler<Result>,
): Promise<Result> {
  return runTransaction(context.database, async (database) => {
    // The increment comes first: its row lock makes revisions commit in order. Any other lock order deadlocks.
    const { revision } = getOnlyRow(
      await getIncrementRevisionQuery(database).execute({ dealerId }),
    );
    const audience: LiveAudience = {
      isWholeDealer: false,
      stationIds: new Set(),
      userIds: new Set(),
    };

    const result = await handleWrite({
      database,
      dealerId,
      revision,
      now: context.clock.getTime(),
      authorId,
      audience,
    });

    await publishChange(database, dealerId, audience);
    return result;
  });
}

async function runIdempotently<Result>(
  write: DealerWrite,
  { key, target }: Idempotency,
  handleWrite: WriteHandler<Result>,
): Promise<Result> {
  const [record] = await getFindRecordQuery(write.database).execute({
    userId: write.authorId,
    key,
  });

  if (record && record.target !== target) {
    throw new ApiError('invalid_input', `Idempotency-Key was already used for ${record.target}`);
  }
  if (record) return record.result as Result;

  const result = await handleWrite(write);
  await getInsertRecordQuery(write.database).execute({
    userId: write.authorId,
    key,
    target,
    result: result ?? null,
    createdAt: write.now,
  });
  return result;
}

/** Runs a user's write. A repeated `Idempotency-Key` returns the first result, which must be JSON. */
export function runUserWrite<Result>(
  context: RequestContext,
  handleWrite: WriteHandler<Result>,
): Promise<Result> {
  const { user, idempotency } = context;

  return runDealerWrite(context, { dealerId: user.dealerId, authorId: user.id }, (write) =>
    idempotency ? runIdempotently(write, idempotency, handleWrite) : handleWrite(write),
  );
}

export function runAutomaticWrite<Result>(
  context: ServerContext,
  dealerId: string,
  handleWrite: WriteHandler<Result>,
): Promise<Result> {
  return runDealerWrite(context, { dealerId, authorId: null }, handleWrite);
}
