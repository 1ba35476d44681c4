import type { ChecklistItem } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, DividedList } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/ListRow';
import { useAppServices } from '@/hooks/useAppServices';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import type { DisplayedOrder } from '@/lib/displayedTypes';
import { joinParts } from '@/lib/formatters';

import { CardTitle } from './CardTitle';

interface ChecklistProps {
  order: DisplayedOrder;
  isReadOnly: boolean;
}

export function Checklist({ order, isReadOnly }: ChecklistProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatters();
  const { orderCommands, adapters } = useAppServices();
  const { showError } = useFeedback();

  const { checklist } = order;
  if (checklist.length === 0) return null;

  const completedCount = checklist.filter((item) => item.completedAt !== null).length;

  function toggleItem(item: ChecklistItem): void {
    adapters.haptics.notifySelection();
    orderCommands.completeChecklistItem(order, item.id, item.completedAt === null).catch(showError);
  }

  return (
    <Card style={styles.card}>
      <CardTitle
        title={t('detail.checklist')}
        detail={t('detail.checklistProgress', { completedCount, itemCount: checklist.length })}
      />
      <DividedList>
        {checklist.map((item) => (
          <OptionRow
            key={item.id}
            role="checkbox"
            title={item.label}
            subtitle={joinParts(
              item.completedByName,
              item.completedAt && formatDayTime(item.completedAt),
            )}
            isSelected={item.completedAt !== null}
            isDisabled={isReadOnly || order.status === 'cancelled'}
            onPress={() => toggleItem(item)}
          />
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: 2 } });
