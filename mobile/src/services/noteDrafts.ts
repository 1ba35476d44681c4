import { hasNoteContent, MAX_NOTE_PHOTO_COUNT } from '@prepline/contract';

import type { DeviceAdapters } from '@/device/adapters';
import type { KeyValueStorage } from '@/device/storage';
import type { OutboxItem } from '@/lib/outboxItems';
import { ignoreError } from '@/lib/taskQueues';

import { getUserStorageKey } from './storageKeys';
import { decodeStoredValue, encodeStoredValue } from './storedValues';

/** A new version needs a migration in `readStoredDraft`: drafts exist only on this phone. */
const DRAFT_FORMAT_VERSION = 1;

export interface NoteDraft {
  /** Becomes the note's ID, so a draft that outlives its posting cannot be posted twice. */
  id: string;
  text: string;
  photoIds: string[];
}

/** One user's drafts, one per order. A draft owns its photo files until the note is posted. */
export interface NoteDrafts {
  createDraft(): NoteDraft;
  readDraft(orderId: string): Promise<NoteDraft | null>;
  /** Rejects when the storage is full. */
  writeDraft(orderId: string, draft: NoteDraft): Promise<void>;
  /** Keeps the photo files. */
  removeDraft(orderId: string): Promise<void>;
  /** Resolves to the ID of a new photo file. */
  importPhoto(sourceUri: string): Promise<string>;
  /** Runs `pick`, during which Android may destroy the app, so that its result can be recovered. */
  runPicker(orderId: string, pick: () => Promise<string[]>): Promise<string[]>;
  /** Adds the result of an interrupted pick to its draft. Resolves to the order's ID, or null. */
  recoverInterruptedPick(): Promise<string | null>;
}

type NoteDraftAdapters = Pick<
  DeviceAdapters,
  'storage' | 'photoFiles' | 'photoPicker' | 'createId'
>;

function getDraftKey(userId: string, orderId: string): string {
  return getUserStorageKey(userId, 'draft', `note:${orderId}`);
}

async function readStoredDraft(storage: KeyValueStorage, key: string): Promise<NoteDraft | null> {
  return decodeStoredValue(DRAFT_FORMAT_VERSION, await storage.getItem(key));
}

/**
 * Removes the drafts of an app that was killed right after queueing their notes. The server would
 * take an edit of such a draft for a retry, and ignore it.
 */
export async function removePostedDrafts(
  storage: KeyValueStorage,
  userId: string,
  outboxItems: readonly OutboxItem[],
): Promise<void> {
  for (const note of outboxItems.filter((item) => item.kind === 'note')) {
    const key = getDraftKey(userId, note.orderId);
    if ((await readStoredDraft(storage, key))?.id === note.id) await storage.removeItem(key);
  }
}

export function createNoteDrafts(adapters: NoteDraftAdapters, userId: string): NoteDrafts {
  const { storage, photoFiles, photoPicker } = adapters;
  const pickingOrderKey = getUserStorageKey(userId, 'draft', 'pickingOrderId');

  function createDraft(): NoteDraft {
    return { id: adapters.createId(), text: '', photoIds: [] };
  }

  async function readDraft(orderId: string): Promise<NoteDraft | null> {
    const draft = await readStoredDraft(storage, getDraftKey(userId, orderId));
    if (!draft) return null;

    // A photo that was removed while the storage was full is still listed.
    const hasFiles = await Promise.all(draft.photoIds.map((id) => photoFiles.hasPhoto(id)));
    return { ...draft, photoIds: draft.photoIds.filter((_id, index) => hasFiles[index]) };
  }

  function removeDraft(orderId: string): Promise<void> {
    return storage.removeItem(getDraftKey(userId, orderId));
  }

  function writeDraft(orderId: string, draft: NoteDraft): Promise<void> {
    if (!hasNoteContent(draft.text, draft.photoIds.length)) return removeDraft(orderId);
    return storage.setItem(
      getDraftKey(userId, orderId),
      encodeStoredValue(DRAFT_FORMAT_VERSION, draft),
    );
  }

  async function importPhoto(sourceUri: string): Promise<string> {
    const photoId = adapters.createId();

    await photoFiles.importPhoto(photoId, sourceUri);
    return photoId;
  }

  return {
    createDraft,
    readDraft,
    writeDraft,
    removeDraft,
    importPhoto,

    async runPicker(orderId, pick) {
      // With full storage the pick still works, though it cannot be recovered.
      await storage.setItem(pickingOrderKey, orderId).catch(ignoreError);

      try {
        return await pick();
      } finally {
        await storage.removeItem(pickingOrderKey).catch(ignoreError);
      }
    },

    async recoverInterruptedPick() {
      const orderId = await storage.getItem(pickingOrderKey);
      if (orderId === null) return null;
      await storage.removeItem(pickingOrderKey);

      const uris = await photoPicker.recoverPendingResult();
      if (uris.length === 0) return null;

      const draft = (await readDraft(orderId)) ?? createDraft();
      for (const uri of uris.slice(0, MAX_NOTE_PHOTO_COUNT - draft.photoIds.length)) {
        draft.photoIds.push(await importPhoto(uri));
        await writeDraft(orderId, draft);
      }
      return orderId;
    },
  };
}
