import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { DarkScreen, DarkScreenMessage } from '@/components/photos/DarkScreen';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { DARK_THEME } from '@/constants/theme';
import { useOrderDetail } from '@/hooks/useOrderDetail';
import { useDisplayedPhotos } from '@/hooks/useOutbox';
import { useVehicleDetail } from '@/hooks/useVehicles';
import type { DisplayedPhoto } from '@/lib/displayedTypes';
import { navigateBack } from '@/services/navigation';

type ViewerParams = Partial<Record<'photoId' | 'orderId' | 'vehicleId' | 'noteId', string>>;

interface PhotoListState {
  photos: DisplayedPhoto[];
  /** False while `photos` holds only what is queued on this phone. */
  isComplete: boolean;
  error: unknown;
  onRetry: () => unknown;
}

export function PhotoViewerScreen(): ReactNode {
  const { orderId, vehicleId, noteId } = useLocalSearchParams<ViewerParams>();

  if (orderId) return <OrderPhotos orderId={orderId} noteId={noteId} />;
  if (vehicleId) return <VehiclePhotos vehicleId={vehicleId} />;
  return <NoPhoto isComplete error={null} onRetry={navigateBack} />;
}

function OrderPhotos({ orderId, noteId }: { orderId: string; noteId?: string }): ReactNode {
  const { detail, error, refresh } = useOrderDetail(orderId);
  const vehiclePhotos = detail?.photos ?? [];

  const note = detail?.notes.find(({ id }) => id === noteId);
  const notePhotos = note?.photoIds.flatMap((photoId) =>
    vehiclePhotos.filter(({ id }) => id === photoId),
  );

  return (
    <PhotoList
      photos={notePhotos ?? vehiclePhotos}
      isComplete={detail?.isPartial === false}
      error={error}
      onRetry={refresh}
    />
  );
}

function VehiclePhotos({ vehicleId }: { vehicleId: string }): ReactNode {
  const { data, error, refetch } = useVehicleDetail(vehicleId);
  const photos = useDisplayedPhotos(vehicleId, data?.photos);

  return (
    <PhotoList photos={photos} isComplete={data !== undefined} error={error} onRetry={refetch} />
  );
}

function PhotoList({ photos, ...loadState }: PhotoListState): ReactNode {
  const params = useLocalSearchParams<ViewerParams>();
  const [photoId, setPhotoId] = useState(params.photoId);
  const photo = photos.find(({ id }) => id === photoId);

  if (!photo) return <NoPhoto {...loadState} />;
  return <PhotoViewer photos={photos} photo={photo} onPhotoChange={setPhotoId} />;
}

function NoPhoto({ isComplete, error, onRetry }: Omit<PhotoListState, 'photos'>): ReactNode {
  const { t } = useTranslation();

  return (
    <DarkScreen onClose={navigateBack}>
      <DarkScreenMessage>
        {isComplete && (
          <EmptyState
            icon="photo"
            tone="neutral"
            title={t('photos.viewer.missingTitle')}
            message={t('photos.viewer.missingMessage')}
            action={{ label: t('common.goBack'), variant: 'secondary', onPress: navigateBack }}
          />
        )}
        {!isComplete && error !== null && <ErrorState error={error} onRetry={onRetry} />}
        {!isComplete && error === null && (
          <ActivityIndicator
            size="large"
            color={DARK_THEME.colors.link}
            aria-label={t('common.loading')}
          />
        )}
      </DarkScreenMessage>
    </DarkScreen>
  );
}
