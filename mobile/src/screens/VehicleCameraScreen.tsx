import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VehicleCamera } from '@/components/camera/VehicleCamera';
import { OrderUnavailable } from '@/components/notes/OrderUnavailable';
import { useOrderDetail } from '@/hooks/useOrderDetail';

export function VehicleCameraScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const detailState = useOrderDetail(id);
  const { detail } = detailState;

  if (!detail || detail.isReadOnly)
    return <OrderUnavailable title={t('photos.camera.title')} {...detailState} />;
  return <VehicleCamera key={id} detail={detail} />;
}
