import type { ServerContext } from '../core/context';

export async function deleteExpiredData(_context: ServerContext): Promise<void> {}
