import type { Notice } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, TouchableCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Skeleton, SkeletonLine } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { STATUS_APPEARANCE } from '@/constants/appearance';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/hooks/useTheme';

const ICON_SIZE = 44;

export function NoticeCard({
  notice,
  onPress,
}: {
  notice: Notice;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = useFormatters().formatTime(notice.at);
  const label = [!notice.read && t('notices.unread'), notice.title, notice.body, time]
    .filter(Boolean)
    .join(', ');

  return (
    <TouchableCard
      aria-label={label}
      onPress={onPress}
      style={[styles.card, notice.read && styles.read]}
    >
      <IconCircle {...STATUS_APPEARANCE[notice.kind]} size={ICON_SIZE} />
      <Column grow>
        <Row justify="space-between" align="baseline">
          <Text variant={notice.read ? 'bodyMedium' : 'bodyStrong'}>{notice.title}</Text>
          <Text variant="caption" color="textSecondary" style={styles.time}>
            {time}
          </Text>
        </Row>
        <Row justify="space-between">
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {notice.body}
          </Text>
          {!notice.read && <View style={styles.unreadDot} />}
        </Row>
      </Column>
    </TouchableCard>
  );
}

export function NoticeSkeleton({ cardCount }: { cardCount: number }): ReactNode {
  const styles = useStyles();

  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.iconPlaceholder} />
          <Column grow gap="sm">
            <SkeletonLine width="75%" height={16} />
            <SkeletonLine width="55%" height={12} />
          </Column>
        </Card>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  read: { backgroundColor: colors.background },
  time: { flexShrink: 0 },
  unreadDot: { width: 9, height: 9, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  iconPlaceholder: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
}));
