import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useOutboxItems } from '@/hooks/useOutbox';
import { useOutboxActions } from '@/hooks/useOutboxActions';
import { createStyles } from '@/hooks/useTheme';
import type { UnsentItem } from '@/lib/outboxItems';
import { describeChange, describeFailure } from '@/lib/outboxTexts';

/** Says why an item was not sent, and offers what can be done. Renders nothing while it is pending. */
export function FailureActions({ itemId }: { itemId: string }): ReactNode {
  const item = useOutboxItems().find(({ id }) => id === itemId);

  return item && item.state !== 'pending' ? <FailedItemActions item={item} /> : null;
}

function FailedItemActions({ item }: { item: UnsentItem }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { retryItem, discardItem } = useOutboxActions(item);
  const canRetry = item.state === 'failed';

  function getLabels(action: string): { label: string; accessibilityLabel: string } {
    const subject = { action, change: describeChange(t, item), regNo: item.regNo };
    return { label: action, accessibilityLabel: t('outbox.actionLabel', subject) };
  }

  return (
    <Column gap="sm">
      <Text variant="small" color={canRetry ? 'error' : 'textSecondary'}>
        {describeFailure(t, item.failureCode ?? 'version_conflict')}
      </Text>
      <Row wrap>
        <Button
          {...getLabels(t(canRetry ? 'outbox.discard.label' : 'outbox.dismiss'))}
          isCompact
          variant={canRetry ? 'dangerSecondary' : 'secondary'}
          onPress={discardItem}
          style={[styles.button, styles.secondaryButton]}
        />
        {canRetry && (
          <Button
            {...getLabels(t('outbox.retry'))}
            isCompact
            icon="retry"
            onPress={retryItem}
            style={styles.button}
          />
        )}
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { flexGrow: 1, minWidth: 120 },
  // Its usual fill is the colour of the card around it.
  secondaryButton: { backgroundColor: colors.background },
}));
