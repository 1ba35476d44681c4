import type { Router } from '../core/router';

export const facilitiesRouter: Router = async () => {};
