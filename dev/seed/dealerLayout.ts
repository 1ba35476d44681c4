import type { StationKind } from '@prepline/contract';

export type WorkerName = 'sara' | 'mika' | 'jonas';

export const LOCATIONS_BY_FACILITY = {
  'North site': [
    'Lot A',
    'Lot B',
    'Lot C',
    'Lift 1',
    'Lift 2',
    'Wash bay 1',
    'Wash bay 2',
    'Showroom',
  ],
  'South site': ['Transport yard', 'Lift 3', 'Delivery hall'],
};
export type FacilityName = keyof typeof LOCATIONS_BY_FACILITY;

interface StationPlan {
  facility: FacilityName;
  kind: StationKind;
  worker: WorkerName;
  /** Working minutes that a car typically waits for the station. */
  queueMinutes: number;
  /** Where cars are parked for the station. */
  location: string;
}

// prettier-ignore
export const STATIONS = {
  'Inspection':   { facility: 'North site', kind: 'other',     worker: 'jonas', queueMinutes: 120, location: 'Lot A' },
  'Workshop':     { facility: 'North site', kind: 'workshop',  worker: 'sara',  queueMinutes: 420, location: 'Lot B' },
  'Body shop':    { facility: 'North site', kind: 'workshop',  worker: 'jonas', queueMinutes: 660, location: 'Lot C' },
  'Detailing':    { facility: 'North site', kind: 'detailing', worker: 'mika',  queueMinutes: 270, location: 'Wash bay 2' },
  'Photo studio': { facility: 'North site', kind: 'other',     worker: 'mika',  queueMinutes: 120, location: 'Showroom' },
  'Service bay':  { facility: 'South site', kind: 'workshop',  worker: 'sara',  queueMinutes: 360, location: 'Transport yard' },
  'Wash hall':    { facility: 'South site', kind: 'detailing', worker: 'mika',  queueMinutes: 180, location: 'Delivery hall' },
} satisfies Record<string, StationPlan>;
export type StationName = keyof typeof STATIONS;

export interface StepPlan {
  station: StationName;
  description: string;
  minutes: number;
  checklist?: string[];
}

const INSPECTION: StepPlan = {
  station: 'Inspection',
  description: 'Arrival inspection',
  minutes: 45,
  checklist: ['Both keys present', 'Service history', 'Tyre tread', 'Test drive'],
};
const SERVICE: StepPlan = {
  station: 'Workshop',
  description: 'Service and brake check',
  minutes: 90,
  checklist: ['Oil and filter', 'Brake pads and discs', 'Fluid levels', 'Reset service light'],
};
const BODY_WORK: StepPlan = {
  station: 'Body shop',
  description: 'Repair dents and paint',
  minutes: 240,
};
const DETAILING: StepPlan = {
  station: 'Detailing',
  description: 'Full clean and polish',
  minutes: 120,
};
const PHOTOS: StepPlan = { station: 'Photo studio', description: 'Sales photos', minutes: 30 };
const DELIVERY_CHECK: StepPlan = {
  station: 'Service bay',
  description: 'Pre-delivery inspection',
  minutes: 60,
  checklist: ['Remove transport locks', 'Update software', 'Fit number plates'],
};
const DELIVERY_WASH: StepPlan = { station: 'Wash hall', description: 'Delivery wash', minutes: 45 };

export const FLOWS = {
  used: [INSPECTION, SERVICE, DETAILING, PHOTOS],
  damaged: [INSPECTION, SERVICE, BODY_WORK, DETAILING, PHOTOS],
  new: [DELIVERY_CHECK, DELIVERY_WASH],
} as const;
export type FlowName = keyof typeof FLOWS;

export const TEMPLATES = [
  { name: 'Used car', steps: FLOWS.used },
  { name: 'New car delivery', steps: FLOWS.new },
];
