import type { OrderStatus } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { STATUS_APPEARANCE } from '@/constants/appearance';

export function StatusBadge({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useTranslation();

  return <Badge label={t(`common.status.${status}`)} {...STATUS_APPEARANCE[status]} />;
}
