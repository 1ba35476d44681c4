import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { UnsentCard } from '@/components/outbox/UnsentCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/Header';
import { FixedScreen, LIST_CONTENT_STYLE } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useAppServices } from '@/hooks/useAppServices';
import { useFeedback } from '@/hooks/useFeedback';
import { useOutboxItems } from '@/hooks/useOutbox';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useIsOffline } from '@/hooks/useSyncStatus';
import { navigateBack } from '@/services/navigation';

export function OutboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useAppServices();
  const { showError } = useFeedback();
  const { bottom } = useSafeAreaInsets();
  const items = useOutboxItems();
  const isOffline = useIsOffline();
  const refreshControl = usePullToRefresh(() => outbox.flush().catch(showError));

  const failedItems = items.filter((item) => item.state === 'failed');
  const itemsByUrgency = [
    ...items.filter((item) => item.state !== 'pending'),
    ...items.filter((item) => item.state === 'pending'),
  ];

  function retryAll(): Promise<unknown> {
    return Promise.all(failedItems.map((item) => outbox.retryItem(item.id))).catch(showError);
  }

  return (
    <FixedScreen
      header={
        <ScreenHeader title={t('outbox.title')}>
          {failedItems.length > 1 && (
            <Button variant="link" label={t('outbox.retryAll')} onPress={retryAll} />
          )}
        </ScreenHeader>
      }
    >
      <FlashList
        data={itemsByUrgency}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <UnsentCard key={item.id} item={item} />
          </View>
        )}
        ListHeaderComponent={isOffline && items.length > 0 ? <OfflineNotice /> : null}
        ListEmptyComponent={<AllSent />}
        // A failed item moves to the top, where it has to be seen.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{
          ...LIST_CONTENT_STYLE,
          paddingTop: SPACING.xs,
          paddingBottom: SPACING.md + bottom,
        }}
      />
    </FixedScreen>
  );
}

function OfflineNotice(): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Banner tone="warning" icon="offline" message={t('outbox.offline')} />
    </View>
  );
}

function AllSent(): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="synced"
      tone="success"
      title={t('outbox.emptyTitle')}
      message={t('outbox.emptyMessage')}
      action={{ label: t('common.goBack'), variant: 'secondary', onPress: navigateBack }}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACING.md } });
