import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DeliveryBadge } from '@/components/outbox/DeliveryBadge';
import { FailureActions } from '@/components/outbox/FailureActions';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { DisplayedNote, DisplayedPhoto } from '@/lib/displayedTypes';

import { NotePhotos } from './NotePhotos';

interface NoteCardProps {
  note: DisplayedNote;
  photos: readonly DisplayedPhoto[];
  /** Set when the user may delete the note. */
  onDelete?: () => Promise<void>;
}

export function NoteCard({ note, photos, onDelete }: NoteCardProps): ReactNode {
  const { t } = useTranslation();
  const time = useFormatters().formatDayTime(note.createdAt);

  return (
    <Card>
      <Row>
        <Avatar name={note.authorName} size={32} />
        <Row grow wrap gap="none" align="baseline" style={styles.byline}>
          <Text variant="labelStrong" numberOfLines={1}>
            {note.authorName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {time}
          </Text>
        </Row>
        {note.delivery !== 'sent' && <DeliveryBadge state={note.delivery} />}
        {onDelete && (
          <IconButton
            variant="plain"
            icon="delete"
            label={t('notes.delete.label', { time })}
            onPress={onDelete}
            style={styles.deleteButton}
          />
        )}
      </Row>

      {note.text !== '' && <Text selectable>{note.text}</Text>}
      {note.photoIds.length > 0 && <NotePhotos note={note} photos={photos} />}
      {note.outboxItemId !== undefined && <FailureActions itemId={note.outboxItemId} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  byline: { columnGap: SPACING.sm },
  // The touch target extends into the card's padding, so the row keeps its height.
  deleteButton: { margin: -SPACING.sm },
});
