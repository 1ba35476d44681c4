import type { Router } from '../core/router';

export const ordersRouter: Router = async () => {};
