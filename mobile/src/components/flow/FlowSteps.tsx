import {
  canWriteToStation,
  isFinishedStatus,
  isUnstartedStatus,
  type FlowStep,
} from '@prepline/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusBadge } from '@/components/orders/StatusBadge';
import { TouchableCard } from '@/components/ui/Card';
import { MetaItem, MetaRow } from '@/components/ui/MetaItem';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useUser } from '@/hooks/useSession';
import { createStyles } from '@/hooks/useTheme';
import { getActor } from '@/lib/actor';
import { describePause } from '@/lib/orderText';
import { openOrder } from '@/services/navigation';

import { StepMarker } from './StepMarker';

interface FlowStepsProps {
  steps: readonly FlowStep[];
  /** The order whose flow this is. */
  currentOrderId?: string;
}

/** One preparation's orders, drawn as connected steps. */
export function FlowSteps({ steps, currentOrderId }: FlowStepsProps): ReactNode {
  const styles = useStyles();

  return (
    <View>
      {steps.map((step, index) => (
        <Row key={step.id} gap="md" align="stretch">
          <Column align="center">
            <StepMarker status={step.status} isCurrent={step.id === currentOrderId} />
            {index < steps.length - 1 && (
              <View style={[styles.line, isFinishedStatus(step.status) && styles.finishedLine]} />
            )}
          </Column>
          <StepCard
            step={step}
            position={index + 1}
            dependency={steps.find(({ id }) => id === step.dependsOnId)}
            isCurrent={step.id === currentOrderId}
          />
        </Row>
      ))}
    </View>
  );
}

interface StepCardProps {
  step: FlowStep;
  position: number;
  dependency: FlowStep | undefined;
  isCurrent: boolean;
}

function StepCard({ step, position, dependency, isCurrent }: StepCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDayTime } = useFormatters();
  const isReadOnly = !canWriteToStation(getActor(useUser()), step.stationId);

  function describeTime(): string | null {
    if (step.bookedStart) return formatDayTime(step.bookedStart);
    if (step.status === 'waiting' && dependency)
      return t('flow.after', { station: dependency.station.name });
    return isUnstartedStatus(step.status) ? t('flow.notBooked') : null;
  }

  const timeText = describeTime();
  const pauseText = describePause(t, step);
  const summary = [
    t('flow.stepLabel', { position }),
    step.station.name,
    step.description,
    t(`common.status.${step.status}`),
    timeText,
    pauseText,
    isReadOnly && t('flow.readOnly'),
  ];

  return (
    <TouchableCard
      aria-label={summary.filter(Boolean).join(', ')}
      isHighlighted={isCurrent}
      onPress={() => (isCurrent ? router.dismissTo(`/orders/${step.id}`) : openOrder(step.id))}
      style={styles.card}
    >
      <Row justify="space-between" wrap style={styles.titleRow}>
        <Text variant="bodyStrong">{step.station.name}</Text>
        <StatusBadge status={step.status} />
      </Row>
      <Text numberOfLines={3}>{step.description}</Text>
      <MetaRow>
        {timeText && <MetaItem icon="timeOutline" text={timeText} />}
        {pauseText && <MetaItem icon="pause" tone="warning" text={pauseText} />}
        {isReadOnly && <MetaItem icon="show" text={t('flow.readOnly')} />}
      </MetaRow>
    </TouchableCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: { flex: 1, width: 2, backgroundColor: colors.outline },
  finishedLine: { backgroundColor: colors.primary },
  card: { flex: 1, gap: SPACING.xs, marginBottom: SPACING.md },
  titleRow: { rowGap: SPACING.xs },
}));
