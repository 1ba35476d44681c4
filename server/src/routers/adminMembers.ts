import type { Router } from '../core/router';

export const adminMembersRouter: Router = async () => {};
