import type { Notice } from '@prepline/contract';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { markNoticeInPages, type CachedNoticePage } from '@/lib/noticeList';
import { hasErrorCode } from '@/lib/requestError';
import { queryKeys } from '@/services/queryKeys';

import { useAppServices } from './useAppServices';

type NoticeCache = InfiniteData<CachedNoticePage, string | null>;

export interface NoticeFeed {
  notices: Notice[];
  unreadCount: number;
}

function selectFeed({ pages }: NoticeCache): NoticeFeed {
  return {
    notices: pages.flatMap((page) => page.notices),
    unreadCount: pages[0]?.unreadCount ?? 0,
  };
}

export function useNotices(): UseInfiniteQueryResult<NoticeFeed> {
  const { api, queryClient } = useAppServices();

  async function sendReadMark(noticeId: string): Promise<void> {
    try {
      await api.notices.markNoticesRead({ noticeIds: [noticeId] });
    } catch (error) {
      // A tapped push may name a notice that has expired, which must not block the list.
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
  }

  async function fetchPage(cursor: string | null): Promise<CachedNoticePage> {
    const noticeIds = queryClient.getQueryData<NoticeCache>(queryKeys.notices)?.pages[0]
      ?.unsentReadIds;

    // Marks go first, so that a notice opened offline does not come back as unread.
    if (noticeIds && cursor === null) await Promise.all(noticeIds.map(sendReadMark));
    return api.notices.listNotices(cursor ?? undefined);
  }

  return useInfiniteQuery({
    queryKey: queryKeys.notices,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    // The cache is stored as JSON, which cannot hold undefined.
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectFeed,
  });
}

export function useUnreadNoticeCount(): number {
  return useNotices().data?.unreadCount ?? 0;
}

export interface NoticeCommands {
  refetchNotices(): Promise<void>;
  /** Shows at once, and reaches the server with the next fetch that succeeds. Never rejects. */
  markNoticeRead(noticeId: string): Promise<void>;
  markAllRead(): Promise<void>;
}

export function useNoticeCommands(): NoticeCommands {
  const { api, queryClient } = useAppServices();
  const queryKey = queryKeys.notices;
  const refetchNotices = (): Promise<void> => queryClient.invalidateQueries({ queryKey });

  return {
    refetchNotices,

    async markNoticeRead(noticeId) {
      // A push that launches the app can arrive before the first page, which holds the marks.
      if (!queryClient.getQueryData(queryKey)) await refetchNotices();

      queryClient.setQueryData<NoticeCache>(
        queryKey,
        (cache) => cache && { ...cache, pages: markNoticeInPages(cache.pages, noticeId) },
      );
      await refetchNotices();
    },

    async markAllRead() {
      await api.notices.markNoticesRead({});
      await refetchNotices();
    },
  };
}
