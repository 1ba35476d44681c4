import { buildEvent, buildOrder, NOW } from '@prepline/mobile/testing/builders';

import { createTranslator } from '@/i18n/createTranslator';

import { describeEvent } from '../eventText';
import { createFormatters } from '../formatters';

const { t } = createTranslator();
const formatters = createFormatters(t, NOW, true);
const INTERVAL = '2027-01-14T08:00:00.000Z/2027-01-14T09:30:00.000Z';

test.each([
  ['status', null, 'bookable', 'Order created', undefined],
  ['status', 'ready', 'in_progress', 'Started', undefined],
  ['status', 'paused', 'in_progress', 'Resumed', undefined],
  ['booking', null, INTERVAL, 'Booked for Tomorrow 09:00', '1 h 30 min'],
  ['booking', INTERVAL, null, 'Booking removed', undefined],
  ['location', 'Lot A', 'Lift 2', 'Moved to Lift 2', 'From Lot A'],
  [
    'location',
    null,
    '{{to}} $t(common.save) <b>',
    'Moved to {{to}} $t(common.save) <b>',
    undefined,
  ],
  ['photo', null, 'damage', 'Photo added', 'Damage'],
  ['pause_reason', null, 'parts', 'Pause reason: parts', undefined],
  ['dependency_changed', 'Workshop', null, 'Step to wait for changed', 'Workshop → None'],
  ['duration_changed', '60', '90', 'Expected time changed', '1 h → 1 h 30 min'],
] as const)('a %s event from %s to %s reads "%s"', (type, fromValue, toValue, title, detail) => {
  const description = describeEvent(
    t,
    formatters,
    buildEvent(buildOrder(), { type, fromValue, toValue }),
  );

  expect([description.title, description.detail]).toEqual([title, detail]);
});
