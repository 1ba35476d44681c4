import { getRetentionStart, type OrderSync } from '@prepline/contract';
import { and, eq, gt, gte, isNull, or, sql } from 'drizzle-orm';

import type { RequestContext, SessionUser } from '../../core/context';
import { defineQuery } from '../../core/database';
import { dealers } from '../../models/dealers';
import { orders } from '../../models/orders';
import { parseCounterCursor } from '../counterCursor';
import { orderJson } from './orderJson';

const isListedForUser = and(
  eq(orders.dealerId, sql.placeholder('dealerId')),
  or(isNull(orders.closedAt), gte(orders.closedAt, sql.placeholder('retentionStart'))),
  sql`(${sql.placeholder('isCoordinator')} or ${orders.stationId} = any(${sql.placeholder('stationIds')}))`,
);

// After a rename every order has changed, and every revision is above -1.
const lastUnchangedRevision = sql`(
  select case
    when ${dealers.renameRevision} > ${sql.placeholder('sinceRevision')} then -1
    else ${sql.placeholder('sinceRevision')}::bigint
  end
  from ${dealers} where ${dealers.id} = ${sql.placeholder('dealerId')}
)`;

const getFullSyncQuery = defineQuery((database) =>
  database.select({ order: orderJson }).from(orders).where(isListedForUser).prepare('full_sync'),
);

const getDeltaSyncQuery = defineQuery((database) =>
  database
    .select({ order: orderJson })
    .from(orders)
    .where(and(isListedForUser, gt(orders.revision, lastUnchangedRevision)))
    .prepare('delta_sync'),
);

/** Returns the revision that a delta continues from, or null when the user needs a full sync. */
function parseCursor(cursor: string | undefined, user: SessionUser): number | null {
  const revision = parseCounterCursor(cursor ?? '');
  if (revision === null) return null;

  return revision >= user.visibilityRevision && revision <= user.dealerRevision ? revision : null;
}

export async function syncOrders(
  { database, clock, user }: RequestContext,
  since: string | undefined,
): Promise<OrderSync> {
  // The revision was read before the rows. The reverse order skips rows committed in between.
  const cursor = String(user.dealerRevision);
  const sinceRevision = parseCursor(since, user);
  if (sinceRevision === user.dealerRevision) return { orders: [], cursor, isFullSync: false };

  const isFullSync = sinceRevision === null;
  const getQuery = isFullSync ? getFullSyncQuery : getDeltaSyncQuery;
  const rows = await getQuery(database).execute({
    dealerId: user.dealerId,
    retentionStart: getRetentionStart(clock.getTime()),
    isCoordinator: user.role === 'coordinator',
    stationIds: user.stationIds,
    sinceRevision,
  });

  return { orders: rows.map((row) => row.order), cursor, isFullSync };
}
