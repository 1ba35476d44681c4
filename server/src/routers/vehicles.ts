import type { Router } from '../core/router';

export const vehiclesRouter: Router = async () => {};
