import { boardSchema, insightsSchema, type BoardEntry } from '@prepline/contract';
import {
  buildOrder,
  buildVehicle,
  COORDINATOR,
  expectAccessibleControls,
  pressButton,
  renderApp,
  setConnected,
  SOUTH_SITE,
  type RenderAppOptions,
  type RenderedApp,
} from '@prepline/mobile/testing';
import { buildBoardEntry, EMPTY_INSIGHTS } from '@prepline/mobile/testing/vehicleBuilders';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

function renderBoard(entries: BoardEntry[], options: RenderAppOptions = {}): Promise<RenderedApp> {
  return renderApp({
    ...options,
    user: COORDINATOR,
    initialUrl: '/vehicles',
    prepareServer(server) {
      server.setResponse('GET /vehicles/board', boardSchema, { entries });
      server.setResponse('GET /insights', insightsSchema, EMPTY_INSIGHTS);
      options.prepareServer?.(server);
    },
  });
}

test('every control of the board is accessible', async () => {
  await renderBoard([buildBoardEntry()]);
  await screen.findByText('ABC123');

  expectAccessibleControls();
});

test('the tiles count the cars that need attention', async () => {
  await renderBoard([
    buildBoardEntry(buildOrder(), { attentionReasons: ['missed_booking'] }),
    buildBoardEntry(),
  ]);

  expect(await screen.findByLabelText('In preparation: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Need attention: 1')).toBeOnTheScreen();
});

test('an empty board offers to add a vehicle', async () => {
  await renderBoard([]);

  expect(await screen.findByRole('button', { name: 'Add a vehicle' })).toBeOnTheScreen();
});

test('a failed load shows the error, not an empty board', async () => {
  await renderBoard([], {
    prepareServer: (server) =>
      server.injectFault('GET /vehicles/board', 'internal', { times: Infinity }),
  });

  expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
  expect(screen.queryByText('No cars in preparation')).toBeNull();
});

test('going offline keeps the board and says so', async () => {
  await renderBoard([buildBoardEntry()]);
  await screen.findByText('ABC123');

  await setConnected(false);

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByText('ABC123')).toBeOnTheScreen();
});

test('the facility filter requests the board of that facility', async () => {
  const { server } = await renderBoard([]);

  await pressButton('Facility: All facilities');
  await fireEventAsync.press(screen.getByRole('radio', { name: 'South site' }));

  await waitFor(() =>
    expect(server.getRequests('GET /vehicles/board').at(-1)?.query).toEqual({
      facilityId: SOUTH_SITE.id,
    }),
  );
});

test('the search finds a vehicle that is not on the board', async () => {
  await renderBoard([], { vehicles: [buildVehicle({ regNo: 'XYZ789' })] });

  await fireEventAsync.changeText(
    await screen.findByLabelText('Registration number or VIN'),
    'z-78',
  );

  expect(await screen.findByText('XYZ789')).toBeOnTheScreen();
});

test('the time to ready is refreshed on return to the tab', async () => {
  const { server } = await renderBoard([]);
  await screen.findByText('No cars in preparation');
  await fireEventAsync.press(screen.getByRole('tab', { name: 'Profile' }));
  server.setResponse('GET /insights', insightsSchema, { ...EMPTY_INSIGHTS, leadTimeHours: 96 });

  await fireEventAsync.press(screen.getByRole('tab', { name: 'Vehicles' }));

  expect(await screen.findByLabelText('Time to ready: 4 d')).toBeOnTheScreen();
});

test('the cars that need attention are refreshed on return to the tab', async () => {
  const { server } = await renderBoard([buildBoardEntry()]);
  await screen.findByLabelText('Need attention: 0');
  await fireEventAsync.press(screen.getByRole('tab', { name: 'Profile' }));
  server.setResponse('GET /vehicles/board', boardSchema, {
    entries: [buildBoardEntry(buildOrder(), { attentionReasons: ['idle'] })],
  });

  await fireEventAsync.press(screen.getByRole('tab', { name: 'Vehicles' }));

  expect(await screen.findByLabelText('Need attention: 1')).toBeOnTheScreen();
});
