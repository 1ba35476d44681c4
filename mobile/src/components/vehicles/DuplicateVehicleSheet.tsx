import type { Vehicle } from '@prepline/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { QueryContent } from '@/components/ui/QueryContent';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useDescriptionContext } from '@/hooks/useDescriptionContext';
import type { DuplicateVehicle } from '@/hooks/useNewVehicleForm';
import { usePreparationStart } from '@/hooks/usePreparationStart';
import { useTemplates } from '@/hooks/useTemplates';
import { useVehicleDetail } from '@/hooks/useVehicles';
import { describePreparationDates } from '@/lib/boardEntry';

import { VehicleSummary } from './VehicleSummary';

interface DuplicateVehicleSheetProps {
  duplicate: DuplicateVehicle;
  isForOrder: boolean;
  onContinue: (vehicleId: string) => void;
  onClose: () => void;
}

/** Offers the vehicle that has the registration number, and a new preparation if its last one is finished. */
export function DuplicateVehicleSheet({
  duplicate,
  isForOrder,
  onContinue,
  onClose,
}: DuplicateVehicleSheetProps): ReactNode {
  const { t } = useTranslation();
  const { vehicleId, input } = duplicate;
  const { templateId, dueAt, facilityId, locationText } = input;
  const context = useDescriptionContext();
  const query = useVehicleDetail(vehicleId);
  const template = useTemplates().data?.find(({ id }) => id === templateId);
  const startPreparation = usePreparationStart();

  const start = useMutation({
    mutationFn: (vehicle: Vehicle) =>
      startPreparation(
        vehicle,
        { templateId, dueAt },
        locationText ? { facilityId, locationText } : undefined,
      ),
    onSuccess: () => onContinue(vehicleId),
  });

  const vehicle = query.data?.vehicle;
  const preparation = query.data?.preparations[0];
  const isReturning = vehicle !== undefined && Boolean(preparation?.finishedAt);

  const footer = (
    <>
      {isReturning && <ErrorBanner error={start.error} />}
      {isReturning && (
        <Button
          label={
            template
              ? t('planning.duplicate.startWithTemplate', { template: template.name })
              : t('planning.duplicate.start')
          }
          isBusy={start.isPending}
          onPress={() => start.mutate(vehicle)}
        />
      )}
      <Button
        label={t(isForOrder ? 'planning.duplicate.use' : 'planning.duplicate.open')}
        variant={isReturning ? 'secondary' : 'primary'}
        isLocked={start.isPending}
        onPress={() => onContinue(vehicleId)}
      />
    </>
  );

  return (
    <BottomSheet
      title={t('planning.duplicate.title', { regNo: input.regNo })}
      onClose={onClose}
      footer={footer}
    >
      <QueryContent query={query} isCompact skeleton={<SkeletonList cardCount={1} />}>
        {(detail) => (
          <>
            <VehicleSummary
              vehicle={detail.vehicle}
              note={preparation && describePreparationDates(context, preparation)}
            />
            <Text color="textSecondary">
              {t(isReturning ? 'planning.duplicate.returning' : 'planning.duplicate.inPreparation')}
            </Text>
          </>
        )}
      </QueryContent>
    </BottomSheet>
  );
}
