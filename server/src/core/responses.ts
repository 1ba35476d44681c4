import * as z from 'zod';

/** The `response` schema of a route that answers 204. */
export const NO_CONTENT = { 204: z.void() };
