import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAdminRefetch } from '@/hooks/useAdminRefetch';
import { useFeedback } from '@/hooks/useFeedback';
import { getRefusalMessage } from '@/lib/refusals';

interface DeleteButtonProps {
  label: string;
  /** The name of the record, for the question and the toast. */
  name: string;
  /** Says what deleting the record does. */
  message: string;
  /** A person is removed, not deleted. */
  isPerson?: boolean;
  onDelete: () => Promise<void>;
  onDeleted: () => void;
}

/** Asks first, and shows what blocks the deletion when the server refuses it. */
export function DeleteButton({
  label,
  name,
  message,
  isPerson,
  onDelete,
  onDeleted,
}: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const { requestConfirmation, showSuccess } = useFeedback();
  const refetchAdminData = useAdminRefetch();

  const deletion = useMutation({
    mutationFn: onDelete,
    onSuccess: () => void refetchAdminData(),
  });

  function handleSuccess(): void {
    showSuccess(t(isPerson ? 'admin.member.removed' : 'admin.deleted', { name }));
    onDeleted();
  }

  async function confirmDeletion(): Promise<void> {
    const title = t(isPerson ? 'admin.member.removeTitle' : 'admin.deleteTitle', { name });
    const confirmLabel = t(isPerson ? 'common.remove' : 'common.delete');
    const isConfirmed = await requestConfirmation({
      title,
      message,
      confirmLabel,
      isDestructive: true,
    });

    // A callback given to `mutate` is skipped if the user has left by then.
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: handleSuccess });
  }

  return (
    <>
      {deletion.error && <Banner message={getRefusalMessage(t, deletion.error)} />}
      <Button
        variant="dangerSecondary"
        isCompact
        icon="delete"
        label={label}
        isBusy={deletion.isPending}
        onPress={() => void confirmDeletion()}
      />
    </>
  );
}
