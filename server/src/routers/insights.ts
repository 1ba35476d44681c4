import type { Router } from '../core/router';

export const insightsRouter: Router = async () => {};
