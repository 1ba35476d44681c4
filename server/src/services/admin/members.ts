import type { InviteMemberInput, Member, UpdateMemberInput } from '@prepline/contract';
import { and, eq, isNotNull, isNull, ne } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';

import type { RequestContext } from '../../core/context';
import { ApiError, createFieldError, getOnlyRow } from '../../core/errors';
import { memberships, users } from '../../models/users';
import { deleteAccountIfUnused, reserveAccount } from '../accounts/accountLinks';
import { enqueueMail } from '../accounts/mailQueue';
import { consumeAttempt, INVITATION_RESEND_LIMIT } from '../accounts/rateLimits';
import { endUserSessions } from '../accounts/sessions';
import type { DealerWrite } from '../dealerWrite';
import { markListedOrdersChanged } from '../revisions';
import { getActiveStation } from '../scope';
import { markAccessChanged, runAdminWrite } from './adminWrite';
import { getMember, type MemberRow } from './memberQueries';

function enqueueInvitation(write: DealerWrite, email: string): Promise<void> {
  const invitation = { email, kind: 'invitation', invitedById: write.authorId } as const;
  return enqueueMail(write.database, invitation, write.now);
}

async function replaceMemberships(
  { database, dealerId }: DealerWrite,
  userId: string,
  stationIds: string[],
): Promise<void> {
  await database.delete(memberships).where(eq(memberships.userId, userId));

  for (const stationId of new Set(stationIds)) {
    await getActiveStation(database, dealerId, stationId);
    await database.insert(memberships).values({ userId, stationId });
  }
}

async function assertAnotherCoordinatorExists(write: DealerWrite, userId: string): Promise<void> {
  const coordinatorCount = await write.database.$count(
    users,
    and(
      eq(users.dealerId, write.dealerId),
      eq(users.role, 'coordinator'),
      isNull(users.removedAt),
      ne(users.id, userId),
      // An invitation to a mistyped address must not let the only working coordinator step down.
      userId === write.authorId ? isNotNull(users.firstSignedInAt) : undefined,
    ),
  );
  if (coordinatorCount > 0) return;

  throw new ApiError('in_use', `Member ${userId} is the dealer's last coordinator`, {
    details: { reason: 'last_coordinator' },
  });
}

/** A member who returns to the same dealer keeps their user ID, and with it their unsent work. */
async function restoreOrInsertUser(
  write: DealerWrite,
  accountId: string,
  { displayName, role }: InviteMemberInput,
): Promise<string> {
  const { database, dealerId } = write;
  const [restoredUser] = await database
    .update(users)
    .set({ displayName, role, removedAt: null })
    .where(and(eq(users.authId, accountId), eq(users.dealerId, dealerId)))
    .returning();

  if (restoredUser) {
    await markListedOrdersChanged(write);
    return restoredUser.id;
  }

  const values = { authId: accountId, dealerId, displayName, role };
  return getOnlyRow(await database.insert(users).values(values).returning()).id;
}

export function inviteMember(context: RequestContext, input: InviteMemberInput): Promise<Member> {
  return runAdminWrite(context, async (write) => {
    const accountId = await reserveAccount(write.database, write.dealerId, input.email);
    const userId = await restoreOrInsertUser(write, accountId, input);

    await replaceMemberships(write, userId, input.stationIds);
    await markAccessChanged(write, [userId]);
    await enqueueInvitation(write, input.email);
    return getMember(write.database, write.dealerId, userId);
  });
}

export async function resendInvitation(context: RequestContext, userId: string): Promise<void> {
  const { database, user } = context;
  const member = await getMember(database, user.dealerId, userId);

  await consumeAttempt(context, INVITATION_RESEND_LIMIT, member.email);
  await runAdminWrite(context, (write) => enqueueInvitation(write, member.email));
}

/** Moves an unanswered invitation to another address. */
async function changeEmail(write: DealerWrite, member: MemberRow, email: string): Promise<void> {
  const { database, dealerId } = write;
  const accountId = await reserveAccount(database, dealerId, email);

  const formerUserCount = await database.$count(
    users,
    and(eq(users.authId, accountId), eq(users.dealerId, dealerId)),
  );
  if (formerUserCount > 0) {
    throw createFieldError('duplicate', {
      field: 'email',
      value: email,
      problem: 'belongs to a removed member',
    });
  }

  const { rowCount } = await database
    .update(users)
    .set({ authId: accountId })
    .where(and(eq(users.id, member.id), isNull(users.firstSignedInAt)));
  if (rowCount === 0) {
    throw createFieldError('invalid_input', {
      field: 'email',
      problem: 'cannot change after the member has signed in',
    });
  }

  await deleteAccountIfUnused(database, member.accountId);
  await enqueueInvitation(write, email);
}

export function updateMember(
  context: RequestContext,
  userId: string,
  input: UpdateMemberInput,
): Promise<Member> {
  return runAdminWrite(context, async (write) => {
    const { database, dealerId } = write;
    const previous = await getMember(database, dealerId, userId);
    const { displayName, email, role, stationIds } = { ...previous, ...input };

    if (role !== 'coordinator') await assertAnotherCoordinatorExists(write, userId);
    if (email !== previous.email) await changeEmail(write, previous, email);
    await database.update(users).set({ displayName, role }).where(eq(users.id, userId));
    await replaceMemberships(write, userId, stationIds);

    const member = await getMember(database, dealerId, userId);
    if (displayName !== previous.displayName) await markListedOrdersChanged(write);
    if (role !== previous.role || !isDeepStrictEqual(member.stationIds, previous.stationIds)) {
      await markAccessChanged(write, [userId]);
    }
    return member;
  });
}

/** Unlinks the account. The user row stays, so that history keeps the name. */
export function removeMember(context: RequestContext, userId: string): Promise<void> {
  return runAdminWrite(context, async (write) => {
    await getMember(write.database, write.dealerId, userId);
    await assertAnotherCoordinatorExists(write, userId);

    await write.database.update(users).set({ removedAt: write.now }).where(eq(users.id, userId));
    await replaceMemberships(write, userId, []);
    await endUserSessions(write.database, userId);
  });
}
