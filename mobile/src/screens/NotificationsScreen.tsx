import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NoticeSkeleton } from '@/components/notices/NoticeCard';
import { NoticeList } from '@/components/notices/NoticeList';
import { NoticesEmptyState } from '@/components/notices/NoticesEmptyState';
import { Button } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent, StaleDataBanner } from '@/components/ui/QueryContent';
import { FixedScreen, Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useFeedback } from '@/hooks/useFeedback';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useNoticeCommands, useNotices } from '@/hooks/useNotices';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useNotices();
  const { notices = [], unreadCount = 0 } = query.data ?? {};

  const header = (
    <TabHeader title={t('notices.title')}>{unreadCount > 0 && <MarkAllReadButton />}</TabHeader>
  );

  if (notices.length === 0) {
    return (
      <Screen header={header} onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<NoticeSkeleton cardCount={6} />}>
          {() => <NoticesEmptyState />}
        </QueryContent>
      </Screen>
    );
  }

  return (
    <FixedScreen header={header}>
      <View style={styles.banner}>
        <StaleDataBanner
          query={{ data: query.data, error: query.isRefetchError, refetch: query.refetch }}
        />
      </View>
      <NoticeList notices={notices} />
    </FixedScreen>
  );
}

function MarkAllReadButton(): ReactNode {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const { markAllRead } = useNoticeCommands();
  const isLargeText = useIsLargeText();
  const props = { label: t('notices.markAllRead'), onPress: () => markAllRead().catch(showError) };

  return isLargeText ? (
    <IconButton icon="checkDouble" {...props} />
  ) : (
    <Button variant="link" {...props} />
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
