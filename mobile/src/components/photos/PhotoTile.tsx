import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RADIUS } from '@/constants/theme';
import { type PhotoLocation, usePhotoSource } from '@/hooks/usePhotoSource';
import { createStyles } from '@/hooks/useTheme';

export const DEFAULT_TILE_SIZE = 72;

interface PhotoTileProps extends PhotoLocation {
  size: DimensionValue;
  /** Drawn over the image. */
  children?: ReactNode;
}

/** A square thumbnail. Its icon shows until the image covers it. */
export function PhotoTile({ size, children, ...location }: PhotoTileProps): ReactNode {
  const styles = useTileStyles();
  const { source, hasFailed, handleError } = usePhotoSource(location, 'thumbnail');

  return (
    <View aria-hidden style={[styles.tile, { width: size }]}>
      <Icon name="photo" size={24} />
      {!hasFailed && (
        <Image
          testID="photo-thumbnail"
          source={source}
          contentFit="cover"
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

export const useTileStyles = createStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.border,
  },
}));
