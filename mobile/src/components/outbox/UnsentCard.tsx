import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoTile } from '@/components/photos/PhotoTile';
import { UploadProgressBar } from '@/components/photos/UploadProgressBar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Plate } from '@/components/vehicles/Plate';
import type { IconName } from '@/constants/icons';
import { TOUCH_TARGET } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useUploadProgress } from '@/hooks/useOutbox';
import { useOutboxActions } from '@/hooks/useOutboxActions';
import type { UnsentItem } from '@/lib/outboxItems';
import { describeChange } from '@/lib/outboxTexts';

import { DeliveryBadge } from './DeliveryBadge';
import { FailureActions } from './FailureActions';

const ACTION_ICONS = {
  start: 'start',
  pause: 'pause',
  resume: 'start',
  finish: 'check',
  cancel: 'close',
} as const;
const KIND_ICONS = { pause_reason: 'pause', checklist: 'checked', note: 'note' } as const;

export function UnsentCard({ item }: { item: UnsentItem }): ReactNode {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatters();
  const { discardItem } = useOutboxActions(item);
  const progress = useUploadProgress(item.id);

  const change = describeChange(t, item);
  const discardLabel = t('outbox.actionLabel', {
    action: t('outbox.discard.label'),
    change,
    regNo: item.regNo,
  });

  return (
    <Card>
      <Row wrap justify="space-between">
        <Plate regNo={item.regNo} />
        <DeliveryBadge state={item.state} />
      </Row>

      <Row gap="md">
        <ChangePicture item={item} />
        <Column grow>
          <Text variant="bodyStrong">{change}</Text>
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {item.description}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDayTime(item.occurredAt)}
          </Text>
        </Column>
        {item.state === 'pending' && (
          <IconButton variant="plain" icon="delete" label={discardLabel} onPress={discardItem} />
        )}
      </Row>

      {/* Selectable, so that the text of a note that cannot be sent can still be copied. */}
      {item.kind === 'note' && item.text !== '' && (
        <Text selectable numberOfLines={item.state === 'pending' ? 3 : undefined}>
          {item.text}
        </Text>
      )}
      {progress !== null && <UploadProgressBar progress={progress} />}
      <FailureActions itemId={item.id} />
    </Card>
  );
}

function ChangePicture({ item }: { item: UnsentItem }): ReactNode {
  if (item.kind === 'photo') return <PhotoTile photoId={item.id} isLocal size={TOUCH_TARGET} />;

  const icon: IconName = item.kind === 'status' ? ACTION_ICONS[item.action] : KIND_ICONS[item.kind];
  return <IconCircle icon={icon} tone="primary" size={TOUCH_TARGET} />;
}
