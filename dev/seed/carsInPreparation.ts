import { addDays, addMinutes, endOfDay } from 'date-fns';

import type { CarPlan } from './carPlan';
import { planDocumentedCars } from './documentedCars';
import { getDayTime } from './workingTime';

type CarRow = [
  regNo: string,
  name: string,
  flow: CarPlan['flow'],
  station: CarPlan['station'],
  progress: CarPlan['progress'],
  start: Date,
  details?: Partial<CarPlan>,
];

/** Covers every status, and each reason that a car needs attention. */
export function planCarsInPreparation(now: Date): CarPlan[] {
  const inMinutes = (minutes: number): Date => addMinutes(now, minutes);
  const onDay = (dayOffset: number, hours: number, minutes = 0): Date =>
    getDayTime(now, dayOffset, hours, minutes);
  const dueIn = (dayCount: number): Date => endOfDay(addDays(now, dayCount));

  // prettier-ignore
  const rows: CarRow[] = [
    ['TRE209', 'VW ID.4',          'used',    'Workshop',     'booked',   onDay(1, 8),      { description: 'Replace windscreen', dueAt: dueIn(5) }],
    ['KJH552', 'Audi A4',          'used',    'Workshop',     'booked',   inMinutes(150),   { description: 'Annual service' }],
    ['WXA31C', 'Toyota Corolla',   'used',    'Workshop',     'booked',   onDay(1, 13),     { description: 'Wheel alignment' }],
    ['NPD640', 'Ford Focus',       'used',    'Workshop',     'booked',   onDay(-1, 14),    { description: 'Replace battery', dueAt: dueIn(2) }],
    ['GUS772', 'Volvo V60',        'damaged', 'Workshop',     'unbooked', onDay(-3, 11),    { description: 'Air conditioning service' }],
    ['ELM305', 'Peugeot 3008',     'used',    'Workshop',     'unbooked', inMinutes(0),     { queueFactor: 0, dueAt: dueIn(6) }],
    ['SFT118', 'Hyundai Tucson',   'used',    'Workshop',     'finished', inMinutes(-240),  { description: 'Replace front brake discs' }],
    ['BNE926', 'Nissan Qashqai',   'used',    'Inspection',   'unbooked', inMinutes(0),     { queueFactor: 0, dueAt: dueIn(7) }],
    ['CLK48A', 'Mercedes C 220',   'damaged', 'Inspection',   'unbooked', inMinutes(0),     { cancelledStation: 'Workshop' }],
    ['YRD263', 'Tesla Model 3',    'used',    'Inspection',   'started',  inMinutes(-10),   { dueAt: dueIn(6) }],
    ['JOT59P', 'Renault Clio',     'used',    'Inspection',   'booked',   inMinutes(90)],
    ['UME834', 'Subaru Outback',   'damaged', 'Inspection',   'booked',   onDay(1, 9, 30)],
    ['FAL407', 'Audi Q3',          'damaged', 'Body shop',    'booked',   onDay(1, 8),      { description: 'Paint bonnet', dueAt: dueIn(4) }],
    ['ZEN151', 'VW Passat',        'damaged', 'Body shop',    'unbooked', inMinutes(0),     { queueFactor: 0.3 }],
    ['OXD692', 'Volvo XC90',       'damaged', 'Body shop',    'started',  inMinutes(-100),  { description: 'Repair tailgate dent' }],
    ['HAK27M', 'Toyota Yaris',     'used',    'Detailing',    'unbooked', inMinutes(0),     { dueAt: dueIn(2) }],
    ['LUN983', 'BMW iX1',          'used',    'Detailing',    'booked',   inMinutes(105),   { location: 'Wash bay 1' }],
    ['DEK716', 'Skoda Enyaq',      'damaged', 'Detailing',    'booked',   onDay(1, 10),     { cancelledStation: 'Photo studio' }],
    ['MOR38E', 'Honda CR-V',       'used',    'Detailing',    'finished', inMinutes(-200),  { dueAt: dueIn(0) }],
    ['PIL024', 'Kia Sportage',     'used',    'Photo studio', 'booked',   inMinutes(15),    { dueAt: dueIn(1) }],
    ['TOB865', 'Mini Countryman',  'used',    'Photo studio', 'unbooked', inMinutes(0),     { queueFactor: 0 }],
    ['ARN73S', 'Volvo EX30',       'new',     'Service bay',  'booked',   inMinutes(240),   { dueAt: dueIn(2), vin: 'YV12ZEL82TS047731' }],
    ['BJK190', 'Kia EV6',          'new',     'Service bay',  'unbooked', inMinutes(0),     { dueAt: dueIn(4) }],
    ['RUT446', 'Toyota RAV4',      'new',     'Service bay',  'booked',   onDay(2, 9),      { description: 'Pre-delivery inspection and tow bar', queueFactor: 0.2 }],
    ['ÅSA1',   'Polestar 4',       'new',     'Service bay',  'unbooked', inMinutes(0),     { queueFactor: 0, dueAt: dueIn(5) }],
    ['SKE602', 'VW Tiguan',        'new',     'Wash hall',    'booked',   inMinutes(195),   { dueAt: dueIn(1) }],
    ['NOR87T', 'Volvo XC40',       'new',     'Wash hall',    'unbooked', inMinutes(0)],
    ['GEM359', 'Cupra Born',       'new',     'Wash hall',    'booked',   onDay(1, 14, 30), { dueAt: dueIn(3) }],
  ];

  const plans = rows.map(([regNo, name, flow, station, progress, start, details]) => ({
    regNo,
    name,
    flow,
    station,
    progress,
    start,
    ...details,
  }));
  return [...planDocumentedCars(now), ...plans];
}
