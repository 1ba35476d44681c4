import type { PauseReason } from '@prepline/contract';

import type { CarView, Paint } from '../pictures/drawCarPicture';
import type { FlowName, StationName, WorkerName } from './dealerLayout';

export interface NotePlan {
  station: StationName;
  text: string;
  /** Defaults to the station's worker. */
  author?: WorkerName | 'omar';
  views?: CarView[];
}

/** How far the work on a step gets. Whatever would happen after the present does not happen. */
export type Progress = 'unbooked' | 'booked' | 'started' | 'finished' | 'checked_out';

/** One preparation, described by its latest step. The steps before that one are checked out. */
export interface CarPlan {
  regNo: string;
  /** The make, a space and the model. */
  name: string;
  flow: FlowName;
  station: StationName;
  /** The step's booked start. An unbooked step became bookable a little before it. */
  start: Date;
  progress: Progress;
  description?: string;
  pauseReason?: PauseReason;
  /** A later step that the coordinator cancels. */
  cancelledStation?: StationName;
  /** Where the car is parked for the step, if not at the station's usual location. */
  location?: string;
  vin?: string;
  dueAt?: Date;
  /** Scales the stations' typical queue times. */
  queueFactor?: number;
  /** Saves requests: the steps have no checklists and start without an earlier booking. */
  isAbridged?: boolean;
  paint?: Paint;
  /** Tagged photos taken during the first step. */
  views?: CarView[];
  notes?: NotePlan[];
}
