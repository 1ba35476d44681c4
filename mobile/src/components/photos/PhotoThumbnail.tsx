import type { PhotoTag } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DARK_THEME, LIGHT_THEME, RADIUS, SPACING } from '@/constants/theme';
import { useAppServices } from '@/hooks/useAppServices';
import { useFeedback } from '@/hooks/useFeedback';
import { useUploadProgress } from '@/hooks/useOutbox';
import type { DisplayedPhoto } from '@/lib/displayedTypes';
import { describePhoto } from '@/lib/outboxTexts';

import { openPhotoViewer, type PhotoSource } from './openPhotoViewer';
import { DEFAULT_TILE_SIZE, PhotoTile } from './PhotoTile';
import { UploadProgressBar } from './UploadProgressBar';

// What is drawn over a photo does not follow the theme.
const { colors } = DARK_THEME;

interface PhotoThumbnailProps {
  photo: DisplayedPhoto;
  source: PhotoSource;
  size?: DimensionValue;
}

/** Opens the viewer, or retries the upload when it has failed. */
export function PhotoThumbnail({
  photo,
  source,
  size = DEFAULT_TILE_SIZE,
}: PhotoThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useAppServices();
  const { showError } = useFeedback();
  const { id, tag, uploadState, outboxItemId } = photo;

  const failedItemId = uploadState === 'failed' ? outboxItemId : undefined;
  const label = t(`photos.thumbnail.${uploadState}`, {
    photo: describePhoto(t, tag),
    name: photo.authorName,
  });

  function handlePress(): void {
    if (failedItemId) outbox.retryItem(failedItemId).catch(showError);
    else openPhotoViewer(id, source);
  }

  return (
    <Touchable aria-label={label} onPress={handlePress} style={{ width: size }}>
      <PhotoTile photoId={id} isLocal={outboxItemId !== undefined} size="100%">
        {uploadState === 'pending' && <PendingOverlay photoId={id} />}
        {uploadState === 'failed' && <RetryOverlay />}
        {tag !== null && <TagLabel tag={tag} />}
      </PhotoTile>
    </Touchable>
  );
}

function PendingOverlay({ photoId }: { photoId: string }): ReactNode {
  const progress = useUploadProgress(photoId);

  if (progress === null) {
    return (
      <View style={styles.corner}>
        <IconCircle icon="upload" tone="warning" size={26} />
      </View>
    );
  }

  return (
    <View style={styles.scrim}>
      <UploadProgressBar progress={progress} />
    </View>
  );
}

function RetryOverlay(): ReactNode {
  return (
    <View style={styles.scrim}>
      <View style={styles.retry}>
        <Icon name="retry" color={colors.onPrimary} />
      </View>
    </View>
  );
}

function TagLabel({ tag }: { tag: PhotoTag }): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={[styles.tag, tag === 'damage' && styles.damageTag]}>
      <Text variant="badge" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {t(`common.photoTag.${tag}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.md,
    backgroundColor: LIGHT_THEME.colors.scrim,
  },
  retry: { padding: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.danger },
  tag: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: SPACING.xs,
    maxWidth: '90%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.small,
    backgroundColor: colors.scrim,
  },
  damageTag: { backgroundColor: colors.danger },
});
