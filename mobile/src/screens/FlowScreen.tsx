import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PreparationFlows } from '@/components/flow/PreparationFlows';
import { PreparationProgress } from '@/components/flow/PreparationProgress';
import { ConnectionBanner } from '@/components/orders/ConnectionBanner';
import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScreenHeader } from '@/components/ui/Header';
import { MetaItem } from '@/components/ui/MetaItem';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Plate } from '@/components/vehicles/Plate';
import { useOrderDetail } from '@/hooks/useOrderDetail';
import { getVehicleName } from '@/lib/formatters';

export function FlowScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { detail, error, refresh } = useOrderDetail(id);
  const header = <ScreenHeader title={t('flow.title')} />;

  if (!detail || detail.isPartial) {
    return (
      <Screen header={header}>
        {error ? <ErrorState error={error} onRetry={refresh} /> : <SkeletonList />}
      </Screen>
    );
  }

  const { order, flow, preparations } = detail;
  const { vehicle } = order;

  return (
    <Screen header={header} onRefresh={refresh}>
      <ConnectionBanner />
      <Card>
        <Row justify="space-between" wrap>
          <Row wrap>
            <Plate regNo={vehicle.regNo} />
            <Text variant="bodyStrong">{getVehicleName(vehicle)}</Text>
          </Row>
          {vehicle.locationText !== '' && (
            <MetaItem icon="locationOutline" text={vehicle.locationText} />
          )}
        </Row>
        {preparations[0] && <PreparationProgress flow={flow} preparation={preparations[0]} />}
      </Card>
      <PreparationFlows flow={flow} preparations={preparations} currentOrderId={order.id} />
    </Screen>
  );
}
