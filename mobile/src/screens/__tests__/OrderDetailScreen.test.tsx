import { orderDetailSchema } from '@prepline/contract';
import {
  buildDetail,
  buildEvent,
  buildNote,
  buildOrder,
  buildPhoto,
  COLLEAGUE,
  DETAILING,
  expectAccessibleControls,
  FONT_SCALES,
  freezeTimers,
  pressButton,
  renderApp,
  setConnected,
  setFontScale,
} from '@prepline/mobile/testing';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { randomUUID } from 'node:crypto';

const OPEN_ITEM = {
  id: randomUUID(),
  label: 'Fluid levels',
  completedAt: null,
  completedByName: null,
};

function renderDetail(order, options = {}) {
  return renderApp({ initialUrl: `/orders/${order.id}`, orders: [order], ...options });
}

async function renderOrderPausedByColleague() {
  const order = buildOrder({ status: 'in_progress' });
  const { server } = await renderDetail(order);
  await screen.findByRole('button', { name: 'Pause' });

  await act(async () =>
    server.requestAs(COLLEAGUE.id, `PATCH /orders/${order.id}`, {
      action: 'pause',
      version: order.version,
    }),
  );
  await screen.findByText('Changed by Erik Holm.');
}

test("a colleague's change leaves the buttons as they are", async () => {
  await renderOrderPausedByColleague();

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test("Refresh shows a colleague's change", async () => {
  await renderOrderPausedByColleague();

  await pressButton('Refresh');

  expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

test('Finish does not take the second tap of a double tap on Resume', async () => {
  await renderDetail(buildOrder({ status: 'paused' }));
  const resumeButton = await screen.findByRole('button', { name: 'Resume', disabled: false });
  freezeTimers();

  await fireEventAsync.press(resumeButton);

  expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
});

test('Finish does not take the second tap of a double tap on the row', async () => {
  await renderApp({ orders: [buildOrder({ status: 'in_progress' })] });
  const row = await screen.findByRole('button', { name: /^ABC123, / });
  freezeTimers();

  await fireEventAsync.press(row);

  expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
});

test('offline, Start now needs a connection', async () => {
  await renderDetail(buildOrder());
  await screen.findByRole('button', { name: 'View all' });
  await setConnected(false);

  await pressButton('Start now');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

test('a status change gives haptic feedback', async () => {
  await renderDetail(buildOrder({ status: 'in_progress' }));

  await pressButton('Pause');

  await waitFor(() => expect(notificationAsync).toHaveBeenCalledWith('success'));
});

test('the flow shows the reason of a pause', async () => {
  const order = buildOrder({ status: 'paused', pauseReason: 'parts' });

  await renderDetail(order, { initialUrl: `/orders/${order.id}/flow` });

  expect(await screen.findByRole('button', { name: /^Step 1.*Paused: parts/ })).toBeOnTheScreen();
});

test('Finish with an unticked item asks first', async () => {
  await renderDetail(buildOrder({ status: 'in_progress', checklist: [OPEN_ITEM] }));

  await pressButton('Finish');

  expect(await screen.findByText(/1 checklist item is not ticked: Fluid levels/)).toBeOnTheScreen();
});

test("the previous step's latest note and the damage photos show without a tap", async () => {
  const order = buildOrder();
  const previousOrder = buildOrder({ vehicle: order.vehicle, station: DETAILING, status: 'done' });
  const detail = buildDetail(order, {
    flow: [previousOrder, order],
    previousStep: {
      orderId: previousOrder.id,
      latestNote: buildNote(previousOrder, { text: 'Seats are still wet.' }),
    },
    photos: [buildPhoto(previousOrder, { tag: 'damage' })],
  });

  await renderDetail(order, {
    prepareServer: (server) => server.setResponse('GET /orders/:id', orderDetailSchema, detail),
  });

  expect(await screen.findByText('Seats are still wet.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Damage/ })).toBeOnTheScreen();
});

test('an automatic event shows Prepline as its author', async () => {
  const order = buildOrder();
  await renderDetail(order, {
    events: [buildEvent(order, { fromValue: 'waiting', authorId: null, authorName: null })],
  });

  await fireEventAsync.press(await screen.findByRole('tab', { name: 'Timeline' }));

  expect(await screen.findByText('Prepline · Today 10:00')).toBeOnTheScreen();
});

test("a worker's menu has no Cancel", async () => {
  await renderDetail(buildOrder());

  await pressButton('More options');

  await screen.findByRole('button', { name: 'Move car' });
  expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
});

test('an unknown order is not found', async () => {
  await renderApp({ initialUrl: `/orders/${randomUUID()}` });

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});

test('Book after a colleague has booked shows the conflict message', async () => {
  const order = buildOrder();
  const { server } = await renderDetail(order);
  await screen.findByRole('button', { name: 'Book' });
  const booking = {
    bookedStart: '2027-01-14T08:00:00.000Z',
    bookedMinutes: 60,
    version: order.version,
  };
  await act(async () => server.requestAs(COLLEAGUE.id, `POST /orders/${order.id}/book`, booking));
  await screen.findByText('Changed by Erik Holm.');

  await pressButton('Book');

  expect(await screen.findByText('Order was changed by someone else')).toBeOnTheScreen();
});

test("a colleague's note appears without a refresh", async () => {
  const order = buildOrder({ status: 'in_progress' });
  const { server } = await renderDetail(order);
  await screen.findByRole('button', { name: 'View all' });
  const note = { id: randomUUID(), text: 'Keys are in the office.', photoIds: [] };

  await act(async () => server.requestAs(COLLEAGUE.id, `POST /orders/${order.id}/notes`, note));

  expect(await screen.findByText('Keys are in the office.')).toBeOnTheScreen();
});

test('the current step of a flow that a link opened leads to its order', async () => {
  const order = buildOrder();
  await renderDetail(order, { initialUrl: `/orders/${order.id}/flow` });

  await pressButton(/^Step 1/);

  expect(await screen.findByRole('heading', { name: 'Work order' })).toBeOnTheScreen();
});

test.each(FONT_SCALES)('every control is accessible at font scale %d', async (fontScale) => {
  setFontScale(fontScale);
  await renderDetail(buildOrder({ status: 'paused', checklist: [OPEN_ITEM] }));
  await screen.findByRole('button', { name: 'View all' });

  expectAccessibleControls();
});

test('every control of the flow is accessible', async () => {
  const order = buildOrder();
  await renderDetail(order, { initialUrl: `/orders/${order.id}/flow` });
  await screen.findByRole('button', { name: /^Step 1/ });

  expectAccessibleControls();
});
