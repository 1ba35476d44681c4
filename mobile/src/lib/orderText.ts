import { isBlockedByDependency, isOpenStatus, type FlowStep, type Order } from '@prepline/contract';
import type { TFunction } from 'i18next';

import type { ConfirmationOptions } from './confirmation';
import { joinParts, type Formatters } from './formatters';

/** "Waits for Workshop · booked Today 09:00", or null when nothing holds the order back. */
export function describeDependency(
  t: TFunction,
  formatters: Formatters,
  order: Order,
): string | null {
  const { dependency } = order;
  if (!dependency || !isOpenStatus(order.status) || !isBlockedByDependency(order)) return null;

  const waitsFor = t('orders.waitsFor', { station: dependency.stationName });
  if (dependency.status === 'in_progress' || dependency.status === 'paused') {
    return joinParts(waitsFor, t(`common.status.${dependency.status}`).toLowerCase());
  }
  if (dependency.bookedStart === null) return joinParts(waitsFor, t('orders.dependencyNotBooked'));
  return joinParts(
    waitsFor,
    t('orders.dependencyBooked', { time: formatters.formatDayTime(dependency.bookedStart) }),
  );
}

export function describePause(t: TFunction, step: FlowStep): string | null {
  if (step.status !== 'paused' || step.pauseReason === null) return null;
  return t('orders.pausedFor', {
    reason: t(`common.pauseReason.${step.pauseReason}`).toLowerCase(),
  });
}

export function getOpenChecklistLabels(order: Order): string[] {
  return order.checklist.filter((item) => item.completedAt === null).map((item) => item.label);
}

export function getFinishConfirmation(t: TFunction, order: Order): ConfirmationOptions {
  const openLabels = getOpenChecklistLabels(order);
  const hasOpenItems = openLabels.length > 0;
  const openItemsText = t('orders.finish.openItems', {
    count: openLabels.length,
    items: openLabels.join(', '),
  });

  return {
    title: t('orders.finish.title', { regNo: order.vehicle.regNo }),
    message: hasOpenItems
      ? `${openItemsText}\n\n${t('orders.finish.message')}`
      : t('orders.finish.message'),
    confirmLabel: t(hasOpenItems ? 'orders.finish.confirmWithOpenItems' : 'orders.finish.confirm'),
    cancelLabel: t('orders.finish.cancel'),
  };
}

export function getCancelConfirmation(t: TFunction, order: Order): ConfirmationOptions {
  return {
    title: t('orders.cancel.title', { regNo: order.vehicle.regNo }),
    message: t('orders.cancel.message', { station: order.station.name }),
    confirmLabel: t('orders.action.cancel'),
    cancelLabel: t('orders.cancel.keep'),
    isDestructive: true,
  };
}
