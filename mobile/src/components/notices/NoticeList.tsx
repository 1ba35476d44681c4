import type { Notice } from '@prepline/contract';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { SectionHeader } from '@/components/ui/Header';
import { LIST_CONTENT_STYLE } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useNoticeCommands, useNotices } from '@/hooks/useNotices';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { groupNoticesByDay, type NoticeListItem } from '@/lib/noticeList';
import { openOrder } from '@/services/navigation';

import { NoticeCard, NoticeSkeleton } from './NoticeCard';

export function NoticeList({ notices }: { notices: Notice[] }): ReactNode {
  const { refetch, fetchNextPage, hasNextPage, isFetchNextPageError } = useNotices();
  const refreshControl = usePullToRefresh(refetch);
  const items = useMemo(() => groupNoticesByDay(notices), [notices]);

  async function loadNextPage(): Promise<void> {
    if (!hasNextPage) return;

    // The first call only joins a refetch that is running, without cancelling it.
    const result = await fetchNextPage({ cancelRefetch: false });
    if (result.isSuccess && result.data.notices.length === notices.length)
      await fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => <ListItem item={item} />}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      // New notices arrive at the top and must come into view there.
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={
        hasNextPage ? (
          <NextPageStatus hasFailed={isFetchNextPageError} onRetry={loadNextPage} />
        ) : null
      }
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

function ListItem({ item }: { item: NoticeListItem }): ReactNode {
  const { formatDay } = useFormatters();
  const { markNoticeRead } = useNoticeCommands();

  function openNotice(notice: Notice): void {
    openOrder(notice.workOrderId);
    if (!notice.read) void markNoticeRead(notice.id);
  }

  return (
    <View style={styles.item}>
      {item.type === 'day' ? (
        <SectionHeader isSmall title={formatDay(item.at)} />
      ) : (
        <NoticeCard notice={item.notice} onPress={() => openNotice(item.notice)} />
      )}
    </View>
  );
}

function NextPageStatus({
  hasFailed,
  onRetry,
}: {
  hasFailed: boolean;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();

  if (!hasFailed) return <NoticeSkeleton cardCount={1} />;
  return (
    <Banner
      message={t('notices.loadMoreFailed')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.md } });
