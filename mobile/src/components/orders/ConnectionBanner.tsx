import { isSameDay } from 'date-fns';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Says that the screen shows saved data, or that a change was not sent. Renders nothing otherwise. */
export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatDayTime } = useFormatters();
  const now = useNow();
  const { isOffline, savedAt, unsentCount, failedCount } = useSyncStatus();

  const action =
    unsentCount > 0
      ? {
          label: t('common.connection.unsentCount', { count: unsentCount }),
          onPress: () => router.navigate('/unsent'),
        }
      : undefined;

  if (!isOffline)
    return failedCount > 0 && <Banner message={t('common.connection.failed')} action={action} />;

  const time = savedAt && (isSameDay(savedAt, now) ? formatTime(savedAt) : formatDayTime(savedAt));
  const message = time
    ? t('common.connection.savedList', { time })
    : t('common.connection.offline');
  return <Banner tone="warning" icon="offline" message={message} action={action} />;
}
