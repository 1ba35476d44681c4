import type { UpdateProfileInput, User } from '@prepline/contract';
import { eq, isNotNull } from 'drizzle-orm';

import type { RequestContext } from '../../core/context';
import type { Database } from '../../core/database';
import { getOnlyRow } from '../../core/errors';
import { dealers } from '../../models/dealers';
import { facilities, stations } from '../../models/facilities';
import { accounts, memberships, users } from '../../models/users';
import { runUserWrite } from '../dealerWrite';
import { compareNames } from '../nameOrder';
import { markListedOrdersChanged } from '../revisions';

export async function getProfile(database: Database, userId: string): Promise<User> {
  const user = getOnlyRow(
    await database
      .select({
        id: users.id,
        displayName: users.displayName,
        email: accounts.email,
        role: users.role,
        dealerId: users.dealerId,
        notifyEnabled: users.notifyEnabled,
        hasPassword: isNotNull(accounts.passwordHash).mapWith(Boolean),
        dealer: { id: dealers.id, name: dealers.name },
      })
      .from(users)
      .innerJoin(accounts, eq(accounts.id, users.authId))
      .innerJoin(dealers, eq(dealers.id, users.dealerId))
      .where(eq(users.id, userId)),
  );

  const userStations = await database
    .select({
      id: stations.id,
      facilityId: stations.facilityId,
      facilityName: facilities.name,
      name: stations.name,
      kind: stations.kind,
    })
    .from(memberships)
    .innerJoin(stations, eq(stations.id, memberships.stationId))
    .innerJoin(facilities, eq(facilities.id, stations.facilityId))
    .where(eq(memberships.userId, userId));

  return {
    ...user,
    stations: userStations.toSorted(
      (first, second) =>
        compareNames(first.facilityName, second.facilityName) ||
        compareNames(first.name, second.name),
    ),
  };
}

export function updateProfile(context: RequestContext, input: UpdateProfileInput): Promise<User> {
  const userId = context.user.id;

  return runUserWrite(context, async (write) => {
    const previous = await getProfile(write.database, userId);
    const { displayName = previous.displayName, notifyEnabled = previous.notifyEnabled } = input;

    await write.database
      .update(users)
      .set({ displayName, notifyEnabled })
      .where(eq(users.id, userId));

    if (displayName !== previous.displayName) await markListedOrdersChanged(write);
    write.audience.userIds.add(userId);
    return { ...previous, displayName, notifyEnabled };
  });
}
