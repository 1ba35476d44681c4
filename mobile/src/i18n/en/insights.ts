export const insights = {
  title: 'Insights',
  share: 'Share as CSV',
  shareFailed: 'The file could not be shared. {{reason}}',
  period: '{{count}} days',
  leadTime: 'Median time from arrival to ready',
  noFigure: '–',
  unit: {
    minutes_one: 'minute',
    minutes_other: 'minutes',
    hours_one: 'hour',
    hours_other: 'hours',
    days_one: 'day',
    days_other: 'days',
  },
  shortUnit: { minutes: 'min', hours: 'h', days: 'd' },
  trend: {
    faster: '{{change}} faster',
    slower: '{{change}} slower',
    unchanged: 'No change',
    comparison: 'Compared with the {{count}} days before',
  },
  chart: {
    summary: 'Median time to ready by week. {{weeks}}',
    week: 'Week of {{date}}: {{value}}.',
    noVehicles: 'no cars finished',
    thisWeek: 'This week',
  },
  finished: 'Finished',
  onTime: 'On time',
  queueShare: 'Spent in queue',
  stations: {
    title: 'Where cars wait',
    caption: 'Average per work order',
    queue: 'In queue',
    work: 'Worked',
    times: '{{queue}} queue · {{work}} work',
  },
  definitions: {
    title: 'What the figures mean',
    leadTime:
      'Half of the finished cars took less than this, nights and weekends included. “Faster” and “slower” compare it with the {{periodDays}} days before.',
    finished: 'Cars whose last step was done in the past {{periodDays}} days.',
    onTime: 'Of the finished cars with a due date, those that were ready by then.',
    queueShare:
      'A work order is in queue from when it can be booked until it is started. This is that time as a share of queue and work together. Pauses count as neither.',
  },
  empty: {
    title: 'No cars finished in this period',
    message: 'Once a car’s last step is done, you see here how long it took and where it waited.',
    longerPeriod: 'Show {{count}} days',
  },
} as const;
