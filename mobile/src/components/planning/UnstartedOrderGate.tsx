import { isUnstartedStatus, type OrderDetail } from '@prepline/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useOrderDetail } from '@/hooks/useOrderDetail';
import { navigateBack } from '@/services/navigation';

import { FormPlaceholder, UnloadedForm } from './FormPlaceholder';

interface UnstartedOrderGateProps {
  title: string;
  children: (detail: OrderDetail) => ReactNode;
}

/** Loads the order of the `orderId` route parameter, and renders `children` as long as it can be corrected. */
export function UnstartedOrderGate({ title, children }: UnstartedOrderGateProps): ReactNode {
  const { t } = useTranslation();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const { detail, error, refresh } = useOrderDetail(orderId);

  if (!detail || detail.isPartial)
    return <UnloadedForm title={title} query={{ error, refetch: refresh }} />;
  if (isUnstartedStatus(detail.order.status)) return children(detail);

  return (
    <FormPlaceholder title={title}>
      <EmptyState
        icon="lock"
        tone="neutral"
        title={t('planning.editStep.startedTitle')}
        message={t('planning.editStep.startedMessage', {
          status: t(`common.status.${detail.order.status}`).toLowerCase(),
        })}
        action={{ label: t('common.goBack'), variant: 'secondary', onPress: navigateBack }}
      />
    </FormPlaceholder>
  );
}
