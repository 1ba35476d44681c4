import { randomUUID } from 'node:crypto';

import { vehicleDetailSchema } from '@prepline/contract';
import {
  buildDetail,
  buildNote,
  buildOrder,
  buildPhoto,
  COLLEAGUE,
  expectAccessibleControls,
  pressButton,
  renderApp,
} from '@prepline/mobile/testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const order = buildOrder();
const frontPhoto = buildPhoto(order, { tag: 'front' });
const damagePhoto = buildPhoto(order, {
  tag: 'damage',
  authorName: 'Erik Holm',
  takenAt: '2027-01-12T14:30:00.000Z',
});
const note = buildNote(order, { photoIds: [damagePhoto.id] });
const photos = [frontPhoto, damagePhoto];

function openViewer(photoId: string, extraQuery = '') {
  const initialUrl = `/photos?photoId=${photoId}&orderId=${order.id}${extraQuery}`;
  return renderApp({ initialUrl, orders: [order], notes: [note], photos });
}

async function findImageSource(label: string) {
  return (await screen.findByLabelText(label)).props.source[0];
}

test('it opens on the chosen photo, with its author and time', async () => {
  await openViewer(damagePhoto.id);

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Erik Holm')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday 15:30')).toBeOnTheScreen();
});

test('Next photo shows the following photo', async () => {
  await openViewer(frontPhoto.id);

  await pressButton('Next photo');

  expect(await screen.findByText('Erik Holm')).toBeOnTheScreen();
});

test("opened from a note, it holds that note's photos only", async () => {
  await openViewer(damagePhoto.id, `&noteId=${note.id}`);

  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
});

test("opened from a vehicle, it holds the vehicle's photos", async () => {
  const vehicleDetail = { ...buildDetail(order, { photos }), vehicle: order.vehicle };

  await renderApp({
    initialUrl: `/photos?photoId=${frontPhoto.id}&vehicleId=${order.vehicleId}`,
    prepareServer: (server) =>
      server.setResponse('GET /vehicles/:id', vehicleDetailSchema, vehicleDetail),
  });

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
});

test("it stays on its photo when a colleague's new photo arrives", async () => {
  const { server } = await openViewer(damagePhoto.id);
  await screen.findByText('2 of 2');

  act(() =>
    server.requestAs(COLLEAGUE.id, 'POST /photos', {
      id: randomUUID(),
      vehicleId: order.vehicleId,
    }),
  );

  expect(await screen.findByText('3 of 3')).toBeOnTheScreen();
});

test('the image request has the access token and a cache key without it', async () => {
  await openViewer(frontPhoto.id);

  expect(await findImageSource('Front photo')).toMatchObject({
    uri: `https://api.prepline.test/photos/${frontPhoto.id}?size=full`,
    cacheKey: `${frontPhoto.id}-full`,
    headers: { Authorization: expect.stringMatching(/^Bearer .+/) },
  });
});

test('an image that fails is requested again with a new access token', async () => {
  await openViewer(frontPhoto.id);
  const failedSource = await findImageSource('Front photo');

  fireEvent(screen.getByLabelText('Front photo'), 'error', { nativeEvent: { error: '401' } });

  await waitFor(async () => {
    const source = await findImageSource('Front photo');
    expect(source.headers).not.toEqual(failedSource.headers);
    expect(source.uri).toBe(failedSource.uri);
  });
});

test('a deleted photo is reported as not found', async () => {
  await openViewer(randomUUID());

  expect(await screen.findByText('Photo not found')).toBeOnTheScreen();
});

test('every control is accessible', async () => {
  await openViewer(frontPhoto.id);
  await screen.findByText('1 of 2');

  expectAccessibleControls();
});
