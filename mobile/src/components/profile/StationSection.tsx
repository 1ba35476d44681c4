import type { User } from '@prepline/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { STATION_ICONS } from '@/constants/appearance';

export function StationSection({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();

  return (
    <ListSection title={t('profile.stations.title')}>
      {user.stations.map((station) => (
        <ListRow
          key={station.id}
          icon={STATION_ICONS[station.kind]}
          title={station.name}
          subtitle={station.facilityName}
        />
      ))}
      {user.stations.length === 0 && (
        <ListRow
          icon="station"
          title={t('profile.stations.none')}
          subtitle={t(`profile.stations.${user.role}Hint`)}
        />
      )}
      {user.role === 'coordinator' && (
        <ListRow
          kind="link"
          icon="edit"
          title={t('profile.stations.change')}
          onPress={() => router.navigate(`/members/${user.id}`)}
        />
      )}
    </ListSection>
  );
}
