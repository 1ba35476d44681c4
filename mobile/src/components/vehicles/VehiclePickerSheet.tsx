import { isValidRegNo, isValidVin } from '@prepline/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { DividedList } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { useVehiclePages } from '@/hooks/useVehicles';
import { useVehicleSearch } from '@/hooks/useVehicleSearch';
import { getVehicleName, joinParts } from '@/lib/formatters';

import { VehicleSearchField } from './VehicleSearchField';
import { VehicleSummary } from './VehicleSummary';

interface VehiclePickerSheetProps {
  onSelect: (vehicleId: string) => void;
  onClose: () => void;
}

/** Picks the vehicle of a new order. A vehicle that is added from here returns to that order's form. */
export function VehiclePickerSheet({ onSelect, onClose }: VehiclePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { text, setText, search } = useVehicleSearch();
  const query = useVehiclePages({ search: search || undefined });

  function selectVehicle(vehicleId: string): void {
    onClose();
    onSelect(vehicleId);
  }

  function openNewVehicle(): void {
    const params = {
      purpose: 'order',
      regNo: isValidRegNo(search) ? search : '',
      vin: isValidVin(search) ? search : '',
    };

    onClose();
    router.navigate({ pathname: '/new-vehicle', params });
  }

  const emptyState = (
    <EmptyState
      isCompact
      icon={search ? 'search' : 'vehicle'}
      title={search ? t('vehicles.empty.searchTitle', { search }) : t('vehicles.empty.pickerTitle')}
      message={t('vehicles.empty.pickerMessage')}
    />
  );

  return (
    <BottomSheet
      title={t('planning.vehiclePicker.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('planning.newVehicle.title')}
          icon="add"
          variant="secondary"
          isCompact
          onPress={openNewVehicle}
        />
      }
    >
      <VehicleSearchField label={t('vehicles.search')} value={text} onChange={setText} />
      <QueryContent query={query} isCompact skeleton={<SkeletonList cardCount={3} lineCount={1} />}>
        {(vehicles) =>
          vehicles.length === 0 ? (
            emptyState
          ) : (
            <DividedList>
              {vehicles.map((vehicle) => (
                <Touchable
                  key={vehicle.id}
                  aria-label={joinParts(vehicle.regNo, getVehicleName(vehicle))}
                  onPress={() => selectVehicle(vehicle.id)}
                >
                  <VehicleSummary
                    vehicle={vehicle}
                    note={vehicle.preparation.finishedAt && t('vehicles.finished')}
                  />
                </Touchable>
              ))}
            </DividedList>
          )
        }
      </QueryContent>
      {query.hasNextPage && (
        <Button
          label={t('vehicles.showMore')}
          variant="link"
          onPress={() => query.fetchNextPage()}
        />
      )}
    </BottomSheet>
  );
}
