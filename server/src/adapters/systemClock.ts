import type { Clock } from './clock';

export const systemClock: Clock = { getTime: () => new Date() };
