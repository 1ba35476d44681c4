import type { Insights } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TYPOGRAPHY } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { convertLeadTime, formatLeadTime, type LeadTimeUnit } from '@/lib/leadTime';

const CHART_HEIGHT = 116;
const LABEL_HEIGHT = 20;
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 5;
const BAR_SHARE_OF_SLOT = 0.76;
const MAX_BAR_PERCENT = 22;
/** With more weeks than this, only the highest bar has room for its value. */
const MAX_LABELLED_WEEK_COUNT = 6;

interface TrendChartProps {
  weeks: Insights['weeks'];
  unit: LeadTimeUnit;
}

export function TrendChart({ weeks, unit }: TrendChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { colors } = useTheme();

  const weekHours = weeks.map((week) => week.leadTimeHours ?? 0);
  const maxHours = Math.max(...weekHours);
  const slotPercent = 100 / weeks.length;
  const barPercent = Math.min(MAX_BAR_PERCENT, slotPercent * BAR_SHARE_OF_SLOT);
  const [firstWeek] = weeks.slice(0, -1);
  const axisLabels = [
    firstWeek && formatDate(firstWeek.startsAt),
    t('insights.chart.thisWeek'),
  ].filter(Boolean);
  const weekSummaries = weeks.map(({ startsAt, leadTimeHours }) =>
    t('insights.chart.week', {
      date: formatDate(startsAt),
      value:
        leadTimeHours === null ? t('insights.chart.noVehicles') : formatLeadTime(t, leadTimeHours),
    }),
  );

  function renderBar(
    { startsAt, leadTimeHours: hours }: Insights['weeks'][number],
    index: number,
  ): ReactNode {
    const height = Math.max(
      MIN_BAR_HEIGHT,
      hours ? (hours / maxHours) * (CHART_HEIGHT - LABEL_HEIGHT) : 0,
    );
    const centerPercent = (index + 0.5) * slotPercent;
    const fill = index === weeks.length - 1 ? colors.primary : colors.primaryMuted;
    const isLabelled =
      weeks.length <= MAX_LABELLED_WEEK_COUNT || index === weekHours.indexOf(maxHours);

    return (
      <G key={startsAt}>
        <Rect
          x={`${centerPercent - barPercent / 2}%`}
          y={CHART_HEIGHT - height}
          width={`${barPercent}%`}
          height={height}
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={hours === null ? colors.outline : fill}
        />
        {isLabelled && hours !== null && (
          <SvgText
            x={`${centerPercent}%`}
            y={CHART_HEIGHT - height - BAR_RADIUS}
            textAnchor="middle"
            fontFamily={TYPOGRAPHY.badge.fontFamily}
            fontSize={TYPOGRAPHY.badge.fontSize}
            fill={colors.textSecondary}
          >
            {String(convertLeadTime(hours, unit))}
          </SvgText>
        )}
      </G>
    );
  }

  return (
    <Column
      accessible
      role="img"
      aria-label={t('insights.chart.summary', { weeks: weekSummaries.join(' ') })}
      gap="sm"
    >
      <Svg width="100%" height={CHART_HEIGHT}>
        {weeks.map(renderBar)}
      </Svg>
      <Row justify="space-between" gap="none">
        {axisLabels.map((label) => (
          <Text
            key={label}
            variant="caption"
            color="textSecondary"
            align="center"
            style={{ minWidth: `${slotPercent}%` }}
          >
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
