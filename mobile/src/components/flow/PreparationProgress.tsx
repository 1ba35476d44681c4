import { isFinishedStatus, type FlowStep, type Preparation } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { getPreparationDay } from '@/lib/boardEntry';
import { getPreparationSteps } from '@/lib/flowSteps';

import { FlowProgress } from './FlowProgress';

interface PreparationProgressProps {
  flow: readonly FlowStep[];
  preparation: Preparation;
}

export function PreparationProgress({ flow, preparation }: PreparationProgressProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const day = getPreparationDay(preparation, useNow());

  const statuses = getPreparationSteps(flow, preparation.id)
    .map((step) => step.status)
    .filter((status) => status !== 'cancelled');

  return (
    <>
      {statuses.length > 0 && <FlowProgress statuses={statuses} />}
      <Row justify="space-between" wrap>
        <Text variant="caption" color="textSecondary">
          {statuses.length > 0
            ? t('flow.progress', {
                finishedCount: statuses.filter(isFinishedStatus).length,
                count: statuses.length,
              })
            : t('flow.noSteps')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {preparation.finishedAt
            ? t('flow.finished', { date: formatDate(preparation.finishedAt) })
            : t('flow.day', { day })}
        </Text>
      </Row>
    </>
  );
}
