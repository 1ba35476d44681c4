import { differenceInHours } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { DEFAULT_TILE_SIZE, useTileStyles } from '@/components/photos/PhotoTile';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import type { DisplayedNote, DisplayedPhoto } from '@/lib/displayedTypes';

/** The author can discard a photo after its note is sent, and it then never arrives. */
const PHOTO_OVERDUE_HOURS = 24;

interface NotePhotosProps {
  note: DisplayedNote;
  /** The vehicle's photos. One that the note names but that is not here has yet to arrive. */
  photos: readonly DisplayedPhoto[];
}

export function NotePhotos({ note, photos }: NotePhotosProps): ReactNode {
  const source = { orderId: note.workOrderId, noteId: note.id };
  const isOverdue = differenceInHours(useNow(), note.receivedAt) >= PHOTO_OVERDUE_HOURS;

  return (
    <Row wrap>
      {note.photoIds.map((photoId) => {
        const photo = photos.find(({ id }) => id === photoId);
        return photo ? (
          <PhotoThumbnail key={photoId} photo={photo} source={source} />
        ) : (
          <PhotoPlaceholder key={photoId} isOverdue={isOverdue} />
        );
      })}
    </Row>
  );
}

function PhotoPlaceholder({ isOverdue }: { isOverdue: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useTileStyles();

  return (
    <View
      accessible
      role="img"
      aria-label={t(isOverdue ? 'photos.overdue' : 'photos.notArrived')}
      style={[styles.tile, { width: DEFAULT_TILE_SIZE }]}
    >
      <Icon name={isOverdue ? 'offline' : 'upload'} size={22} />
      <Text variant="badge" color="textSecondary" align="center" allowFontScaling={false}>
        {t(isOverdue ? 'photos.overdueShort' : 'photos.notArrivedShort')}
      </Text>
    </View>
  );
}
