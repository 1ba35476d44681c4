import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { ScreenHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Row } from '@/components/ui/Stack';
import { ApplyTemplateSheet } from '@/components/vehicles/ApplyTemplateSheet';
import { MoveVehicleSheet } from '@/components/vehicles/MoveVehicleSheet';
import { StartPreparationSheet } from '@/components/vehicles/StartPreparationSheet';
import { VehicleHistory } from '@/components/vehicles/VehicleHistory';
import { VehicleOverview } from '@/components/vehicles/VehicleOverview';
import { useUser } from '@/hooks/useSession';
import { useVehicleDetail } from '@/hooks/useVehicles';

type Sheet = 'menu' | 'move' | 'template' | 'preparation';

export function VehicleDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: vehicleId } = useLocalSearchParams<{ id: string }>();
  const isCoordinator = useUser().role === 'coordinator';
  const query = useVehicleDetail(vehicleId);
  const [sheet, setSheet] = useState<Sheet | null>(null);

  const vehicle = query.data?.vehicle;
  const preparation = query.data?.preparations[0];
  const isFinished = Boolean(preparation?.finishedAt);
  const closeSheet = (): void => setSheet(null);

  const actions = {
    edit: {
      label: t('vehicles.edit.title'),
      icon: 'edit',
      onPress: () => router.navigate(`/edit-vehicle?vehicleId=${vehicleId}`),
    },
    addStep: {
      label: t('vehicles.detail.addStep'),
      icon: 'add',
      onPress: () => router.navigate(`/new-order?vehicleId=${vehicleId}`),
    },
    addTemplate: {
      label: t('vehicles.template.title'),
      icon: 'templateOutline',
      onPress: () => setSheet('template'),
    },
    startPreparation: {
      label: t('vehicles.preparation.title'),
      icon: 'retry',
      onPress: () => setSheet('preparation'),
    },
    move: {
      label: t('vehicles.move.title'),
      icon: 'locationOutline',
      onPress: () => setSheet('move'),
    },
  } satisfies Record<string, SheetAction>;

  const header = (
    <ScreenHeader title={t('vehicles.detail.title')}>
      {vehicle && isCoordinator && (
        <>
          <IconButton {...actions.edit} />
          <IconButton icon="more" label={t('common.more')} onPress={() => setSheet('menu')} />
        </>
      )}
    </ScreenHeader>
  );

  const footer = vehicle && (
    <Row align="stretch">
      <Button
        {...actions.move}
        variant={isCoordinator ? 'secondary' : 'primary'}
        style={styles.button}
      />
      {isCoordinator && (
        <Button
          {...(isFinished ? { ...actions.startPreparation, icon: undefined } : actions.addStep)}
          style={styles.button}
        />
      )}
    </Row>
  );

  return (
    <Screen header={header} footer={footer} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<SkeletonList />}>
        {(detail) => (
          <>
            {preparation && (
              <VehicleOverview
                vehicle={detail.vehicle}
                preparation={preparation}
                flow={detail.flow}
              />
            )}
            <VehicleHistory
              detail={detail}
              onAddTemplate={isCoordinator ? actions.addTemplate.onPress : undefined}
            />
          </>
        )}
      </QueryContent>

      {vehicle && sheet === 'menu' && (
        <ActionSheet
          title={vehicle.regNo}
          actions={[
            actions.addStep,
            actions.addTemplate,
            isFinished && actions.startPreparation,
            actions.move,
          ]}
          onClose={closeSheet}
        />
      )}
      {vehicle && sheet === 'move' && <MoveVehicleSheet vehicle={vehicle} onClose={closeSheet} />}
      {vehicle && sheet === 'preparation' && (
        <StartPreparationSheet vehicle={vehicle} onClose={closeSheet} />
      )}
      {sheet === 'template' && <ApplyTemplateSheet vehicleId={vehicleId} onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
