import type { MarkNoticesReadInput, NoticePage } from '@prepline/contract';
import { and, count, desc, eq, inArray, lt, not, sql } from 'drizzle-orm';

import type { RequestContext } from '../../core/context';
import { defineQuery } from '../../core/database';
import { createInvalidCursorError, createNotFoundError, getOnlyRow } from '../../core/errors';
import { notices } from '../../models/notices';
import { parseCounterCursor } from '../counterCursor';

export const NOTICE_PAGE_SIZE = 30;

const isUserNotice = eq(notices.userId, sql.placeholder('userId'));

const getPageQuery = defineQuery((database) =>
  database
    .select()
    .from(notices)
    .where(and(isUserNotice, lt(notices.insertionIndex, sql.placeholder('beforeIndex'))))
    .orderBy(desc(notices.insertionIndex))
    .limit(NOTICE_PAGE_SIZE + 1)
    .prepare('notice_page'),
);

const getUnreadCountQuery = defineQuery((database) =>
  database
    .select({ unreadCount: count() })
    .from(notices)
    .where(and(isUserNotice, not(notices.read)))
    .prepare('unread_notice_count'),
);

export async function listNotices(
  { database, user }: RequestContext,
  cursor: string | undefined,
): Promise<NoticePage> {
  const beforeIndex = cursor === undefined ? Number.MAX_SAFE_INTEGER : parseCounterCursor(cursor);
  if (beforeIndex === null) throw createInvalidCursorError();

  const rows = await getPageQuery(database).execute({ userId: user.id, beforeIndex });
  const { unreadCount } = getOnlyRow(
    await getUnreadCountQuery(database).execute({ userId: user.id }),
  );

  const pageRows = rows.slice(0, NOTICE_PAGE_SIZE);
  return {
    notices: pageRows.map(({ insertionIndex, at, ...row }) => ({ ...row, at: at.toISOString() })),
    unreadCount,
    nextCursor: rows.length > NOTICE_PAGE_SIZE ? String(pageRows.at(-1)?.insertionIndex) : null,
  };
}

async function assertOwnNotices(
  { database, user }: RequestContext,
  noticeIds: string[],
): Promise<void> {
  const ownNotices = await database
    .select({ id: notices.id })
    .from(notices)
    .where(and(eq(notices.userId, user.id), inArray(notices.id, noticeIds)));

  const unknownId = noticeIds.find((noticeId) => !ownNotices.some(({ id }) => id === noticeId));
  if (unknownId) throw createNotFoundError('Notice', unknownId);
}

export async function markNoticesRead(
  context: RequestContext,
  { noticeIds }: MarkNoticesReadInput,
): Promise<void> {
  if (noticeIds) await assertOwnNotices(context, noticeIds);

  await context.database
    .update(notices)
    .set({ read: true })
    .where(
      and(
        eq(notices.userId, context.user.id),
        not(notices.read),
        noticeIds && inArray(notices.id, noticeIds),
      ),
    );
}
