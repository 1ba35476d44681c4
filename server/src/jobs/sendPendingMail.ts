import type { ServerContext } from '../core/context';

export async function sendPendingMail(_context: ServerContext): Promise<void> {}
