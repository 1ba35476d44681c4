import type { Note } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { Card } from '@/components/ui/Card';
import { MetaItem } from '@/components/ui/MetaItem';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import type { DisplayedDetail } from '@/lib/displayedTypes';
import { joinParts } from '@/lib/formatters';
import { openOrder } from '@/services/navigation';

import { CardTitle } from './CardTitle';

const THUMBNAIL_SIZE = 72;

/** What a worker should know before touching the car: the last station's note and known damage. */
export function PreviousStepSummary({ detail }: { detail: DisplayedDetail }): ReactNode {
  const { t } = useTranslation();
  const { order, flow, photos, previousStep } = detail;

  const step = flow.find(({ id }) => id === previousStep?.orderId);
  const latestNote = previousStep?.latestNote;
  const damagePhotos = photos.filter((photo) => photo.tag === 'damage');
  if (!latestNote && damagePhotos.length === 0) return null;

  return (
    <Card>
      {step && latestNote && (
        <>
          <CardTitle
            title={t('detail.previousStep', { station: step.station.name })}
            action={{ label: t('detail.openPreviousStep'), onPress: () => openOrder(step.id) }}
          />
          <NoteExcerpt note={latestNote} />
        </>
      )}

      {damagePhotos.length > 0 && (
        <>
          {latestNote ? (
            <MetaItem icon="warning" tone="warning" text={t('detail.damage')} />
          ) : (
            <CardTitle title={t('detail.damage')} />
          )}
          <Row wrap>
            {damagePhotos.map((photo) => (
              <PhotoThumbnail
                key={photo.id}
                photo={photo}
                source={{ orderId: order.id }}
                size={THUMBNAIL_SIZE}
              />
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}

function NoteExcerpt({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatters();

  return (
    <Column gap="xs">
      <Text numberOfLines={6}>
        {note.text || t('detail.photoNote', { count: note.photoIds.length })}
      </Text>
      <Text variant="caption" color="textSecondary">
        {joinParts(note.authorName, formatDayTime(note.createdAt))}
      </Text>
    </Column>
  );
}
