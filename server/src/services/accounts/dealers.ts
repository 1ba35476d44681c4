import type { ServerContext } from '../../core/context';
import { runTransaction } from '../../core/database';
import { getOnlyRow } from '../../core/errors';
import { dealers } from '../../models/dealers';
import { users } from '../../models/users';
import { reserveAccount } from './accountLinks';

/** Each field must be normalized and valid. */
export interface CreateDealerInput {
  name: string;
  email: string;
  displayName: string;
}

export interface CreatedDealer {
  dealerId: string;
  /** The coordinator's user ID. */
  userId: string;
  accountId: string;
}

/** Creates an empty dealer and its first coordinator, who signs in by code. */
export function createDealer(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  { name, email, displayName }: CreateDealerInput,
): Promise<CreatedDealer> {
  return runTransaction(database, async (transaction) => {
    const { id: dealerId } = getOnlyRow(
      await transaction.insert(dealers).values({ name, createdAt: clock.getTime() }).returning(),
    );
    const accountId = await reserveAccount(transaction, dealerId, email);
    const { id: userId } = getOnlyRow(
      await transaction
        .insert(users)
        .values({ authId: accountId, dealerId, displayName, role: 'coordinator' })
        .returning(),
    );

    return { dealerId, userId, accountId };
  });
}
