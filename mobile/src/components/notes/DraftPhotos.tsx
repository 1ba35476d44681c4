import { MAX_NOTE_PHOTO_COUNT } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { PhotoTile, useTileStyles } from '@/components/photos/PhotoTile';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { DARK_THEME, RADIUS, SPACING } from '@/constants/theme';
import { useAppServices } from '@/hooks/useAppServices';
import type { NotePhotoPicker, PickFailure } from '@/hooks/useNotePhotoPicker';
import { useTheme } from '@/hooks/useTheme';

interface DraftPhotosProps {
  photoIds: string[];
  picker: NotePhotoPicker;
  onRemove: (photoId: string) => void;
}

export function DraftPhotos({ photoIds, picker, onRemove }: DraftPhotosProps): ReactNode {
  const { t } = useTranslation();
  const count = photoIds.length + picker.importingCount;
  const remainingCount = MAX_NOTE_PHOTO_COUNT - count;
  const buttonProps = {
    variant: 'secondary',
    isDisabled: remainingCount <= 0,
    style: styles.button,
  } as const;

  return (
    <>
      <SectionHeader
        title={t('notes.composer.photos')}
        detail={t('notes.composer.photoCount', { count, maximum: MAX_NOTE_PHOTO_COUNT })}
      />

      {picker.failure && <PickFailureBanner failure={picker.failure} />}

      <Row wrap>
        <Button
          {...buttonProps}
          icon="cameraOutline"
          label={t('notes.composer.camera')}
          onPress={picker.takePhoto}
        />
        <Button
          {...buttonProps}
          icon="photos"
          label={t('notes.composer.library')}
          onPress={() => picker.pickFromLibrary(remainingCount)}
        />
      </Row>

      <PhotoGrid>
        {photoIds.map((photoId, index) => (
          <View key={photoId}>
            <PhotoTile photoId={photoId} isLocal size="100%" />
            <RemoveButton position={index + 1} onPress={() => onRemove(photoId)} />
          </View>
        ))}
        {Array.from({ length: picker.importingCount }, (_, index) => (
          <ImportingTile key={index} />
        ))}
      </PhotoGrid>
    </>
  );
}

function RemoveButton({ position, onPress }: { position: number; onPress: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={t('notes.composer.removePhoto', { position })}
      onPress={onPress}
      style={styles.removeTarget}
    >
      <View style={styles.removeIcon}>
        <Icon name="close" size={18} color={DARK_THEME.colors.onPrimary} />
      </View>
    </Touchable>
  );
}

function ImportingTile(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={useTileStyles().tile}>
      <ActivityIndicator color={colors.link} aria-label={t('common.loading')} />
    </View>
  );
}

function PickFailureBanner({ failure }: { failure: PickFailure }): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useAppServices().adapters;

  if (failure === 'import_failed') return <Banner message={t('notes.composer.photoFailed')} />;

  return (
    <Banner
      tone="warning"
      icon={failure === 'camera_denied' ? 'camera' : 'warning'}
      title={t(`notes.composer.${failure}.title`)}
      message={t(`notes.composer.${failure}.message`)}
      action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: 130 },
  removeTarget: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: 6 },
  removeIcon: {
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: DARK_THEME.colors.scrim,
  },
});
