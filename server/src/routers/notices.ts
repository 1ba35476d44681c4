import type { Router } from '../core/router';

export const noticesRouter: Router = async () => {};
