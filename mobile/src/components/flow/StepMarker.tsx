import type { OrderStatus } from '@prepline/contract';
import type { ReactNode } from 'react';

import { IconCircle } from '@/components/ui/IconCircle';
import { STATUS_APPEARANCE } from '@/constants/appearance';

const STEP_MARKER_SIZE = 34;

export function StepMarker({
  status,
  isCurrent,
}: {
  status: OrderStatus;
  isCurrent: boolean;
}): ReactNode {
  return <IconCircle {...STATUS_APPEARANCE[status]} size={STEP_MARKER_SIZE} isFilled={isCurrent} />;
}
