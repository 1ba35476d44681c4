import {
  buildOrder,
  COORDINATOR,
  DETAILING,
  expectAccessibleControls,
  FONT_SCALES,
  leaveAndReturnToApp,
  pressButton,
  renderApp,
  setConnected,
  setFontScale,
} from '@prepline/mobile/testing';
import { fireEventAsync, screen } from '@testing-library/react-native';

const BOOKING_NAME = 'ABC123, Service and brake check, 09:00 – 10:30, Booked';

async function renderSchedule() {
  const order = buildOrder({
    status: 'booked',
    bookedStart: '2027-01-14T08:00:00.000Z',
    bookedMinutes: 90,
  });

  await renderApp({ initialUrl: '/schedule', orders: [order] });
  await screen.findByRole('button', { name: 'Free at 11:00' });
}

test('today has a line for now', async () => {
  await renderSchedule();

  expect(screen.getByLabelText(/^Now, 10:0\d$/)).toBeOnTheScreen();
});

test("another day's bookings are readable offline", async () => {
  await renderSchedule();
  await setConnected(false);

  await pressButton('Next day');

  expect(await screen.findByRole('button', { name: BOOKING_NAME })).toBeOnTheScreen();
});

test("choosing another station shows that station's bookings", async () => {
  const order = buildOrder({
    station: DETAILING,
    status: 'booked',
    bookedStart: '2027-01-13T12:00:00.000Z',
    bookedMinutes: 60,
  });
  await renderApp({ initialUrl: '/schedule', orders: [order], user: COORDINATOR });
  await pressButton('Station: Workshop');

  await fireEventAsync.press(await screen.findByRole('radio', { name: /^Detailing/ }));

  expect(await screen.findByRole('button', { name: /^ABC123, / })).toBeOnTheScreen();
});

test('a booking opens its order', async () => {
  await renderSchedule();
  await pressButton('Next day');

  await pressButton(BOOKING_NAME);

  expect(await screen.findByRole('heading', { name: 'Work order' })).toBeOnTheScreen();
});

test('free time says so when the station has nothing to book', async () => {
  await renderSchedule();

  await pressButton('Free at 11:00');

  expect(await screen.findByText('Nothing to book')).toBeOnTheScreen();
});

test('returning to the app after midnight shows the new day', async () => {
  await renderSchedule();
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 20 * 60 * 60 * 1000);

  await leaveAndReturnToApp();
  nowSpy.mockRestore();

  expect(await screen.findByText('Thursday 14 January')).toBeOnTheScreen();
});

test.each(FONT_SCALES)('every control is accessible at font scale %d', async (fontScale) => {
  setFontScale(fontScale);
  await renderSchedule();
  await pressButton('Next day');

  expectAccessibleControls();
});
