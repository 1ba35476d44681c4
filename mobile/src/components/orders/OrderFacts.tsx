import { isOpenStatus } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MetaItem } from '@/components/ui/MetaItem';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import type { DisplayedOrder } from '@/lib/displayedTypes';
import { describeDueDate } from '@/lib/dueDate';

export function DueDateItem({ order }: { order: DisplayedOrder }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useNow();
  if (order.dueAt === null || !isOpenStatus(order.status)) return null;

  const { label, tone } = describeDueDate(t, formatters, order.dueAt, now);
  return <MetaItem icon="flagOutline" text={label} tone={tone === 'neutral' ? undefined : tone} />;
}

export function DeliveryItem({ order }: { order: DisplayedOrder }): ReactNode {
  const { t } = useTranslation();
  if (!order.statusDelivery) return null;

  const isFailed = order.statusDelivery === 'failed';
  return (
    <MetaItem
      icon={isFailed ? 'error' : 'upload'}
      tone={isFailed ? 'error' : 'warning'}
      text={t(`orders.delivery.${order.statusDelivery}`)}
    />
  );
}
