import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fitContainer, type Size } from 'react-native-zoom-toolkit';

import { EmptyState } from '@/components/ui/EmptyState';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { useTheme } from '@/hooks/useTheme';
import type { DisplayedPhoto } from '@/lib/displayedTypes';
import { describePhoto } from '@/lib/outboxTexts';

const DEFAULT_ASPECT_RATIO = 4 / 3;

interface FullPhotoProps {
  photo: DisplayedPhoto;
  containerSize: Size<number>;
}

/** Takes the size of its image, which the gallery uses as the bounds for panning. */
export function FullPhoto({ photo, containerSize }: FullPhotoProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);

  const location = { photoId: photo.id, isLocal: photo.outboxItemId !== undefined };
  const full = usePhotoSource(location, 'full');
  const thumbnail = usePhotoSource(location, 'thumbnail');
  // Offline, the cached thumbnail may be all that there is.
  const { source, hasFailed, handleError } = full.hasFailed ? thumbnail : full;

  if (hasFailed) {
    return (
      <EmptyState
        icon="offline"
        tone="warning"
        title={t('photos.viewer.unavailableTitle')}
        message={t('photos.viewer.unavailableMessage')}
      />
    );
  }

  return (
    <View style={[styles.frame, fitContainer(aspectRatio ?? DEFAULT_ASPECT_RATIO, containerSize)]}>
      {aspectRatio === null && <ActivityIndicator size="large" color={colors.link} aria-hidden />}
      <Image
        accessible
        accessibilityLabel={describePhoto(t, photo.tag)}
        source={source}
        contentFit="contain"
        // Zooming needs every pixel.
        allowDownscaling={false}
        onLoad={(event) => setAspectRatio(event.source.width / event.source.height)}
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { justifyContent: 'center' } });
