import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DisplayedDetail } from '@/lib/displayedTypes';
import { ignoreError } from '@/lib/taskQueues';
import { openOrder } from '@/services/navigation';
import { createNoteDrafts, type NoteDraft, type NoteDrafts } from '@/services/noteDrafts';
import { deleteOrphanedPhotos } from '@/services/orphanedPhotos';

import { useAppServices } from './useAppServices';
import { useFeedback } from './useFeedback';
import { useUser } from './useSession';

export function useNoteDrafts(): NoteDrafts {
  const { adapters } = useAppServices();
  const userId = useUser().id;

  return useMemo(() => createNoteDrafts(adapters, userId), [adapters, userId]);
}

/** Returns the order's stored draft or a new one, and null while it is being read. */
export function useInitialDraft(detail: DisplayedDetail): NoteDraft | null {
  const drafts = useNoteDrafts();
  const navigation = useNavigation();
  const [draft, setDraft] = useState<NoteDraft | null>(null);

  function isPosted({ id }: NoteDraft): boolean {
    return detail.notes.some((note) => note.id === id);
  }

  const handleRead = useEffectEvent((storedDraft: NoteDraft | null) => {
    // The removal of a posted draft can fail, and a late keystroke can write it again.
    setDraft(storedDraft && !isPosted(storedDraft) ? storedDraft : drafts.createDraft());
  });

  // A push can cover this composer, and a second composer of the order can then post its draft.
  const handleFocus = useEffectEvent(() => {
    if (draft && isPosted(draft)) setDraft(drafts.createDraft());
  });

  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);

  useEffect(() => {
    drafts.readDraft(detail.order.id).then(
      (storedDraft) => handleRead(storedDraft),
      () => handleRead(null),
    );
  }, [drafts, detail.order.id]);

  return draft;
}

/** At launch, reopens the composer with the photos of a pick that Android interrupted. */
export function useDraftRecovery(): void {
  const { t } = useTranslation();
  const { adapters } = useAppServices();
  const { showError } = useFeedback();
  const drafts = useNoteDrafts();

  const recoverDraft = useEffectEvent(async () => {
    await deleteOrphanedPhotos(adapters).catch(ignoreError);

    const orderId = await drafts
      .recoverInterruptedPick()
      .catch(() => showError(t('notes.composer.photoFailed')));
    if (!orderId) return;

    openOrder(orderId);
    router.navigate(`/orders/${orderId}/note`);
  });

  useEffect(() => void recoverDraft(), [drafts]);
}
