import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PhotoTile } from '@/components/photos/PhotoTile';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { DARK_THEME, MAIN_ACTION_HEIGHT, RADIUS, SPACING } from '@/constants/theme';
import type { DisplayedPhoto } from '@/lib/displayedTypes';

const SHUTTER_SIZE = 80;
const { colors } = DARK_THEME;

interface ShutterRowProps {
  lastPhoto: DisplayedPhoto | undefined;
  isCameraReady: boolean;
  isSaving: boolean;
  isLeaving: boolean;
  onOpenPhoto: (photoId: string) => void;
  onShutter: () => void;
  onDone: () => void;
}

export function ShutterRow(props: ShutterRowProps): ReactNode {
  const { lastPhoto, isCameraReady, isSaving, isLeaving, onOpenPhoto, onShutter, onDone } = props;
  const { t } = useTranslation();

  return (
    <Row>
      <Column grow align="flex-start">
        {isSaving && (
          <ActivityIndicator
            color={colors.onPrimary}
            aria-label={t('photos.camera.saving')}
            style={styles.saving}
          />
        )}
        {!isSaving && lastPhoto && (
          <Touchable
            aria-label={t('photos.camera.lastPhoto')}
            onPress={() => onOpenPhoto(lastPhoto.id)}
          >
            <PhotoTile
              photoId={lastPhoto.id}
              isLocal={lastPhoto.outboxItemId !== undefined}
              size={MAIN_ACTION_HEIGHT}
            />
          </Touchable>
        )}
      </Column>

      <Touchable
        aria-label={t('photos.camera.shutter')}
        disabled={!isCameraReady}
        onPress={onShutter}
        style={[styles.shutter, !isCameraReady && styles.disabled]}
      >
        <View style={styles.shutterCenter} />
      </Touchable>

      <Column grow align="flex-end">
        <Button
          variant="secondary"
          label={t('common.done')}
          isBusy={isLeaving}
          onPress={onDone}
          style={styles.done}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  saving: {
    width: MAIN_ACTION_HEIGHT,
    height: MAIN_ACTION_HEIGHT,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderWidth: 4,
    borderColor: colors.onPrimary,
    borderRadius: RADIUS.pill,
  },
  shutterCenter: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.onPrimary },
  disabled: { opacity: 0.4 },
  done: { minWidth: 84 },
});
