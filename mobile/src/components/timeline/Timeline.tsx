import type { FlowStep, Note, TimelineEvent } from '@prepline/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/hooks/useTheme';
import { describeEvent, selectShownEvents } from '@/lib/eventText';
import { joinParts } from '@/lib/formatters';

const PAGE_SIZE = 30;

interface TimelineProps {
  /** Newest first. */
  events: readonly TimelineEvent[];
  /** Names the station of each event, for a timeline that spans several orders. */
  flow?: readonly FlowStep[];
  /** Adds each note's text to its event. */
  notes?: readonly Note[];
}

export function Timeline({ events, flow, notes }: TimelineProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);

  const allEvents = selectShownEvents(events);
  if (allEvents.length === 0)
    return <EmptyState isCompact icon="timeOutline" tone="neutral" title={t('timeline.empty')} />;

  return (
    <View style={styles.timeline}>
      {allEvents.slice(0, shownCount).map((event, index) => {
        const noteText = notes?.find((note) => note.id === event.toValue)?.text;
        const { title, detail = noteText, icon, tone } = describeEvent(t, formatters, event);
        const stationName = flow?.find((step) => step.id === event.workOrderId)?.station.name;

        return (
          <Row key={event.id} accessible gap="md" align="stretch">
            <Column align="center">
              <IconCircle icon={icon} tone={tone} size={32} />
              {index < allEvents.length - 1 && <View style={styles.line} />}
            </Column>
            <Column grow style={styles.text}>
              <Text variant="bodyMedium">{title}</Text>
              {!!detail && (
                <Text variant="small" numberOfLines={4}>
                  {detail}
                </Text>
              )}
              <Text variant="caption" color="textSecondary">
                {joinParts(
                  stationName,
                  event.authorName ?? t('common.appName'),
                  formatters.formatDayTime(event.at),
                )}
              </Text>
            </Column>
          </Row>
        );
      })}

      {allEvents.length > shownCount && (
        <Button
          variant="secondary"
          isCompact
          label={t('timeline.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  timeline: { paddingTop: SPACING.xs },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  text: { paddingBottom: SPACING.lg },
}));
