import { useState } from 'react';

import type { DisplayedOrder } from '@/lib/displayedTypes';

export interface ShownOrder {
  order: DisplayedOrder;
  /** True when another device changed the order and the screen still shows the earlier status. */
  isStale: boolean;
  showLatest(): void;
}

/**
 * Holds the status and version on screen when another device changes the order, so that a button
 * never turns into a different one under the user's finger. Everything else follows `latest`.
 */
export function useShownOrder(latest: DisplayedOrder, isFollowingChanges: boolean): ShownOrder {
  const [shown, setShown] = useState(latest);

  const hasQueuedChange = latest.statusDelivery !== undefined || shown.statusDelivery !== undefined;
  const isStale = latest.version !== shown.version && !isFollowingChanges && !hasQueuedChange;
  if (!isStale && shown !== latest) setShown(latest);

  const { status, version, statusChangedAt, workedSeconds, pauseReason } = shown;
  return {
    order: isStale
      ? { ...latest, status, version, statusChangedAt, workedSeconds, pauseReason }
      : latest,
    isStale,
    showLatest: () => setShown(latest),
  };
}
