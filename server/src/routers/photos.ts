import type { Router } from '../core/router';

export const photosRouter: Router = async () => {};
