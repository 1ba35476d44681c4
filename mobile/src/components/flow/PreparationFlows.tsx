import type { FlowStep, Preparation } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/Header';
import { Column } from '@/components/ui/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { getPreparationSteps } from '@/lib/flowSteps';

import { FlowSteps } from './FlowSteps';

interface PreparationFlowsProps {
  flow: readonly FlowStep[];
  /** Newest first. */
  preparations: readonly Preparation[];
  currentOrderId?: string;
}

/** The steps of the latest preparation, with the earlier ones below it. */
export function PreparationFlows({
  flow,
  preparations,
  currentOrderId,
}: PreparationFlowsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return preparations.map(({ id, startedAt, finishedAt }, index) => {
    const steps = getPreparationSteps(flow, id);

    return (
      <Column key={id} gap="md">
        {index > 0 && (
          <SectionHeader
            isSmall
            title={t('flow.earlier')}
            detail={`${formatDate(startedAt)} – ${formatDate(finishedAt ?? startedAt)}`}
          />
        )}
        {steps.length === 0 && (
          <EmptyState isCompact icon="flow" tone="neutral" title={t('flow.noSteps')} />
        )}
        <FlowSteps steps={steps} currentOrderId={currentOrderId} />
      </Column>
    );
  });
}
