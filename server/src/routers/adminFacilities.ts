import type { Router } from '../core/router';

export const adminFacilitiesRouter: Router = async () => {};
