import type { TestClock } from '@prepline/server/testing/testClock';

interface TimelineEntry {
  time: Date;
  runAction: () => Promise<unknown>;
}

/** Collects actions in any order, and replays them in the order of their times. */
export class Timeline {
  private readonly entries: TimelineEntry[] = [];

  constructor(readonly now: Date) {}

  /** Ignores an action whose time is after `now`. */
  addAction(time: Date, runAction: TimelineEntry['runAction']): void {
    if (time <= this.now) this.entries.push({ time, runAction });
  }

  async replayActions(clock: TestClock): Promise<void> {
    const entries = this.entries.toSorted((a, b) => a.time.getTime() - b.time.getTime());

    for (const { time, runAction } of entries) {
      clock.setTime(time);
      await runAction();
    }
  }
}
