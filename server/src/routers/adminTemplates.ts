import type { Router } from '../core/router';

export const adminTemplatesRouter: Router = async () => {};
