import type { CreateNoteInput, Note, UploadPhotoInput } from '@prepline/contract';
import { randomUUID } from 'node:crypto';
import sharp, { type Sharp } from 'sharp';

import type { TestUser } from './dealerFixture';

export function createImage(width: number, height: number): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'steelblue' } });
}

export const SMALL_JPEG = await createImage(64, 48).jpeg().toBuffer();

/** Returns the body of `POST /photos`, with a new `id` unless `fields` has one. */
export function createPhotoForm(
  fields: Partial<UploadPhotoInput>,
  content: Buffer = SMALL_JPEG,
): FormData {
  const form = new FormData();

  for (const [name, value] of Object.entries({ id: randomUUID(), ...fields })) {
    form.append(name, value);
  }
  form.append('file', new Blob([new Uint8Array(content)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export function createNoteInput(overrides: Partial<CreateNoteInput> = {}): CreateNoteInput {
  return { id: randomUUID(), text: 'Scratch on the rear bumper', photoIds: [], ...overrides };
}

export function createNote(
  user: TestUser,
  order: { id: string },
  overrides: Partial<CreateNoteInput> = {},
): Promise<Note> {
  return user.api.send('POST', `/orders/${order.id}/notes`, createNoteInput(overrides));
}
