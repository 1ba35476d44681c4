import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { DeliveryBadge } from '@/components/outbox/DeliveryBadge';
import { FailureActions } from '@/components/outbox/FailureActions';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { LIMITED_FONT_SCALE, Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { DisplayedPhoto } from '@/lib/displayedTypes';
import { navigateBack } from '@/services/navigation';

import { DarkScreen } from './DarkScreen';
import { FullPhoto } from './FullPhoto';

interface PhotoViewerProps {
  photos: DisplayedPhoto[];
  /** One of `photos`. */
  photo: DisplayedPhoto;
  onPhotoChange: (photoId: string) => void;
}

export function PhotoViewer({ photos, photo, onPhotoChange }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const galleryRef = useRef<GalleryRefType>(null);
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });
  const index = photos.indexOf(photo);

  function handleIndexChange(changedIndex: number): void {
    const changedPhoto = photos[changedIndex];
    if (changedPhoto) onPhotoChange(changedPhoto.id);
  }

  function showIndex(changedIndex: number): void {
    galleryRef.current?.setIndex(changedIndex);
    handleIndexChange(changedIndex);
  }

  // Gloves and screen readers make swiping unreliable.
  const header = (
    <>
      <Text
        role="heading"
        variant="section"
        aria-live="polite"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.fill}
      >
        {t('photos.viewer.position', { position: index + 1, count: photos.length })}
      </Text>
      {photos.length > 1 && (
        <Row>
          <IconButton
            icon="back"
            label={t('photos.viewer.previous')}
            isDisabled={index === 0}
            onPress={() => showIndex(index - 1)}
          />
          <IconButton
            icon="forward"
            label={t('photos.viewer.next')}
            isDisabled={index === photos.length - 1}
            onPress={() => showIndex(index + 1)}
          />
        </Row>
      )}
    </>
  );

  return (
    <DarkScreen header={header} footer={<PhotoCaption photo={photo} />} onClose={navigateBack}>
      <View onLayout={(event) => setContainerSize(event.nativeEvent.layout)} style={styles.fill}>
        <Gallery
          // The gallery tracks an index, so it restarts on the same photo when a sync changes the list.
          key={photos.map(({ id }) => id).join()}
          ref={galleryRef}
          data={photos}
          initialIndex={index}
          windowSize={3}
          gap={SPACING.lg}
          keyExtractor={({ id }) => id}
          renderItem={(item) => <FullPhoto photo={item} containerSize={containerSize} />}
          onIndexChange={handleIndexChange}
        />
      </View>
    </DarkScreen>
  );
}

function PhotoCaption({ photo }: { photo: DisplayedPhoto }): ReactNode {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatters();
  const { tag, uploadState, outboxItemId } = photo;

  return (
    <>
      <Row gap="md">
        <Avatar name={photo.authorName} size={40} />
        <Column grow>
          <Text variant="bodyStrong" numberOfLines={1}>
            {photo.authorName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDayTime(photo.takenAt)}
          </Text>
        </Column>
        <Column gap="xs" align="flex-end">
          {tag !== null && (
            <Badge
              label={t(`common.photoTag.${tag}`)}
              tone={tag === 'damage' ? 'error' : 'primary'}
            />
          )}
          {uploadState !== 'uploaded' && <DeliveryBadge state={uploadState} />}
        </Column>
      </Row>
      {outboxItemId !== undefined && <FailureActions itemId={outboxItemId} />}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
