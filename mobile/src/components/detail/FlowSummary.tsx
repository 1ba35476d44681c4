import { isFinishedStatus, type FlowStep } from '@prepline/contract';
import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { StepMarker } from '@/components/flow/StepMarker';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/hooks/useTheme';
import type { DisplayedDetail } from '@/lib/displayedTypes';
import { getPreparationSteps } from '@/lib/flowSteps';
import { openOrder } from '@/services/navigation';

import { CardTitle } from './CardTitle';

const STEP_WIDTH = 86;

export function FlowSummary({ detail }: { detail: DisplayedDetail }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const { width, fontScale } = useWindowDimensions();
  const stepWidth = STEP_WIDTH * fontScale;
  const cardWidth = width - 2 * SPACING.lg;

  const { order, flow } = detail;
  const steps = getPreparationSteps(flow, order.preparationId);
  const currentIndex = steps.findIndex((step) => step.id === order.id);
  const centerCurrentStep = (): void =>
    scrollView.current?.scrollTo({
      x: Math.max(0, (currentIndex + 0.5) * stepWidth - cardWidth / 2),
      animated: false,
    });

  return (
    <Card>
      <CardTitle
        title={t('flow.title')}
        detail={t('flow.position', { position: currentIndex + 1, stepCount: steps.length })}
        action={{
          label: t('flow.viewAll'),
          onPress: () => router.navigate(`/orders/${order.id}/flow`),
        }}
      />
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={centerCurrentStep}
        style={styles.scroll}
        contentContainerStyle={styles.steps}
      >
        {steps.map((step, index) => (
          <CompactStep
            key={step.id}
            step={step}
            previousStep={steps[index - 1]}
            isCurrent={index === currentIndex}
            isLast={index === steps.length - 1}
            width={stepWidth}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

interface CompactStepProps {
  step: FlowStep;
  previousStep: FlowStep | undefined;
  isCurrent: boolean;
  isLast: boolean;
  width: number;
}

function CompactStep({
  step,
  previousStep,
  isCurrent,
  isLast,
  width,
}: CompactStepProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDayTime } = useFormatters();

  const statusText = t(`common.status.${step.status}`);
  const bookedTime = step.bookedStart && formatDayTime(step.bookedStart);
  const getLineStyle = (from: FlowStep): ViewStyle =>
    isFinishedStatus(from.status) ? styles.finishedLine : styles.openLine;

  return (
    <Touchable
      aria-label={[step.station.name, statusText, bookedTime].filter(Boolean).join(', ')}
      disabled={isCurrent}
      onPress={() => openOrder(step.id)}
      style={[styles.step, { width }]}
    >
      <Row gap="none" style={styles.track}>
        <View style={[styles.line, previousStep && getLineStyle(previousStep)]} />
        <StepMarker status={step.status} isCurrent={isCurrent} />
        <View style={[styles.line, !isLast && getLineStyle(step)]} />
      </Row>
      <Text variant="label" align="center" numberOfLines={1} style={styles.text}>
        {step.station.name}
      </Text>
      <Text variant="caption" color="textSecondary" align="center" style={styles.text}>
        {bookedTime ? `${statusText}\n${bookedTime}` : statusText}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scroll: { marginHorizontal: -14 },
  steps: { flexGrow: 1, paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  step: { flexGrow: 1 },
  track: { marginBottom: SPACING.xs },
  line: { flex: 1, height: 2 },
  openLine: { backgroundColor: colors.outline },
  finishedLine: { backgroundColor: colors.primary },
  text: { paddingHorizontal: 2 },
}));
