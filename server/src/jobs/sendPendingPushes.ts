import type { ServerContext } from '../core/context';

export async function sendPendingPushes(_context: ServerContext): Promise<void> {}
