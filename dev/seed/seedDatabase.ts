import { promoteDueOrders } from '@prepline/server/jobs/promoteDueOrders';
import { pendingMail } from '@prepline/server/models/pendingMail';
import { TestClock } from '@prepline/server/testing/testClock';
import { subDays } from 'date-fns';

import {
  createDevelopmentServer,
  type DevelopmentServer,
  type ServerStorage,
} from '../server/developmentServer';
import { planCarsInPreparation } from './carsInPreparation';
import { createDealers } from './createDealers';
import { planFinishedCars } from './finishedCars';
import { schedulePreparation } from './schedulePreparation';
import { SeededCar } from './seededCar';
import { Timeline } from './timeline';
import { subtractWorkingMinutes } from './workingTime';

const DEALER_AGE_DAYS = 110;
const UNREAD_NOTICE_MINUTES = 45;

async function seedDealers(server: DevelopmentServer, clock: TestClock, now: Date): Promise<void> {
  clock.setTime(subDays(now, DEALER_AGE_DAYS));
  const dealer = await createDealers(server);
  // Otherwise the invitations would be mailed when a server first runs its jobs.
  await server.context.database.delete(pendingMail);

  const timeline = new Timeline(now);
  const vehicleIdsByRegNo = new Map<string, string>();
  const promoteOrders = (): Promise<void> => promoteDueOrders(server.context);

  for (const plan of [...planFinishedCars(now), ...planCarsInPreparation(now)]) {
    const car = new SeededCar(dealer, plan, vehicleIdsByRegNo);
    schedulePreparation({ plan, car, timeline, promoteOrders });
  }

  for (const member of [dealer.coordinator, ...Object.values(dealer.workers)]) {
    timeline.addAction(subtractWorkingMinutes(now, UNREAD_NOTICE_MINUTES), () =>
      member.send('POST', '/notices/read', {}),
    );
  }

  await timeline.replayActions(clock);
}

/**
 * Fills an empty database with the test logins and a dealer's work up to `now`. It replays the work
 * through the API on a set clock, so events, notices and statuses are the server's own.
 */
export async function seedDatabase(storage: ServerStorage, now: Date): Promise<void> {
  const clock = new TestClock();
  const databaseUrl = new URL(storage.databaseUrl);
  // Thousands of small transactions need not each wait for the disk.
  databaseUrl.searchParams.set('options', '-c synchronous_commit=off');

  const server = await createDevelopmentServer({
    ...storage,
    databaseUrl: databaseUrl.href,
    clock,
  });

  try {
    await seedDealers(server, clock, now);
  } finally {
    await server.app.close();
  }
}
