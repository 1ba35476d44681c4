import {
  getRetentionStart,
  normalizeIdentifier,
  type Order,
  type OrderStatus,
} from '@prepline/contract';

export const ORDER_GROUPS = ['ready', 'booked', 'bookable', 'waiting', 'done'] as const;
export type OrderGroup = (typeof ORDER_GROUPS)[number];

/** A null filter matches every order. */
export interface OrderFilters {
  facilityId: string | null;
  stationId: string | null;
  status: OrderStatus | null;
  search: string;
}

export const NO_FILTERS: OrderFilters = {
  facilityId: null,
  stationId: null,
  status: null,
  search: '',
};

export type OrderListItem<Row extends Order> =
  { type: 'header'; group: OrderGroup; count: number } | { type: 'order'; order: Row };

const STATUS_PLACEMENT: Record<OrderStatus, { group: OrderGroup; rank: number }> = {
  in_progress: { group: 'ready', rank: 0 },
  paused: { group: 'ready', rank: 1 },
  ready: { group: 'ready', rank: 2 },
  booked: { group: 'booked', rank: 3 },
  bookable: { group: 'bookable', rank: 4 },
  waiting: { group: 'waiting', rank: 5 },
  done: { group: 'done', rank: 6 },
  checked_out: { group: 'done', rank: 6 },
  cancelled: { group: 'done', rank: 6 },
};

/** Ascending within a rank. Closed orders are negated, so the newest comes first. */
function getSortTime(order: Order): number {
  if (order.closedAt !== null) return -Date.parse(order.closedAt);
  return Date.parse(order.bookedStart ?? order.createdAt);
}

export function sortOrdersByGroup<Row extends Order>(orders: readonly Row[]): Row[] {
  return orders
    .map((order) => ({
      order,
      rank: STATUS_PLACEMENT[order.status].rank,
      time: getSortTime(order),
    }))
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        a.time - b.time ||
        a.order.sequence - b.order.sequence ||
        (a.order.id < b.order.id ? -1 : 1),
    )
    .map(({ order }) => order);
}

/** A closed order leaves the list after the retention period, also while the phone is offline. */
export function isListed(order: Order, now: Date): boolean {
  return order.closedAt === null || new Date(order.closedAt) >= getRetentionStart(now);
}

function filterOrders<Row extends Order>(
  orders: readonly Row[],
  filters: OrderFilters,
  now: Date,
): Row[] {
  const { facilityId, stationId, status } = filters;
  const search = normalizeIdentifier(filters.search);

  return orders.filter(
    (order) =>
      isListed(order, now) &&
      (facilityId === null || order.facilityId === facilityId) &&
      (stationId === null || order.stationId === stationId) &&
      (status === null || order.status === status) &&
      (order.vehicle.regNo.includes(search) || order.vehicle.vin?.includes(search)),
  );
}

/** Returns the rows of the Orders list: each non-empty group's header, then its orders. */
export function buildOrderList<Row extends Order>(
  orders: readonly Row[],
  filters: OrderFilters,
  now: Date,
): OrderListItem<Row>[] {
  const sortedOrders = sortOrdersByGroup(filterOrders(orders, filters, now));

  return ORDER_GROUPS.flatMap((group): OrderListItem<Row>[] => {
    const rows = sortedOrders
      .filter((order) => STATUS_PLACEMENT[order.status].group === group)
      .map((order) => ({ type: 'order' as const, order }));

    return rows.length === 0 ? [] : [{ type: 'header', group, count: rows.length }, ...rows];
  });
}
