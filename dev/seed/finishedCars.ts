import { addDays, endOfDay } from 'date-fns';

import type { CarPlan } from './carPlan';
import type { FlowName } from './dealerLayout';
import { getDayTime } from './workingTime';

const HISTORY_DAYS = 90;
const CAR_COUNT = 60;
const OLDEST_QUEUE_FACTOR = 2.1;
const NEWEST_QUEUE_FACTOR = 1;
const PLATE_LETTERS = 'ABCDEFGHJKLMNPRSTUWXYZ';

const NAMES = [
  'Volvo XC60',
  'VW Golf',
  'Toyota RAV4',
  'Volvo V60',
  'Kia Ceed',
  'Audi Q5',
  'Tesla Model Y',
  'Skoda Kodiaq',
  'BMW X3',
  'Volvo XC40',
  'Ford Kuga',
];
const FLOW_NAMES: FlowName[] = ['used', 'used', 'new', 'used', 'damaged'];
const QUEUE_VARIATIONS = [1, 0.8, 1.15, 0.9, 1.1, 0.95, 1.25, 0.85];

/** A car that comes back as a trade-in. */
export const RETURNING_CAR = { regNo: 'HGW417', name: 'Volvo V90', vin: 'YV1PWK9VDM1148203' };
const RETURNING_CAR_INDEX = 7;

function getCyclicItem<Item>(items: ArrayLike<Item>, index: number): Item {
  return items[index % items.length] as Item;
}

function createRegNo(index: number): string {
  const letters = [7, 13, 17].map((stride) =>
    getCyclicItem(PLATE_LETTERS, index * stride + stride),
  );
  return `${letters.join('')}${100 + ((index * 137 + 61) % 900)}`;
}

/** Queues get shorter over the period, and fewer cars are late. */
export function planFinishedCars(now: Date): CarPlan[] {
  return Array.from({ length: CAR_COUNT }, (_, index) => {
    const periodShare = index / CAR_COUNT;
    const trend = OLDEST_QUEUE_FACTOR + (NEWEST_QUEUE_FACTOR - OLDEST_QUEUE_FACTOR) * periodShare;
    const flow = getCyclicItem(FLOW_NAMES, index);
    const start = getDayTime(now, Math.ceil((periodShare - 1) * HISTORY_DAYS), 9 + (index % 6));
    const isLate = index % (periodShare < 0.5 ? 4 : 13) === 0;

    return {
      regNo: createRegNo(index),
      name: getCyclicItem(NAMES, index),
      flow,
      station: flow === 'new' ? 'Wash hall' : 'Photo studio',
      start,
      progress: 'checked_out',
      dueAt: endOfDay(addDays(start, isLate ? -1 : index % 3)),
      queueFactor: trend * getCyclicItem(QUEUE_VARIATIONS, index),
      isAbridged: true,
      ...(index === RETURNING_CAR_INDEX && RETURNING_CAR),
    };
  });
}
