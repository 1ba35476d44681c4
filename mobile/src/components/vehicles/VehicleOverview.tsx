import {
  isFinishedStatus,
  type FlowStep,
  type Preparation,
  type Vehicle,
} from '@prepline/contract';
import { differenceInMinutes } from 'date-fns';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { StatTile, StatTileRow } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useDescriptionContext } from '@/hooks/useDescriptionContext';
import { useFacilities } from '@/hooks/useFacilities';
import { describePreparation } from '@/lib/boardEntry';
import { getPreparationSteps } from '@/lib/flowSteps';
import { getVehicleName, joinParts } from '@/lib/formatters';
import { formatLeadTime } from '@/lib/leadTime';

import { Plate } from './Plate';

interface VehicleOverviewProps {
  vehicle: Vehicle;
  preparation: Preparation;
  flow: readonly FlowStep[];
}

export function VehicleOverview({ vehicle, preparation, flow }: VehicleOverviewProps): ReactNode {
  const context = useDescriptionContext();
  const { data: facilities } = useFacilities();
  const { t, formatters } = context;
  const { startedAt, dueAt, finishedAt } = preparation;

  const name = getVehicleName(vehicle);
  const facilityName = facilities?.find(({ id }) => id === vehicle.facilityId)?.name;
  const statuses = getPreparationSteps(flow, preparation.id)
    .map((step) => step.status)
    .filter((status) => status !== 'cancelled');
  const stepShare = t('vehicles.detail.stepShare', {
    finishedCount: statuses.filter(isFinishedStatus).length,
    stepCount: statuses.length,
  });
  const notSet = t('vehicles.detail.notSet');

  return (
    <>
      <Card>
        <Row justify="space-between" wrap>
          <Plate regNo={vehicle.regNo} size="large" />
          <Badge {...describePreparation(context, preparation)} />
        </Row>
        {(name !== '' || vehicle.vin !== null) && (
          <Column>
            {name !== '' && <Text variant="section">{name}</Text>}
            {vehicle.vin !== null && (
              <Text variant="small" color="textSecondary" selectable>
                {t('vehicles.detail.vin', { vin: vehicle.vin })}
              </Text>
            )}
          </Column>
        )}
        <Row gap="xs">
          <Icon name="locationOutline" size={16} />
          <Text variant="label">{joinParts(vehicle.locationText, facilityName) || notSet}</Text>
        </Row>
      </Card>
      <StatTileRow>
        <StatTile
          icon="flow"
          label={t('vehicles.detail.stepsDone')}
          value={statuses.length > 0 ? stepShare : t('vehicles.detail.noStepShare')}
        />
        <StatTile
          icon="calendar"
          label={t('vehicles.detail.arrived')}
          value={formatters.formatDate(startedAt)}
        />
        {finishedAt === null ? (
          <StatTile
            icon="flag"
            label={t('vehicles.detail.due')}
            value={dueAt ? formatters.formatDate(dueAt) : notSet}
          />
        ) : (
          <StatTile
            icon="speed"
            label={t('vehicles.timeToReady')}
            value={formatLeadTime(t, differenceInMinutes(finishedAt, startedAt) / 60, 'short')}
          />
        )}
      </StatTileRow>
    </>
  );
}
