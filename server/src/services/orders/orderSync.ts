import { getRetentionStart, type Order, type OrderSync } from '@prepline/contract';
import { and, eq, gt, gte, isNull, lte, or, sql } from 'drizzle-orm';

import type { RequestContext, SessionUser } from '../../core/context';
import { defineQuery } from '../../core/database';
import { orders } from '../../models/orders';
import { parseCounterCursor } from '../counterCursor';
import { orderJson } from './orderJson';

// An older cursor gets a full sync, because its delta would hold the whole history since then.
const MAX_DELTA_REVISION_COUNT = 2_000;

const isVisibleToUser = and(
  eq(orders.dealerId, sql.placeholder('dealerId')),
  sql`(${sql.placeholder('isCoordinator')} or ${orders.stationId} = any(${sql.placeholder('stationIds')}))`,
);

const isRetained = or(
  isNull(orders.closedAt),
  gte(orders.closedAt, sql.placeholder('retentionStart')),
);

// Without the subqueries PostgreSQL would plan each run anew, which takes longer than running it.
// The upper bound makes that one plan use the index; a later change is in the next delta.
const isChanged = and(
  gt(orders.revision, sql`(select ${sql.placeholder('sinceRevision')}::bigint)`),
  lte(orders.revision, sql`(select ${sql.placeholder('dealerRevision')}::bigint)`),
);

const getFullSyncQuery = defineQuery((database) =>
  database
    .select({ order: orderJson })
    .from(orders)
    .where(and(isVisibleToUser, isRetained))
    .prepare('full_sync'),
);

// Includes orders closed before the retention period, because the phone may still hold them as open.
const getDeltaSyncQuery = defineQuery((database) =>
  database
    .select({ order: orderJson })
    .from(orders)
    .where(and(isVisibleToUser, isChanged))
    .prepare('delta_sync'),
);

function getVisibilityParameters({ dealerId, role, stationIds }: SessionUser): object {
  return { dealerId, stationIds, isCoordinator: role === 'coordinator' };
}

async function listRetainedOrders({ database, clock, user }: RequestContext): Promise<Order[]> {
  const rows = await getFullSyncQuery(database).execute({
    ...getVisibilityParameters(user),
    retentionStart: getRetentionStart(clock.getTime()),
  });
  return rows.map((row) => row.order);
}

async function listChangedOrders(
  { database, user }: RequestContext,
  sinceRevision: number,
): Promise<Order[]> {
  if (sinceRevision === user.dealerRevision) return [];

  const rows = await getDeltaSyncQuery(database).execute({
    ...getVisibilityParameters(user),
    sinceRevision,
    dealerRevision: user.dealerRevision,
  });
  return rows.map((row) => row.order);
}

/** Returns the revision that a delta continues from, or null when the user needs a full sync. */
function parseCursor(cursor: string | undefined, user: SessionUser): number | null {
  const revision = parseCounterCursor(cursor ?? '');
  if (revision === null) return null;

  const minRevision = Math.max(
    user.fullSyncRevision,
    user.dealerRevision - MAX_DELTA_REVISION_COUNT,
  );
  return revision >= minRevision && revision <= user.dealerRevision ? revision : null;
}

export async function syncOrders(
  context: RequestContext,
  since: string | undefined,
): Promise<OrderSync> {
  // The revision was read before the rows. The reverse order skips rows committed in between.
  const cursor = String(context.user.dealerRevision);
  const sinceRevision = parseCursor(since, context.user);

  if (sinceRevision === null) {
    return { orders: await listRetainedOrders(context), cursor, isFullSync: true };
  }
  return { orders: await listChangedOrders(context, sinceRevision), cursor, isFullSync: false };
}
