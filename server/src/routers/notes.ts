import type { Router } from '../core/router';

export const notesRouter: Router = async () => {};
