import type { ServerContext } from '../core/context';

export async function promoteDueOrders(_context: ServerContext): Promise<void> {}
