import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection } from '@/components/profile/AccountSection';
import { NotificationSection } from '@/components/profile/NotificationSection';
import { PersonCard } from '@/components/profile/PersonCard';
import { PhoneSection } from '@/components/profile/PhoneSection';
import { StationSection } from '@/components/profile/StationSection';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/Header';
import { MetaItem } from '@/components/ui/MetaItem';
import { Screen } from '@/components/ui/Screen';
import { useAppServices } from '@/hooks/useAppServices';
import { useFeedback } from '@/hooks/useFeedback';
import { useUser } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { showError } = useFeedback();
  const signOut = useSignOut();
  const user = useUser();

  return (
    <Screen
      header={<TabHeader title={t('profile.title')} />}
      onRefresh={() => session.refreshUser().catch(showError)}
    >
      <PersonCard person={user}>
        <MetaItem icon="facilityOutline" text={user.dealer.name} />
        <Badge tone="primary" label={t(`common.role.${user.role}`)} />
      </PersonCard>
      <StationSection user={user} />
      <NotificationSection />
      <AccountSection user={user} />
      <PhoneSection />
      <Button
        variant="dangerSecondary"
        icon="signOut"
        label={t('profile.signOut.action')}
        onPress={() => void signOut()}
      />
    </Screen>
  );
}
