import { isFinishedStatus, type BoardEntry } from '@prepline/contract';
import type { ReactNode } from 'react';

import { FlowProgress } from '@/components/flow/FlowProgress';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useDescriptionContext } from '@/hooks/useDescriptionContext';
import { useTheme } from '@/hooks/useTheme';
import { describeAttention, describeStepState } from '@/lib/boardEntry';
import { joinParts } from '@/lib/formatters';

import { LocationLine, VehicleCardFrame } from './VehicleCardFrame';

export function BoardCard({ entry }: { entry: BoardEntry }): ReactNode {
  const context = useDescriptionContext();
  const { colors } = useTheme();
  const { t } = context;
  const { vehicle, preparation, stepStatuses, currentStep } = entry;

  const stationName = currentStep?.station.name;
  const stepState = currentStep ? describeStepState(context, currentStep) : t('vehicles.noSteps');
  const attention = describeAttention(context, entry);
  const progress = t('vehicles.progress', {
    finishedCount: stepStatuses.filter(isFinishedStatus).length,
    stepCount: stepStatuses.length,
  });
  const summary = stationName
    ? [...attention, progress, stationName, stepState]
    : [...attention, stepState];

  return (
    <VehicleCardFrame vehicle={vehicle} preparation={preparation} summary={summary}>
      {stepStatuses.length > 0 && <FlowProgress statuses={stepStatuses} />}
      <LocationLine vehicle={vehicle}>
        {stationName && <Text variant="labelStrong">{stationName} · </Text>}
        {stepState}
      </LocationLine>
      {attention.length > 0 && (
        <Row gap="xs">
          <Icon name="warning" size={15} color={colors.error} />
          <Text variant="label" color="error">
            {joinParts(...attention)}
          </Text>
        </Row>
      )}
    </VehicleCardFrame>
  );
}
