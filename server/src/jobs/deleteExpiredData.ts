import type { ServerContext } from '../core/context';
import { deleteExpiredRows } from '../services/cleanup/expiredRows';
import { deleteUnreferencedFiles } from '../services/cleanup/unreferencedFiles';

export async function deleteExpiredData(context: ServerContext): Promise<void> {
  await deleteExpiredRows(context);
  await deleteUnreferencedFiles(context);
}
