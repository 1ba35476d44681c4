import { randomUUID } from 'node:crypto';

import type { Note } from '@prepline/contract';
import {
  buildNote,
  buildOrder,
  CAMERA_IMAGE,
  COLLEAGUE,
  deviceState,
  emptyCacheDirectory,
  expectAccessibleControls,
  moveAppContainer,
  NOW,
  pressButton,
  renderApp,
  setConnected,
} from '@prepline/mobile/testing';
import { readFile } from '@prepline/mobile/testing/mocks/expoFileSystem';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns';

const order = buildOrder({ status: 'in_progress' });
const ORDER_URL = `/orders/${order.id}`;

async function openOrder(notes: Note[] = []) {
  const app = await renderApp({ initialUrl: ORDER_URL, orders: [order], notes });

  await screen.findByText(notes[0]?.text ?? 'No notes yet');
  return app;
}

describe('a note with a photo, written offline', () => {
  async function postNoteOffline() {
    const app = await openOrder();
    await setConnected(false);

    await pressButton('Add note');
    await fireEventAsync.changeText(await screen.findByLabelText('Note'), 'Rear pads');
    deviceState.imagesToPick = [CAMERA_IMAGE];
    await pressButton('Library');
    await screen.findByRole('button', { name: 'Remove photo 1' });
    await pressButton('Post note');

    await screen.findByRole('button', { name: 'Photo by Sara Lind, pending' });
    return app;
  }

  test('check 7: note with photo offline', async () => {
    const { server } = await postNoteOffline();
    expect(screen.getByText('Pending')).toBeOnTheScreen();

    await setConnected(true);

    await screen.findByRole('button', { name: 'Photo by Sara Lind' });
    expect(screen.queryByText('Pending')).toBeNull();
    expect(server.state.notes).toMatchObject([
      { text: 'Rear pads', photoIds: [server.state.photos[0]!.id] },
    ]);
  });

  test('uploads upright at 1536×2048 after the app is killed and the cache directory emptied', async () => {
    const { server, restartApp } = await postNoteOffline();

    emptyCacheDirectory();
    await restartApp();
    await setConnected(true);

    await waitFor(() => expect(server.state.photos).toHaveLength(1));
    expect(server.getRequests('POST /photos')).toMatchObject([
      { body: { file: { width: 1536, height: 2048 } } },
    ]);
  });

  test("shows its photo after the document directory's path changes", async () => {
    const { restartApp } = await postNoteOffline();

    moveAppContainer();
    await restartApp(ORDER_URL);

    await waitFor(() => {
      const [source] = screen.getByTestId('photo-thumbnail', { includeHiddenElements: true }).props
        .source;
      expect(readFile(source.uri)).toBeDefined();
    });
  });

  test("uploads its photo after the document directory's path changes", async () => {
    const { server, restartApp } = await postNoteOffline();

    moveAppContainer();
    await restartApp();
    await setConnected(true);

    await waitFor(() => expect(server.state.photos).toHaveLength(1));
  });

  test('offers Retry in place when the server refuses it', async () => {
    const { server } = await postNoteOffline();
    server.injectFault('POST /orders/:id/notes', 'invalid_input');
    await setConnected(true);

    await pressButton('Retry: Note for ABC123');

    await waitFor(() => expect(server.state.notes).toHaveLength(1));
  });
});

test("a colleague's note shows a placeholder until its photo arrives", async () => {
  const photoId = randomUUID();
  const note = buildNote(order, { authorId: COLLEAGUE.id, photoIds: [photoId] });
  const { server } = await openOrder([note]);
  expect(screen.getByLabelText('Photo on its way')).toBeOnTheScreen();

  act(() =>
    server.requestAs(COLLEAGUE.id, 'POST /photos', {
      id: photoId,
      vehicleId: order.vehicleId,
      noteId: note.id,
    }),
  );

  expect(await screen.findByRole('button', { name: 'Photo by Erik Holm' })).toBeOnTheScreen();
});

test('a photo that is still missing after a day is shown as not received', async () => {
  const receivedAt = subHours(NOW, 25).toISOString();

  await openOrder([buildNote(order, { receivedAt, photoIds: [randomUUID()] })]);

  expect(screen.getByLabelText('Photo not received')).toBeOnTheScreen();
});

describe('deletion', () => {
  test("removes the author's note after a confirmation", async () => {
    const { server } = await openOrder([buildNote(order)]);

    await pressButton('Delete your note from Today 10:00');
    await pressButton('Delete');

    await screen.findByText('No notes yet');
    expect(server.state.notes).toEqual([]);
  });

  test('needs a connection, and the note stays', async () => {
    const note = buildNote(order);
    await openOrder([note]);
    await setConnected(false);

    await pressButton(/^Delete your note/);
    await pressButton('Delete');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByText(note.text)).toBeOnTheScreen();
  });

  test.each([
    ["a colleague's note", { authorId: COLLEAGUE.id }],
    ['a note received 25 hours ago', { receivedAt: subHours(NOW, 25).toISOString() }],
  ])('is not offered for %s', async (_description, overrides) => {
    await openOrder([buildNote(order, overrides)]);

    expect(screen.queryByRole('button', { name: /^Delete your note/ })).toBeNull();
  });
});

test('every control is accessible', async () => {
  await openOrder([buildNote(order)]);

  expectAccessibleControls();
});
