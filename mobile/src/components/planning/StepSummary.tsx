import type { Order } from '@prepline/contract';
import type { ReactNode } from 'react';

import { StatusBadge } from '@/components/orders/StatusBadge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Plate } from '@/components/vehicles/Plate';

/** Names the order that a correction applies to. */
export function StepSummary({
  order,
  children,
}: {
  order: Order;
  children?: ReactNode;
}): ReactNode {
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Plate regNo={order.vehicle.regNo} />
        <StatusBadge status={order.status} />
      </Row>
      <Text variant="small" numberOfLines={3}>
        <Text variant="labelStrong">{order.station.name} · </Text>
        {order.description}
      </Text>
      {children}
    </Card>
  );
}
