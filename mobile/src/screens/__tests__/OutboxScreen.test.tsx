import {
  buildOrder,
  CAMERA_IMAGE,
  deviceState,
  expectAccessibleControls,
  listDocumentFiles,
  pressButton,
  renderApp,
  type RenderedApp,
  setConnected,
} from '@prepline/mobile/testing';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

const order = buildOrder({ status: 'in_progress' });

/** Queues a note with one photo while offline, and opens Unsent. */
async function queueNoteOffline() {
  const app = await renderApp({ initialUrl: `/orders/${order.id}/note`, orders: [order] });
  await fireEventAsync.changeText(await screen.findByLabelText('Note'), 'Rear pads');
  await setConnected(false);

  deviceState.imagesToPick = [CAMERA_IMAGE];
  await pressButton('Library');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await pressButton('Post note');
  await screen.findByText(/Note saved/);

  act(() => router.navigate('/unsent'));
  await screen.findByText('Photo for a note');
  return app;
}

async function refuseNote({ server }: RenderedApp) {
  server.injectFault('POST /orders/:id/notes', 'forbidden');
  await setConnected(true);
  await screen.findByText('Not sent');
}

test('without unsent work it says that everything is sent', async () => {
  await renderApp({ initialUrl: '/unsent' });

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('a queued note and its photo are listed as pending', async () => {
  await queueNoteOffline();

  expect(screen.getByText('Rear pads')).toBeOnTheScreen();
  expect(screen.getAllByText('Pending')).toHaveLength(2);
});

test('the list empties on reconnecting', async () => {
  await queueNoteOffline();

  await setConnected(true);

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('a refused note says why', async () => {
  await refuseNote(await queueNoteOffline());

  expect(screen.getByText(/You no longer have access/)).toBeOnTheScreen();
});

test('Retry sends a refused note and then its photo', async () => {
  const app = await queueNoteOffline();
  await refuseNote(app);

  await pressButton('Retry: Note for ABC123');

  await waitFor(() => expect(app.server.state.photos).toHaveLength(1));
});

test('Discard names the item and counts what depends on it', async () => {
  await queueNoteOffline();

  await pressButton('Discard: Note for ABC123');

  expect(await screen.findByText('Discard “Note” for ABC123?')).toBeOnTheScreen();
  expect(screen.getByText(/also discards 1 item/)).toBeOnTheScreen();
});

test('a confirmed Discard removes the note and the file of its photo', async () => {
  await queueNoteOffline();

  await pressButton('Discard: Note for ABC123');
  await pressButton('Discard');

  await screen.findByText('Everything is sent');
  expect(listDocumentFiles()).toEqual([]);
});

test('every control is accessible', async () => {
  await refuseNote(await queueNoteOffline());

  expectAccessibleControls();
});
