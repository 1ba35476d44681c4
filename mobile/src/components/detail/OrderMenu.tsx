import { canPerformAction, isUnstartedStatus } from '@prepline/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { MoveVehicleSheet } from '@/components/vehicles/MoveVehicleSheet';
import type { RunOrderAction } from '@/hooks/useOrderActions';
import { useUser } from '@/hooks/useSession';
import type { DisplayedOrder } from '@/lib/displayedTypes';
import { joinParts } from '@/lib/formatters';
import { getActor } from '@/lib/actor';

interface OrderMenuProps {
  order: DisplayedOrder;
  onAction: RunOrderAction;
}

export function OrderMenu({ order, onAction }: OrderMenuProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const [openSheet, setOpenSheet] = useState<'menu' | 'move' | null>(null);

  const canEdit = user.role === 'coordinator' && isUnstartedStatus(order.status);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <IconButton icon="more" label={t('common.more')} onPress={() => setOpenSheet('menu')} />

      {openSheet === 'move' && <MoveVehicleSheet vehicle={order.vehicle} onClose={closeSheet} />}
      {openSheet === 'menu' && (
        <ActionSheet
          title={joinParts(order.vehicle.regNo, order.station.name)}
          onClose={closeSheet}
          actions={[
            {
              label: t('detail.moveCar'),
              icon: 'locationOutline',
              onPress: () => setOpenSheet('move'),
            },
            {
              label: t('detail.openVehicle'),
              icon: 'vehicleOutline',
              onPress: () => router.navigate(`/vehicles/${order.vehicleId}`),
            },
            canEdit && {
              label: t('detail.editStep'),
              icon: 'edit',
              onPress: () => router.navigate(`/edit-step?orderId=${order.id}`),
            },
            canEdit && {
              label: t('detail.insertStep'),
              icon: 'insert',
              onPress: () => router.navigate(`/insert-step?orderId=${order.id}`),
            },
            canPerformAction(getActor(user), order, 'cancel') && {
              label: t('orders.action.cancel'),
              icon: 'close',
              isDestructive: true,
              onPress: () => onAction(order, 'cancel'),
            },
          ]}
        />
      )}
    </>
  );
}
