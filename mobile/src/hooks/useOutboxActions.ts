import { useTranslation } from 'react-i18next';

import type { UnsentItem } from '@/lib/outboxItems';
import { describeChange } from '@/lib/outboxTexts';

import { useAppServices } from './useAppServices';
import { useFeedback } from './useFeedback';

/** Each action reports its own failure. */
export interface OutboxActions {
  retryItem(): Promise<void>;
  /** Asks first, unless the item can no longer be sent. */
  discardItem(): Promise<void>;
}

export function useOutboxActions(item: UnsentItem): OutboxActions {
  const { t } = useTranslation();
  const { outbox } = useAppServices();
  const { showError, requestConfirmation } = useFeedback();

  function confirmDiscard(): Promise<boolean> {
    const count = outbox.countDependentItems(item.id);
    const dependents = count > 0 ? ` ${t('outbox.discard.dependents', { count })}` : '';

    return requestConfirmation({
      title: t('outbox.discard.title', { change: describeChange(t, item), regNo: item.regNo }),
      message: t('outbox.discard.message') + dependents,
      confirmLabel: t('outbox.discard.label'),
      cancelLabel: t('outbox.discard.keep'),
      isDestructive: true,
    });
  }

  return {
    retryItem: () => outbox.retryItem(item.id).catch(showError),

    async discardItem() {
      if (item.state !== 'not_applied' && !(await confirmDiscard())) return;
      await outbox.discardItem(item.id).catch(showError);
    },
  };
}
