import { createNoteSchema, hasNoteContent } from '@prepline/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DisplayedOrder } from '@/lib/displayedTypes';
import { ignoreError } from '@/lib/taskQueues';
import type { NoteDraft } from '@/services/noteDrafts';

import { useAppForm } from './useAppForm';
import { useAppServices } from './useAppServices';
import { useDiscardGuard } from './useDiscardGuard';
import { useFeedback } from './useFeedback';
import { type FormSubmission, useFormSubmission } from './useFormSubmission';
import { useNoteDrafts } from './useNoteDrafts';
import { useIsOffline } from './useSyncStatus';

export interface NoteForm extends FormSubmission {
  text: string;
  photoIds: string[];
  textError: string | undefined;
  hasContent: boolean;
  /** False after a write of the draft has failed. */
  isDraftStored: boolean;
  changeText(text: string): Promise<void>;
  addPhoto(photoId: string): Promise<void>;
  removePhoto(photoId: string): Promise<void>;
  discardDraft(): Promise<void>;
}

/** The composer's form. Every change is also written to the order's draft. */
export function useNoteForm(order: DisplayedOrder, initialDraft: NoteDraft): NoteForm {
  const { t } = useTranslation();
  const { orderCommands, adapters } = useAppServices();
  const { showSuccess, requestConfirmation } = useFeedback();
  const drafts = useNoteDrafts();
  const isOffline = useIsOffline();
  const [isDraftStored, setIsDraftStored] = useState(true);

  const form = useAppForm(createNoteSchema, initialDraft);
  const { errors, isSubmitted } = form.formState;
  const [text, photoIds] = useWatch({ control: form.control, name: ['text', 'photoIds'] });
  const { closeScreen } = useDiscardGuard(!isDraftStored);

  async function updateDraft(changes: Partial<NoteDraft>): Promise<void> {
    const draft = { ...form.getValues(), ...changes };

    form.setValue('photoIds', draft.photoIds);
    form.setValue('text', draft.text);
    if (isSubmitted) void form.trigger();

    await drafts.writeDraft(order.id, draft).then(
      () => setIsDraftStored(true),
      () => setIsDraftStored(false),
    );
  }

  async function removeDraftAndLeave(): Promise<void> {
    await drafts.removeDraft(order.id).catch(ignoreError);
    closeScreen();
  }

  const submission = useFormSubmission(form, async (note) => {
    await orderCommands.addNote(order, note);
    await removeDraftAndLeave();
    showSuccess(t(isOffline ? 'notes.composer.queued' : 'notes.composer.posted'));
  });

  async function discardDraft(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('notes.composer.discardTitle', { regNo: order.vehicle.regNo }),
      message: t('notes.composer.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await Promise.all(form.getValues('photoIds').map((id) => adapters.photoFiles.deletePhoto(id)));
    await removeDraftAndLeave();
  }

  return {
    ...submission,
    text,
    photoIds,
    textError: errors.text?.message,
    hasContent: hasNoteContent(text, photoIds.length),
    isDraftStored,
    discardDraft,
    changeText: (changedText) => updateDraft({ text: changedText }),
    addPhoto: (photoId) => updateDraft({ photoIds: [...form.getValues('photoIds'), photoId] }),

    async removePhoto(photoId) {
      await updateDraft({ photoIds: form.getValues('photoIds').filter((id) => id !== photoId) });
      await adapters.photoFiles.deletePhoto(photoId);
    },
  };
}
