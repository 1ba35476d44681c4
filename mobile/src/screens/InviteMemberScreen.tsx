import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberFields } from '@/components/admin/MemberFields';
import { FormFooter } from '@/components/ui/FormFooter';
import { ScreenHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useMemberForm } from '@/hooks/useMemberForm';

export function InviteMemberScreen(): ReactNode {
  const { t } = useTranslation();
  const { form, ...submission } = useMemberForm();

  return (
    <Screen
      header={<ScreenHeader isForm title={t('admin.member.invite')} />}
      footer={<FormFooter label={t('admin.member.send')} submission={submission} />}
    >
      <MemberFields form={form} isEmailEditable />
    </Screen>
  );
}
