import type { Member } from '@prepline/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/admin/DeleteButton';
import { MemberCard } from '@/components/admin/MemberCard';
import { MemberFields } from '@/components/admin/MemberFields';
import { RecordPlaceholder } from '@/components/admin/RecordPlaceholder';
import { FormFooter } from '@/components/ui/FormFooter';
import { ScreenHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAppServices } from '@/hooks/useAppServices';
import { useMemberForm } from '@/hooks/useMemberForm';
import { useMembers } from '@/hooks/useMembers';
import { useUser } from '@/hooks/useSession';
import { getRefusalMessage } from '@/lib/refusals';
import { hasErrorCode } from '@/lib/requestError';

export function MemberScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMembers();
  const member = query.data?.find((candidate) => candidate.id === id);

  if (!member) return <RecordPlaceholder title={t('admin.member.title')} query={query} />;
  return <MemberPage key={member.id} member={member} />;
}

function MemberPage({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { api } = useAppServices();
  const { form, closeScreen, ...submission } = useMemberForm(member);
  const isSelf = useUser().id === member.id;
  const refusal = hasErrorCode(submission.error, 'in_use')
    ? getRefusalMessage(t, submission.error)
    : undefined;

  return (
    <Screen
      header={<ScreenHeader isForm title={t('admin.member.title')} />}
      footer={<FormFooter label={t('common.save')} submission={submission} refusal={refusal} />}
    >
      <MemberCard member={member} />
      <MemberFields form={form} isEmailEditable={!member.hasSignedIn} />
      <DeleteButton
        isPerson
        label={t('admin.member.remove')}
        name={member.displayName}
        message={t(isSelf ? 'admin.member.removeSelfMessage' : 'admin.member.removeMessage')}
        onDelete={() => api.members.removeMember(member.id)}
        onDeleted={closeScreen}
      />
    </Screen>
  );
}
