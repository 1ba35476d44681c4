import { add, type Duration } from 'date-fns';

import type { Clock } from '../src/adapters/clock';

/** Follows the system clock until it is set, and then stands still. */
export class TestClock implements Clock {
  private fixedTime: Date | null = null;

  getTime(): Date {
    return this.fixedTime ?? new Date();
  }

  setTime(time: Date | string): void {
    this.fixedTime = new Date(time);
  }

  advanceTime(duration: Duration): void {
    this.fixedTime = add(this.getTime(), duration);
  }

  resetTime(): void {
    this.fixedTime = null;
  }
}
