import type { TFunction } from 'i18next';

import type { Appearance } from '@/constants/appearance';

export type LeadTimeUnit = 'minutes' | 'hours' | 'days';

const HOURS_PER_UNIT: Record<LeadTimeUnit, number> = { minutes: 1 / 60, hours: 1, days: 24 };
/** A change below this share of the earlier period's figure is noise. */
const MIN_TREND_SHARE = 0.02;

export function getLeadTimeUnit(hours: number): LeadTimeUnit {
  if (hours >= HOURS_PER_UNIT.days) return 'days';
  return hours >= HOURS_PER_UNIT.hours ? 'hours' : 'minutes';
}

/** Rounds minutes to a whole number, and hours and days to one decimal. */
export function convertLeadTime(hours: number, unit: LeadTimeUnit): number {
  return Number((hours / HOURS_PER_UNIT[unit]).toFixed(unit === 'minutes' ? 0 : 1));
}

/** "4.2 days", or "4.2 d" in the short style. */
export function formatLeadTime(
  t: TFunction,
  hours: number,
  style: 'long' | 'short' = 'long',
): string {
  const unit = getLeadTimeUnit(hours);
  const count = convertLeadTime(hours, unit);

  return `${count} ${style === 'long' ? t(`insights.unit.${unit}`, { count }) : t(`insights.shortUnit.${unit}`)}`;
}

/** Never in days, so that the stations' times compare at a glance. */
export function formatStationTime(t: TFunction, minutes: number): string {
  const unit = minutes < 60 ? 'minutes' : 'hours';
  return `${convertLeadTime(minutes / 60, unit)} ${t(`insights.shortUnit.${unit}`)}`;
}

export function describeTrend(
  t: TFunction,
  hours: number,
  previousHours: number,
): Appearance & { label: string } {
  const changeHours = Math.abs(hours - previousHours);
  const change = formatLeadTime(t, changeHours);

  if (changeHours <= previousHours * MIN_TREND_SHARE) {
    return { label: t('insights.trend.unchanged'), icon: 'swap', tone: 'neutral' };
  }
  if (hours < previousHours) {
    return { label: t('insights.trend.faster', { change }), icon: 'trendDown', tone: 'success' };
  }
  return { label: t('insights.trend.slower', { change }), icon: 'trendUp', tone: 'warning' };
}
