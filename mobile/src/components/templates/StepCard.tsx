import { DEFAULT_BOOKING_MINUTES } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { MetaItem, MetaRow } from '@/components/ui/MetaItem';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFacilities } from '@/hooks/useFacilities';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/hooks/useTheme';
import { getStationNames } from '@/lib/members';
import type { StepFormValues } from '@/lib/stepForm';

const MARKER_SIZE = 32;

interface StepCardProps {
  step: StepFormValues;
  stepNumber: number;
  isLast: boolean;
  onEdit: () => void;
  onMove: (offset: -1 | 1) => void;
}

export function StepCard({
  step,
  stepNumber: number,
  isLast,
  onEdit,
  onMove,
}: StepCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration } = useFormatters();
  const { data: facilities = [] } = useFacilities();
  const [station = t('templates.deletedStation')] = getStationNames(facilities, [step.stationId]);
  const { description, expectedMinutes, checklist } = step;

  return (
    <Row align="stretch" gap="md">
      <Column align="center" aria-hidden>
        <View style={styles.marker}>
          <Text variant="labelStrong" color="link" allowFontScaling={false}>
            {number}
          </Text>
        </View>
        {!isLast && <View style={styles.connector} />}
      </Column>

      <Card style={[styles.card, !isLast && styles.spaced]}>
        <Touchable
          aria-label={t('templates.editStep', { number, station, description })}
          onPress={onEdit}
          style={styles.content}
        >
          <Text variant="bodyStrong" numberOfLines={2}>
            {station}
          </Text>
          <Text numberOfLines={2}>{description}</Text>
          <MetaRow>
            <MetaItem
              icon="timeOutline"
              text={formatDuration(expectedMinutes ?? DEFAULT_BOOKING_MINUTES)}
            />
            {checklist.length > 0 && (
              <MetaItem
                icon="checklist"
                text={t('templates.checklistCount', { count: checklist.length })}
              />
            )}
          </MetaRow>
        </Touchable>
        <Column justify="center" style={styles.moveButtons}>
          <IconButton
            variant="plain"
            icon="moveUp"
            label={t('templates.moveUp', { number })}
            isDisabled={number === 1}
            onPress={() => onMove(-1)}
          />
          <IconButton
            variant="plain"
            icon="moveDown"
            label={t('templates.moveDown', { number })}
            isDisabled={isLast}
            onPress={() => onMove(1)}
          />
        </Column>
      </Card>
    </Row>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: tones.primary.fill,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.primaryMuted },
  card: { flex: 1, flexDirection: 'row', padding: 0, gap: 0 },
  spaced: { marginBottom: SPACING.md },
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.md,
    paddingHorizontal: 14,
  },
  moveButtons: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
