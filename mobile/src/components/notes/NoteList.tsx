import { canDeleteNote } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Stack';
import { useAppServices } from '@/hooks/useAppServices';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useSession';
import type { DisplayedDetail, DisplayedNote } from '@/lib/displayedTypes';

import { NoteCard } from './NoteCard';

export function NoteList({ detail }: { detail: DisplayedDetail }): ReactNode {
  const { t } = useTranslation();
  const { orderCommands } = useAppServices();
  const { showSuccess, showError, requestConfirmation } = useFeedback();
  const { formatDayTime } = useFormatters();
  const user = useUser();
  const now = useNow();

  function isDeletable(note: DisplayedNote): boolean {
    return !detail.isReadOnly && note.delivery === 'sent' && canDeleteNote(user.id, note, now);
  }

  async function deleteNote(note: DisplayedNote): Promise<void> {
    const count = note.photoIds.length;
    const isConfirmed = await requestConfirmation({
      title: t('notes.delete.title', { time: formatDayTime(note.createdAt) }),
      message:
        count > 0 ? t('notes.delete.messageWithPhotos', { count }) : t('notes.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    try {
      await orderCommands.deleteNote(detail.order, note.id);
      showSuccess(t('notes.delete.done'));
    } catch (error) {
      showError(error);
    }
  }

  if (detail.notes.length === 0) {
    const message = t(detail.isReadOnly ? 'notes.emptyReadOnlyMessage' : 'notes.emptyMessage');
    return <EmptyState isCompact icon="note" title={t('notes.emptyTitle')} message={message} />;
  }

  return (
    <Column gap="md">
      {detail.notes.map((note) => (
        <NoteCard
          key={note.id}
          note={note}
          photos={detail.photos}
          onDelete={isDeletable(note) ? () => deleteNote(note) : undefined}
        />
      ))}
    </Column>
  );
}
