import type { Notice, NoticePage } from '@prepline/contract';
import { isSameDay } from 'date-fns';

export interface CachedNoticePage extends NoticePage {
  /** Notices that were opened on this phone and that the server has yet to mark. First page only. */
  unsentReadIds?: string[];
}

export type NoticeListItem =
  { type: 'day'; key: string; at: string } | { type: 'notice'; key: string; notice: Notice };

/** Puts a heading before the first notice of each local day. */
export function groupNoticesByDay(notices: Notice[]): NoticeListItem[] {
  return notices.flatMap((notice, index): NoticeListItem[] => {
    const previous = notices[index - 1];
    const item = { type: 'notice', key: notice.id, notice } as const;

    if (previous && isSameDay(previous.at, notice.at)) return [item];
    return [{ type: 'day', key: `day:${notice.id}`, at: notice.at }, item];
  });
}

/** `noticeId` may be missing from `pages`, when its push arrived after they were loaded. */
export function markNoticeInPages(pages: CachedNoticePage[], noticeId: string): CachedNoticePage[] {
  const wasUnread = pages.some((page) =>
    page.notices.some(({ id, read }) => id === noticeId && !read),
  );

  return pages.map((page, index) => ({
    ...page,
    notices: page.notices.map((notice) =>
      notice.id === noticeId ? { ...notice, read: true } : notice,
    ),
    unreadCount: wasUnread ? page.unreadCount - 1 : page.unreadCount,
    unsentReadIds: index === 0 ? [...(page.unsentReadIds ?? []), noticeId] : undefined,
  }));
}
