import { sql } from 'drizzle-orm';

import { defineQuery, type Database } from './database';

export const LIVE_CHANNEL = 'prepline_live';

// A NOTIFY payload holds 8,000 bytes, which is about 200 IDs.
const MAX_AUDIENCE_ID_COUNT = 150;

/** Who should sync. The dealer's coordinators always should. */
export interface LiveAudience {
  isWholeDealer: boolean;
  stationIds: Set<string>;
  userIds: Set<string>;
}

export interface ChangeNotification {
  type: 'changed';
  dealerId: string;
  isWholeDealer: boolean;
  stationIds: string[];
  userIds: string[];
}

export type LiveNotification =
  | ChangeNotification
  /** The user's sessions or memberships changed, so their sockets must be checked again. */
  | { type: 'access_changed'; userId: string };

const getNotifyQuery = defineQuery((database) =>
  database
    .select({ result: sql`1` })
    .from(sql`pg_notify(${LIVE_CHANNEL}, ${sql.placeholder('payload')})`)
    .prepare('notify_live'),
);

async function publishNotification(
  transaction: Database,
  notification: LiveNotification,
): Promise<void> {
  await getNotifyQuery(transaction).execute({ payload: JSON.stringify(notification) });
}

export async function publishChange(
  transaction: Database,
  dealerId: string,
  audience: LiveAudience,
): Promise<void> {
  const isWholeDealer =
    audience.isWholeDealer ||
    audience.stationIds.size + audience.userIds.size > MAX_AUDIENCE_ID_COUNT;

  await publishNotification(transaction, {
    type: 'changed',
    dealerId,
    isWholeDealer,
    stationIds: isWholeDealer ? [] : [...audience.stationIds],
    userIds: isWholeDealer ? [] : [...audience.userIds],
  });
}

export async function publishAccessChange(transaction: Database, userId: string): Promise<void> {
  await publishNotification(transaction, { type: 'access_changed', userId });
}
