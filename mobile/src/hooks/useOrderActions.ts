import type { OrderAction } from '@prepline/contract';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DisplayedOrder } from '@/lib/displayedTypes';
import {
  getCancelConfirmation,
  getFinishConfirmation,
  getOpenChecklistLabels,
} from '@/lib/orderText';

import { useAppServices } from './useAppServices';
import { useFeedback } from './useFeedback';
import { useIdempotencyKey } from './useIdempotencyKey';

export type RunOrderAction = (order: DisplayedOrder, action: OrderAction) => Promise<void>;

export interface OrderActions {
  /** Asks first where needed, and reports its own failure. */
  runAction: RunOrderAction;
  isActing: boolean;
  /** The order whose check-out sheet is open. */
  checkOutOrderId: string | null;
  closeCheckOut(): void;
}

/** On a list row Finish always asks first, because rows move and a tap may land on the wrong car. */
export function useOrderActions(origin: 'list' | 'detail'): OrderActions {
  const { t } = useTranslation();
  const { orderCommands, adapters } = useAppServices();
  const { showError, requestConfirmation } = useFeedback();
  const getIdempotencyKey = useIdempotencyKey();
  const [isActing, setIsActing] = useState(false);
  const [checkOutOrderId, setCheckOutOrderId] = useState<string | null>(null);

  const runAction = useCallback<RunOrderAction>(
    async (order, action) => {
      if (action === 'book') return router.navigate(`/orders/${order.id}/book`);
      if (action === 'check_out') return setCheckOutOrderId(order.id);

      const isFinishInDoubt =
        action === 'finish' && (origin === 'list' || getOpenChecklistLabels(order).length > 0);
      if (isFinishInDoubt && !(await requestConfirmation(getFinishConfirmation(t, order)))) return;
      if (action === 'cancel' && !(await requestConfirmation(getCancelConfirmation(t, order))))
        return;

      setIsActing(true);
      try {
        if (action === 'start_now')
          await orderCommands.startNow(order, getIdempotencyKey([order.id, order.version]));
        else await orderCommands.changeStatus(order, action);

        adapters.haptics.notifySuccess();
        if (action === 'finish') setCheckOutOrderId(order.id);
      } catch (error) {
        showError(error);
      } finally {
        setIsActing(false);
      }
    },
    [t, origin, orderCommands, adapters, showError, requestConfirmation, getIdempotencyKey],
  );

  return { runAction, isActing, checkOutOrderId, closeCheckOut: () => setCheckOutOrderId(null) };
}
