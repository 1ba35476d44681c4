import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Stack';
import type { DisplayedPhoto } from '@/lib/displayedTypes';

import type { PhotoSource } from './openPhotoViewer';
import { PhotoGrid } from './PhotoGrid';
import { PhotoThumbnail } from './PhotoThumbnail';

// The grid is part of a scrolling page, so every tile that it renders is downloaded.
const INITIAL_PHOTO_COUNT = 12;

interface PhotoGalleryProps {
  photos: readonly DisplayedPhoto[];
  source: PhotoSource;
}

export function PhotoGallery({ photos, source }: PhotoGalleryProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (photos.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="camera"
        title={t('photos.emptyTitle')}
        message={t('photos.emptyMessage')}
      />
    );
  }

  const visiblePhotos = isExpanded ? photos : photos.slice(0, INITIAL_PHOTO_COUNT);

  return (
    <Column gap="md">
      <PhotoGrid>
        {visiblePhotos.map((photo) => (
          <PhotoThumbnail key={photo.id} photo={photo} source={source} size="100%" />
        ))}
      </PhotoGrid>
      {visiblePhotos.length < photos.length && (
        <Button
          isCompact
          variant="secondary"
          label={t('photos.showAll', { count: photos.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}
