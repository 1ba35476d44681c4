import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <Column grow justify="center">
        <EmptyState
          icon="notFound"
          tone="neutral"
          title={t('errors.notFoundTitle')}
          message={t('errors.unknownScreen')}
          action={{ label: t('errors.goToOrders'), onPress: () => router.dismissTo('/') }}
        />
      </Column>
    </Screen>
  );
}
