import { addDays, addMinutes, endOfDay } from 'date-fns';

import type { CarPlan } from './carPlan';
import { RETURNING_CAR } from './finishedCars';
import { getDayTime } from './workingTime';

/** The cars in preparation that have notes and photos. */
export function planDocumentedCars(now: Date): CarPlan[] {
  const getDueTime = (dayOffset: number): Date => endOfDay(addDays(now, dayOffset));

  return [
    {
      regNo: 'ABC123',
      name: 'Volvo XC60',
      vin: 'YV1UZK5V2N1234567',
      flow: 'used',
      station: 'Workshop',
      start: addMinutes(now, -35),
      progress: 'started',
      location: 'Lift 2',
      dueAt: getDueTime(3),
      paint: 'blue',
      views: ['front', 'rear', 'left', 'interior'],
      notes: [
        {
          station: 'Inspection',
          text: 'Scratch on the left rear door, should polish out. Brakes squeal at low speed.',
          views: ['damage'],
        },
        { station: 'Workshop', author: 'omar', text: 'A customer is coming to see this one soon.' },
        {
          station: 'Workshop',
          text: 'Rear pads down to 2 mm. Replacing both sides.',
          views: ['right', 'rear'],
        },
        { station: 'Workshop', text: 'Discs are fine. Brake fluid changed as well.' },
      ],
    },
    {
      regNo: 'MLB84K',
      name: 'Kia Niro',
      vin: 'KNACR81FGP5061842',
      flow: 'used',
      station: 'Workshop',
      description: 'Fit winter tyres',
      start: addMinutes(now, 15),
      progress: 'booked',
      location: 'Lot A',
      dueAt: getDueTime(4),
      paint: 'white',
      views: ['front', 'left'],
      notes: [{ station: 'Workshop', author: 'omar', text: 'The winter wheels are in rack 14.' }],
    },
    {
      regNo: 'DFG908',
      name: 'BMW 320d',
      vin: 'WBA5V71090FH29318',
      flow: 'damaged',
      station: 'Body shop',
      description: 'Replace rear bumper and paint door',
      start: getDayTime(now, -3, 9),
      progress: 'started',
      pauseReason: 'parts',
      dueAt: getDueTime(-1),
      paint: 'black',
      views: ['front', 'rear', 'damage'],
      notes: [
        { station: 'Workshop', text: 'Service done. The rear parking sensor bracket is cracked.' },
        { station: 'Body shop', text: 'The bumper is on back order. The supplier says this week.' },
      ],
    },
    {
      regNo: 'RKS550',
      name: 'Mazda CX-5',
      vin: 'JMZKF6WLA00734415',
      flow: 'used',
      station: 'Workshop',
      description: 'Replace front shock absorbers',
      start: addMinutes(now, -150),
      progress: 'started',
      pauseReason: 'approval',
      location: 'Lift 1',
      dueAt: getDueTime(2),
      paint: 'red',
      views: ['front', 'right'],
      notes: [
        {
          station: 'Workshop',
          text: 'The top mounts are worn too. Omar, shall I replace them while it is apart?',
        },
      ],
    },
    {
      ...RETURNING_CAR,
      flow: 'used',
      station: 'Detailing',
      start: addMinutes(now, -50),
      progress: 'started',
      dueAt: getDueTime(2),
      paint: 'green',
      views: ['front', 'left', 'interior'],
      notes: [
        { station: 'Inspection', text: 'Back as a trade-in. Only 4,200 km since we sold it.' },
        { station: 'Workshop', text: 'Nothing to repair. Dog hair in the boot, sorry Mika.' },
      ],
    },
    {
      regNo: 'PQR771',
      name: 'Skoda Octavia',
      vin: 'TMBJJ7NX4MY083126',
      flow: 'used',
      station: 'Workshop',
      description: 'Timing belt',
      start: addMinutes(now, -60),
      progress: 'unbooked',
      location: 'Lot A',
      dueAt: getDueTime(1),
      paint: 'silver',
      views: ['front', 'damage'],
      notes: [{ station: 'Inspection', text: 'No record of a belt change. It is due by age.' }],
    },
  ];
}
