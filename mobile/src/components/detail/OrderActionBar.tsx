import { getNextStatus, type OrderAction, type OrderStatus } from '@prepline/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { LIMITED_FONT_SCALE } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { MAIN_ACTION_HEIGHT } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsSettling } from '@/hooks/useIsSettling';
import type { RunOrderAction } from '@/hooks/useOrderActions';
import type { DisplayedOrder } from '@/lib/displayedTypes';

/** The last action of each status is its main one. */
const BAR_ACTIONS: Record<OrderStatus, OrderAction[]> = {
  waiting: [],
  bookable: ['start_now', 'book'],
  booked: ['book', 'start'],
  ready: ['book', 'start'],
  in_progress: ['pause', 'finish'],
  paused: ['resume'],
  done: ['check_out'],
  checked_out: [],
  cancelled: [],
};

const ACTION_ICONS: Record<OrderAction, IconName> = {
  book: 'calendarOutline',
  start_now: 'start',
  start: 'start',
  pause: 'pause',
  resume: 'start',
  finish: 'check',
  check_out: 'checkOut',
  cancel: 'close',
};

interface OrderActionBarProps {
  order: DisplayedOrder;
  onAction: RunOrderAction;
}

export function OrderActionBar({ order, onAction }: OrderActionBarProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const actions = BAR_ACTIONS[order.status].filter(
    (action) => getNextStatus(order, action) !== null,
  );
  // Finish appears where Start was, and Start where Booking's Save was: a double tap would hit both.
  const isSettling = useIsSettling(actions.join(), { isSettlingOnMount: true });

  const hasRoomForIcons = actions.length === 1 || !isNarrow;
  const openNoteComposer = (): void => router.navigate(`/orders/${order.id}/note`);

  if (actions.length === 0) {
    return (
      <Button
        variant="secondary"
        icon="edit"
        label={t('detail.addNote')}
        isLocked={isSettling}
        onPress={openNoteComposer}
      />
    );
  }

  return (
    <Row align="stretch">
      <IconButton
        icon="edit"
        label={t('detail.addNote')}
        onPress={openNoteComposer}
        style={styles.note}
      />
      {actions.map((action) => (
        <Button
          key={action}
          variant={action === actions.at(-1) ? 'primary' : 'secondary'}
          icon={hasRoomForIcons ? ACTION_ICONS[action] : undefined}
          label={t(
            action === 'book' && order.status !== 'bookable'
              ? 'orders.action.rebook'
              : `orders.action.${action}`,
          )}
          isLocked={isSettling}
          maxFontScale={LIMITED_FONT_SCALE}
          onPress={() => onAction(order, action)}
          style={styles.action}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { width: MAIN_ACTION_HEIGHT },
  action: { flex: 1, paddingHorizontal: 4 },
});
