import type { Router } from '../core/router';

export const liveRouter: Router = async () => {};
