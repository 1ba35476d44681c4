import type { RequestContext } from '../../core/context';
import { publishAccessChange } from '../../core/liveChannel';
import { runUserWrite, type DealerWrite } from '../dealerWrite';
import { markVisibilityChanged } from '../revisions';

/** Runs a change to the dealer's set-up, of which every phone keeps a copy. */
export function runAdminWrite<Result>(
  context: RequestContext,
  handleWrite: (write: DealerWrite) => Promise<Result>,
): Promise<Result> {
  return runUserWrite(context, (write) => {
    write.audience.isWholeDealer = true;
    return handleWrite(write);
  });
}

/** Applies a change of role or memberships to the users' next sync and to their open sockets. */
export async function markAccessChanged(write: DealerWrite, userIds: string[]): Promise<void> {
  await markVisibilityChanged(write, userIds);
  for (const userId of userIds) await publishAccessChange(write.database, userId);
}
