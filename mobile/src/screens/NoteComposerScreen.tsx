import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteComposer } from '@/components/notes/NoteComposer';
import { OrderUnavailable } from '@/components/notes/OrderUnavailable';
import { useInitialDraft } from '@/hooks/useNoteDrafts';
import { useOrderDetail } from '@/hooks/useOrderDetail';
import type { DisplayedDetail } from '@/lib/displayedTypes';

export function NoteComposerScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const detailState = useOrderDetail(id);
  const { detail } = detailState;

  if (!detail || detail.isReadOnly)
    return <OrderUnavailable title={t('notes.composer.title')} {...detailState} />;
  return <DraftLoader key={id} detail={detail} />;
}

function DraftLoader({ detail }: { detail: DisplayedDetail }): ReactNode {
  const initialDraft = useInitialDraft(detail);

  if (!initialDraft) return null;
  return <NoteComposer key={initialDraft.id} order={detail.order} initialDraft={initialDraft} />;
}
