import type { Photo } from '@prepline/contract';
import { buildOrder, buildPhoto, pressButton, renderApp } from '@prepline/mobile/testing';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const order = buildOrder({ status: 'in_progress' });

async function openGallery(photos: Photo[] = []) {
  const app = await renderApp({ initialUrl: `/orders/${order.id}`, orders: [order], photos });

  await screen.findByText('No notes yet');
  fireEvent.press(screen.getByText(/^Photos/));
  return app;
}

function getThumbnails() {
  return screen.getAllByTestId('photo-thumbnail', { includeHiddenElements: true });
}

test('it loads thumbnails, not full images', async () => {
  await openGallery([buildPhoto(order)]);

  expect(getThumbnails()[0]!.props.source[0].uri).toMatch(/size=thumbnail$/);
});

test('it shows the newest 12 photos until Show all is pressed', async () => {
  await openGallery(Array.from({ length: 14 }, () => buildPhoto(order)));
  expect(getThumbnails()).toHaveLength(12);

  await pressButton('Show all 14 photos');

  expect(getThumbnails()).toHaveLength(14);
});

test('a thumbnail opens the viewer on its photo', async () => {
  await openGallery([buildPhoto(order, { tag: 'front' }), buildPhoto(order, { tag: 'rear' })]);

  await pressButton('Rear photo by Sara Lind');

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
});

test('a failed upload stays with a retry control, which uploads it', async () => {
  const { server } = await openGallery();
  server.injectFault('POST /photos', 'too_large');
  await pressButton('Take photos');
  await pressButton('Take photo');
  await pressButton('Done');

  await pressButton('Front photo was not uploaded. Retry');

  await waitFor(() => expect(server.state.photos).toHaveLength(1));
});
