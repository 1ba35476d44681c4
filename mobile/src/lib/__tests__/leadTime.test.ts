import { createTranslator } from '@/i18n/createTranslator';

import { describeTrend, formatLeadTime } from '../leadTime';

const { t } = createTranslator();

test.each([
  [0.5, '30 minutes'],
  [1, '1 hour'],
  [7.26, '7.3 hours'],
  [24, '1 day'],
  [100.8, '4.2 days'],
])('%d hours read as "%s"', (hours, expectedText) => {
  expect(formatLeadTime(t, hours)).toBe(expectedText);
});

test.each([
  [96, 120, '1 day faster'],
  [126, 120, '6 hours slower'],
  [121, 120, 'No change'],
])('%d hours after %d hours is "%s"', (hours, previousHours, expectedLabel) => {
  expect(describeTrend(t, hours, previousHours).label).toBe(expectedLabel);
});
