import type { Insights } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { LIMITED_FONT_SCALE, Text } from '@/components/ui/Text';
import { convertLeadTime, describeTrend, getLeadTimeUnit } from '@/lib/leadTime';

import { TrendChart } from './TrendChart';

interface LeadTimeCardProps {
  hours: number;
  previousHours: number | null;
  periodDays: number;
  weeks: Insights['weeks'];
}

export function LeadTimeCard({
  hours,
  previousHours,
  periodDays,
  weeks,
}: LeadTimeCardProps): ReactNode {
  const { t } = useTranslation();
  const unit = getLeadTimeUnit(hours);
  const count = convertLeadTime(hours, unit);

  return (
    <Card>
      <Text role="heading" variant="label" color="textSecondary">
        {t('insights.leadTime')}
      </Text>
      <Row justify="space-between" wrap>
        <Text variant="display" color="link" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {count}{' '}
          <Text variant="section" color="link" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {t(`insights.unit.${unit}`, { count })}
          </Text>
        </Text>
        {previousHours !== null && (
          <Row accessible accessibilityHint={t('insights.trend.comparison', { count: periodDays })}>
            <Badge {...describeTrend(t, hours, previousHours)} />
          </Row>
        )}
      </Row>
      <TrendChart weeks={weeks} unit={unit} />
    </Card>
  );
}
