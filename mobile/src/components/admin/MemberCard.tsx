import type { Member } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PersonCard } from '@/components/profile/PersonCard';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { useAppServices } from '@/hooks/useAppServices';
import { useFeedback } from '@/hooks/useFeedback';

export function MemberCard({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { api } = useAppServices();
  const { showSuccess, showError } = useFeedback();

  function resendInvitation(): Promise<void> {
    return api.members
      .resendInvitation(member.id)
      .then(() => showSuccess(t('admin.member.sent', { email: member.email })), showError);
  }

  return (
    <PersonCard person={member}>
      {!member.hasSignedIn && (
        <>
          <Badge tone="warning" icon="time" label={t('admin.member.pending')} />
          <Button
            variant="link"
            label={t('admin.member.resend')}
            onPress={resendInvitation}
            style={styles.resend}
          />
        </>
      )}
    </PersonCard>
  );
}

// The touch target is taller than the row and overlaps the card's padding.
const styles = StyleSheet.create({ resend: { marginVertical: -SPACING.md } });
