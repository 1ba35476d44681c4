import type { NoticeKind } from '@prepline/contract';
import { and, eq, gt, inArray, isNotNull, isNull } from 'drizzle-orm';

import { enqueueJob } from '../../core/jobQueue';
import { stations } from '../../models/facilities';
import { notices, pendingPushes } from '../../models/notices';
import { orders } from '../../models/orders';
import { sessions } from '../../models/sessions';
import { memberships, users } from '../../models/users';
import { vehicles } from '../../models/vehicles';
import type { DealerWrite } from '../dealerWrite';

const TITLE_PREDICATES: Record<NoticeKind, string> = {
  bookable: 'can be booked',
  ready: 'is ready to start',
};

async function enqueuePushes(write: DealerWrite, noticeIds: string[]): Promise<void> {
  const pushes = await write.database
    .select({ noticeId: notices.id, sessionId: sessions.id })
    .from(notices)
    .innerJoin(users, eq(users.id, notices.userId))
    .innerJoin(sessions, eq(sessions.userId, users.id))
    .where(
      and(
        inArray(notices.id, noticeIds),
        eq(users.notifyEnabled, true),
        isNotNull(sessions.pushToken),
        gt(sessions.expiresAt, write.now),
      ),
    );
  if (pushes.length === 0) return;

  await write.database.insert(pendingPushes).values(pushes);
  await enqueueJob(write.database, 'sendPendingPushes');
}

/** Stores a notice for every member of the order's station, and enqueues their pushes. */
export async function createNotices(
  write: DealerWrite,
  workOrderId: string,
  kind: NoticeKind,
): Promise<void> {
  const recipients = await write.database
    .select({
      userId: users.id,
      regNo: vehicles.regNo,
      description: orders.description,
      stationName: stations.name,
    })
    .from(orders)
    .innerJoin(vehicles, eq(vehicles.id, orders.vehicleId))
    .innerJoin(stations, eq(stations.id, orders.stationId))
    .innerJoin(memberships, eq(memberships.stationId, orders.stationId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(orders.id, workOrderId), isNull(users.removedAt)));
  if (recipients.length === 0) return;

  const newNotices = recipients.map(({ userId, regNo, description, stationName }) => ({
    userId,
    workOrderId,
    kind,
    title: `${regNo} ${TITLE_PREDICATES[kind]}`,
    body: `${description} · ${stationName}`,
    at: write.now,
  }));
  const rows = await write.database
    .insert(notices)
    .values(newNotices)
    .returning({ id: notices.id });

  const noticeIds = rows.map(({ id }) => id);
  await enqueuePushes(write, noticeIds);
}
