import {
  buildOrder,
  CAMERA_IMAGE,
  deviceState,
  DETAILING,
  expectAccessibleControls,
  leaveAndReturnToApp,
  listDocumentFiles,
  pressButton,
  renderApp,
  setConnected,
} from '@prepline/mobile/testing';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { router } from 'expo-router';

const order = buildOrder({ status: 'in_progress' });
const COMPOSER_URL = `/orders/${order.id}/note`;

async function openComposer() {
  const app = await renderApp({ initialUrl: COMPOSER_URL, orders: [order] });

  await screen.findByLabelText('Note');
  return app;
}

async function typeNote(text: string) {
  await fireEventAsync.changeText(screen.getByLabelText('Note'), text);
}

async function addLibraryPhotos(count: number) {
  deviceState.imagesToPick = Array(count).fill(CAMERA_IMAGE);
  await pressButton('Library');
  await screen.findByRole('button', { name: `Remove photo ${count}` });
}

describe('posting', () => {
  test('sends the trimmed text', async () => {
    const { server } = await openComposer();

    await typeNote('  Rear pads down to 2 mm.\n');
    await pressButton('Post note');

    await waitFor(() =>
      expect(server.state.notes).toMatchObject([{ text: 'Rear pads down to 2 mm.' }]),
    );
  });

  test('is blocked for an empty note', async () => {
    await openComposer();

    await typeNote('   ');
    await pressButton('Post note');

    expect(await screen.findByText('Write something or add a photo')).toBeOnTheScreen();
  });

  test('is allowed for a photo without text', async () => {
    const { server } = await openComposer();

    await addLibraryPhotos(1);
    await pressButton('Post note');

    await waitFor(() => expect(server.state.photos).toHaveLength(1));
    expect(server.state.notes).toMatchObject([
      { text: '', photoIds: [server.state.photos[0]!.id] },
    ]);
  });

  test('is blocked above 2,000 characters, and the text is not cut', async () => {
    await openComposer();

    await typeNote('a'.repeat(2001));
    await pressButton('Post note');

    expect(await screen.findByText('Use at most 2000 characters')).toBeOnTheScreen();
    expect(screen.getByText('2001/2000')).toBeOnTheScreen();
  });

  test('twice in quick succession creates one note', async () => {
    const { server } = await openComposer();
    await typeNote('Rear pads');
    const postButton = screen.getByRole('button', { name: 'Post note' });

    fireEvent.press(postButton);
    fireEvent.press(postButton);

    await screen.findByText('Note added');
    await waitFor(() => expect(server.getRequests('POST /orders/:id/notes')).toHaveLength(1));
  });
});

describe('photos', () => {
  test('are limited to five', async () => {
    await openComposer();
    deviceState.imagesToPick = Array(7).fill(CAMERA_IMAGE);

    await pressButton('Library');

    await screen.findByRole('button', { name: 'Remove photo 5' });
    expect(listDocumentFiles()).toHaveLength(5);
    expect(screen.getByRole('button', { name: 'Camera' })).toBeDisabled();
  });

  test('lose their file when they are removed', async () => {
    await openComposer();
    await addLibraryPhotos(2);

    await pressButton('Remove photo 1');

    await waitFor(() => expect(listDocumentFiles()).toHaveLength(1));
  });

  test('from the camera ask for the permission first', async () => {
    deviceState.cameraPermission.state = 'requestable';
    deviceState.imagesToPick = [CAMERA_IMAGE];
    await openComposer();

    await pressButton('Camera');

    expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
  });
});

describe('with the camera denied', () => {
  async function pressDeniedCamera() {
    deviceState.cameraPermission.state = 'blocked';
    const app = await openComposer();

    await pressButton('Camera');
    await screen.findByText('Camera access is off');
    return app;
  }

  test('a button leads to system settings', async () => {
    await pressDeniedCamera();

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });

  test('a note without photos can still be posted', async () => {
    const { server } = await pressDeniedCamera();

    await typeNote('Rear pads');
    await pressButton('Post note');

    await waitFor(() => expect(server.state.notes).toHaveLength(1));
  });

  test('the explanation goes once the permission is granted in settings', async () => {
    await pressDeniedCamera();

    deviceState.cameraPermission.state = 'granted';
    await leaveAndReturnToApp();

    await waitFor(() => expect(screen.queryByText('Camera access is off')).toBeNull());
  });
});

describe('the draft', () => {
  test('keeps its text and photos when the app is killed', async () => {
    const { restartApp } = await openComposer();
    await typeNote('Rear pads');
    await addLibraryPhotos(1);

    await restartApp(COMPOSER_URL);

    expect(await screen.findByDisplayValue('Rear pads')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
  });

  test('reopens with the picked photo after Android destroyed the app during the pick', async () => {
    const { restartApp } = await openComposer();
    await typeNote('Rear pads');
    deviceState.isPickerInterrupted = true;
    await pressButton('Library');

    deviceState.pendingPickedImages = [CAMERA_IMAGE];
    await restartApp('/');

    expect(await screen.findByDisplayValue('Rear pads')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
  });

  test('is empty after its note is posted', async () => {
    const { restartApp } = await openComposer();
    await typeNote('Rear pads');
    await pressButton('Post note');
    await screen.findByText('Note added');

    await restartApp(COMPOSER_URL);

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
  });

  test('is not offered again when the app was killed between queueing the note and removing it', async () => {
    const { restartApp } = await openComposer();
    await setConnected(false);
    await typeNote('Rear pads');
    const draftRows = [...deviceState.storage].filter(([key]) => key.includes(':draft:'));
    await pressButton('Post note');
    await screen.findByText(/Note saved/);

    for (const [key, value] of draftRows) deviceState.storage.set(key, value);
    await restartApp(COMPOSER_URL);

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
  });

  test('is replaced by a new one when a composer above this one has posted it', async () => {
    await openComposer();
    await typeNote('Rear pads');
    act(() => router.push(COMPOSER_URL));
    await screen.findByDisplayValue('Rear pads');

    await pressButton('Post note');

    await screen.findByText('Note added');
    await waitFor(() => expect(screen.getByLabelText('Note')).toHaveDisplayValue(''));
  });

  test('takes its photo files with it when it is discarded', async () => {
    await openComposer();
    await addLibraryPhotos(2);

    await pressButton('Discard draft');
    await pressButton('Discard');

    await waitFor(() => expect(listDocumentFiles()).toEqual([]));
  });
});

describe('on a full disk', () => {
  test('posting names the cause and keeps the text', async () => {
    await openComposer();
    await typeNote('Rear pads');

    deviceState.isDiskFull = true;
    await pressButton('Post note');

    expect(
      await screen.findByText(/out of storage. Free up some space and try again/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Rear pads');
  });

  test('closing asks first, because the draft is not stored', async () => {
    await openComposer();
    deviceState.isDiskFull = true;
    await typeNote('Rear pads');
    await screen.findByText(/the draft is not saved/);

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test("another station's order is read-only", async () => {
  const detailingOrder = buildOrder({ vehicle: order.vehicle, station: DETAILING });

  await renderApp({
    initialUrl: `/orders/${detailingOrder.id}/note`,
    orders: [order, detailingOrder],
  });

  expect(await screen.findByText(/Only members of Detailing/)).toBeOnTheScreen();
});

test('every control is accessible', async () => {
  await openComposer();
  await addLibraryPhotos(1);

  expectAccessibleControls();
});
