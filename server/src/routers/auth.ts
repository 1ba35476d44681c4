import type { Router } from '../core/router';

export const authRouter: Router = async () => {};
