import * as z from 'zod';

import { identifyRule, idSchema, timestampSchema } from './fields';

export const INSIGHT_PERIOD_DAYS = [7, 30, 90] as const;
export type InsightPeriodDays = (typeof INSIGHT_PERIOD_DAYS)[number];

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return /^[A-Za-z]/.test(timeZone);
  } catch {
    return false;
  }
}

/** Query of `GET /insights` and `GET /insights/export`. Weeks and CSV times use `timeZone`. */
export const insightsQuerySchema = z.object({
  days: z.coerce.number().pipe(z.literal(INSIGHT_PERIOD_DAYS)),
  facilityId: idSchema.optional(),
  timeZone: z.string().max(64).refine(isTimeZone, identifyRule('timeZone')).default('UTC'),
});
export type InsightsQuery = z.infer<typeof insightsQuerySchema>;

/** Times are means per order that the station finished in the period. */
export const stationInsightSchema = z.object({
  stationId: idSchema,
  stationName: z.string(),
  facilityName: z.string(),
  orderCount: z.int(),
  queueMinutes: z.number(),
  workedMinutes: z.number(),
});
export type StationInsight = z.infer<typeof stationInsightSchema>;

/** Response of `GET /insights`. A figure is null when the period has no data for it. */
export const insightsSchema = z.object({
  finishedCount: z.int(),
  /** Median time from arrival to ready for sale. */
  leadTimeHours: z.number().nullable(),
  /** The same median for the period of equal length before this one. */
  previousLeadTimeHours: z.number().nullable(),
  /** From 0 to 1, among the finished vehicles that had a due date. */
  onTimeShare: z.number().nullable(),
  /** From 0 to 1: time in queue divided by time in queue plus time worked. */
  queueShare: z.number().nullable(),
  /** Every week that intersects the period, oldest first. Weeks start on Monday. */
  weeks: z.array(
    z.object({
      startsAt: timestampSchema,
      finishedCount: z.int(),
      leadTimeHours: z.number().nullable(),
    }),
  ),
  /** Longest queue first. */
  stations: z.array(stationInsightSchema),
});
export type Insights = z.infer<typeof insightsSchema>;
