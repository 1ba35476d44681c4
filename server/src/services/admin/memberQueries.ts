import type { Member } from '@prepline/contract';
import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../core/database';
import { createNotFoundError } from '../../core/errors';
import { accounts, memberships, users } from '../../models/users';
import { compareNames } from '../nameOrder';

export type MemberRow = Member & { accountId: string };

function selectMembers(database: Database, dealerId: string, filter?: SQL): Promise<MemberRow[]> {
  return database
    .select({
      id: users.id,
      accountId: accounts.id,
      displayName: users.displayName,
      email: accounts.email,
      role: users.role,
      hasSignedIn: isNotNull(users.firstSignedInAt).mapWith(Boolean),
      stationIds: sql<
        string[]
      >`array(select ${memberships.stationId} from ${memberships} where ${memberships.userId} = ${users.id} order by 1)`,
    })
    .from(users)
    .innerJoin(accounts, eq(accounts.id, users.authId))
    .where(and(eq(users.dealerId, dealerId), isNull(users.removedAt), filter));
}

export async function listMembers(database: Database, dealerId: string): Promise<Member[]> {
  const members = await selectMembers(database, dealerId);
  return members.sort((first, second) => compareNames(first.displayName, second.displayName));
}

export async function getMember(
  database: Database,
  dealerId: string,
  userId: string,
): Promise<MemberRow> {
  const [member] = await selectMembers(database, dealerId, eq(users.id, userId));

  if (!member) throw createNotFoundError('Member', userId);
  return member;
}
