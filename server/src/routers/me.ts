import type { Router } from '../core/router';

export const meRouter: Router = async () => {};
