import type { Photo } from '@prepline/contract';
import {
  buildOrder,
  buildPhoto,
  deviceState,
  expectAccessibleControls,
  leaveAndReturnToApp,
  pressButton,
  renderApp,
} from '@prepline/mobile/testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { router } from 'expo-router';

const order = buildOrder({ status: 'in_progress' });

function renderCamera(photos: Photo[] = []) {
  return renderApp({ initialUrl: `/orders/${order.id}/camera`, orders: [order], photos });
}

function findShutter() {
  return screen.findByRole('button', { name: 'Take photo', disabled: false });
}

async function pressShutterRapidly(pressCount: number) {
  const shutter = await findShutter();
  for (let index = 0; index < pressCount; index += 1) fireEvent.press(shutter);
}

function findSelectedTag(name: string) {
  return screen.findByRole('radio', { name, checked: true });
}

describe('tags', () => {
  test('start at the first view that the vehicle lacks', async () => {
    await renderCamera([buildPhoto(order, { tag: 'front' }), buildPhoto(order, { tag: 'rear' })]);

    expect(await findSelectedTag('Left')).toBeOnTheScreen();
  });

  test('advance after a shot', async () => {
    await renderCamera();

    await pressShutterRapidly(1);

    await screen.findByText('1 photo saved');
    expect(await findSelectedTag('Rear')).toBeOnTheScreen();
  });

  test('stay on Damage after a shot', async () => {
    await renderCamera();
    fireEvent.press(await screen.findByRole('radio', { name: 'Damage' }));

    await pressShutterRapidly(1);

    await screen.findByText('1 photo saved');
    expect(await findSelectedTag('Damage, already photographed')).toBeOnTheScreen();
  });

  test('can be deselected, which gives an untagged photo', async () => {
    const { server } = await renderCamera();
    fireEvent.press(await findSelectedTag('Front'));

    await pressShutterRapidly(1);

    await waitFor(() => expect(server.state.photos).toMatchObject([{ tag: null }]));
  });
});

test('five rapid shots followed by Done upload five tagged photos in order', async () => {
  const { server } = await renderCamera();

  await pressShutterRapidly(5);
  await pressButton('Done');

  await waitFor(() => expect(server.state.photos).toHaveLength(5));
  expect(server.state.photos.map(({ tag }) => tag).reverse()).toEqual([
    'front',
    'rear',
    'left',
    'right',
    'interior',
  ]);
});

test('going back right after rapid shots loses none', async () => {
  const { server } = await renderCamera();

  await pressShutterRapidly(3);
  act(() => router.back());

  await waitFor(() => expect(server.state.photos).toHaveLength(3));
  expect(screen.queryByTestId('camera-preview')).toBeNull();
});

test('a shot that cannot be saved is reported, and its tag is offered again', async () => {
  await renderCamera();
  await findShutter();

  deviceState.isDiskFull = true;
  await pressShutterRapidly(1);

  expect(await screen.findByText(/That photo was not saved/)).toBeOnTheScreen();
  expect(await findSelectedTag('Front')).toBeOnTheScreen();
});

test('the flash can be turned on', async () => {
  await renderCamera();

  await pressButton('Turn flash on');

  expect(screen.getByTestId('camera-preview')).toHaveProp('flash', 'on');
});

test('the preview stops while the last photo is open in the viewer', async () => {
  await renderCamera([buildPhoto(order)]);

  await pressButton('View last photo');

  await screen.findByText('1 of 1');
  expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();
});

test('a camera that did not start works after Try again', async () => {
  deviceState.isCameraBroken = true;
  await renderCamera();
  await screen.findByText('The camera did not start');

  deviceState.isCameraBroken = false;
  await pressButton('Try again');

  expect(await findShutter()).toBeOnTheScreen();
});

describe('permission', () => {
  test('check 11: camera denied', async () => {
    deviceState.cameraPermission.state = 'blocked';

    await renderCamera();
    await pressButton('Open settings');

    expect(screen.getByText(/Prepline needs the camera to photograph/)).toBeOnTheScreen();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('is requested when the camera first opens', async () => {
    deviceState.cameraPermission.state = 'requestable';

    await renderCamera();

    await findShutter();
    expect(deviceState.cameraPermission.promptCount).toBe(1);
  });

  test('can be requested again while the system allows it', async () => {
    Object.assign(deviceState.cameraPermission, {
      state: 'requestable',
      stateAfterPrompt: 'requestable',
    });
    await renderCamera();
    await screen.findByText('Camera access is off');

    deviceState.cameraPermission.stateAfterPrompt = 'granted';
    await pressButton('Allow camera');

    expect(await findShutter()).toBeOnTheScreen();
  });

  test('is checked again on return from settings', async () => {
    deviceState.cameraPermission.state = 'blocked';
    await renderCamera();
    await screen.findByText('Camera access is off');

    deviceState.cameraPermission.state = 'granted';
    await leaveAndReturnToApp();

    expect(await findShutter()).toBeOnTheScreen();
  });
});

test('every control is accessible', async () => {
  await renderCamera([buildPhoto(order, { tag: 'front' })]);
  await screen.findByRole('button', { name: 'View last photo' });

  expectAccessibleControls();
});
