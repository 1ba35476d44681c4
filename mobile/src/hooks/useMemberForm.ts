import { inviteMemberSchema, type InviteMemberInput, type Member } from '@prepline/contract';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getMemberChanges } from '@/lib/members';
import { getRefusalMessage } from '@/lib/refusals';
import { hasErrorCode } from '@/lib/requestError';
import { ignoreError } from '@/lib/taskQueues';

import { useAdminRefetch } from './useAdminRefetch';
import { useAppForm } from './useAppForm';
import { useAppServices } from './useAppServices';
import { useDiscardGuard } from './useDiscardGuard';
import { useFeedback } from './useFeedback';
import { useFormSubmission, type FieldFailure, type FormSubmission } from './useFormSubmission';
import { useUser } from './useSession';

const EMPTY_MEMBER: InviteMemberInput = {
  displayName: '',
  email: '',
  role: 'worker',
  stationIds: [],
};

export interface MemberForm extends FormSubmission {
  form: UseFormReturn<InviteMemberInput, unknown, InviteMemberInput>;
  /** Goes back without asking about unsaved input. */
  closeScreen(): void;
}

/** Edits `member`, or invites a new one without it. */
export function useMemberForm(member?: Member): MemberForm {
  const { t } = useTranslation();
  const { api, session } = useAppServices();
  const { showSuccess, requestConfirmation } = useFeedback();
  const refetchAdminData = useAdminRefetch();
  const user = useUser();
  const [initialValues] = useState<InviteMemberInput>(member ?? EMPTY_MEMBER);
  const form = useAppForm(inviteMemberSchema, initialValues);
  const { closeScreen } = useDiscardGuard(form.formState.isDirty);
  const isSelf = member?.id === user.id;

  function confirmOwnDemotion(): Promise<boolean> {
    return requestConfirmation({
      title: t('admin.member.demoteSelfTitle'),
      message: t('admin.member.demoteSelfMessage'),
      confirmLabel: t('admin.member.demoteSelf'),
      isDestructive: true,
    });
  }

  async function saveMember(values: InviteMemberInput): Promise<void> {
    if (isSelf && values.role === 'worker' && !(await confirmOwnDemotion())) return;

    if (member) await api.members.updateMember(member.id, getMemberChanges(initialValues, values));
    else await api.members.inviteMember(values);

    const isInvitationSent = values.email !== initialValues.email;
    showSuccess(
      isInvitationSent ? t('admin.member.sent', { email: values.email }) : t('admin.saved'),
    );
    closeScreen();

    void refetchAdminData();
    if (isSelf) session.refreshUser().catch(ignoreError);
  }

  function getFieldFailure(error: unknown): FieldFailure<InviteMemberInput> | null {
    if (!hasErrorCode(error, 'duplicate')) return null;

    const takenMessage = t(member ? 'admin.member.emailTakenOrRemoved' : 'admin.member.emailTaken');
    return {
      name: 'email',
      message: error.details.reason ? getRefusalMessage(t, error) : takenMessage,
    };
  }

  return { form, closeScreen, ...useFormSubmission(form, saveMember, getFieldFailure) };
}
