import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Appearance } from '@/constants/appearance';
import type { UnsentItem } from '@/lib/outboxItems';

const APPEARANCES: Record<UnsentItem['state'], Appearance> = {
  pending: { icon: 'upload', tone: 'warning' },
  failed: { icon: 'error', tone: 'error' },
  not_applied: { icon: 'close', tone: 'neutral' },
};

export function DeliveryBadge({ state }: Pick<UnsentItem, 'state'>): ReactNode {
  const { t } = useTranslation();

  return <Badge label={t(`outbox.state.${state}`)} {...APPEARANCES[state]} />;
}
