import type { Router } from '../core/router';

export const stationsRouter: Router = async () => {};
