import {
  COORDINATOR,
  NORTH_SITE,
  pressButton,
  renderApp,
  setConnected,
} from '@prepline/mobile/testing';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

function renderFacility(query = '') {
  return renderApp({ initialUrl: `/facilities/${NORTH_SITE.id}${query}`, user: COORDINATOR });
}

async function fillField(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

test('several locations are added without reopening the sheet', async () => {
  await renderFacility('?add=location');

  for (const name of ['Lot B', 'Lot C']) {
    await fillField('Location name', name);
    await pressButton('Add');
    await screen.findByText(name);
  }
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Lot B' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Lot C' })).toBeOnTheScreen();
});

test('a save without a connection says so and keeps the input', async () => {
  await renderFacility('?add=location');
  await fillField('Location name', 'Lot B');
  await setConnected(false);

  await pressButton('Add');

  await screen.findByText('Needs connection');
  expect(screen.getByLabelText('Location name')).toHaveDisplayValue('Lot B');
});

test('closing a sheet with typed text asks first', async () => {
  await renderFacility('?add=station');
  await fillField('Station name', 'Tyres');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test.each([
  ['0', 'Enter 1 or more'],
  ['721', 'Enter 720 or less'],
  ['1,5', 'Enter a whole number'],
  ['1.5', 'Enter a whole number'],
])('the idle threshold "%s" is refused with "%s"', async (text, expectedMessage) => {
  await renderFacility('?add=station');
  await fillField('Flag a car after (hours)', text);

  await pressButton('Add');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a renamed facility shows its new name', async () => {
  await renderFacility();
  await pressButton('Rename facility');

  await fillField('Facility name', 'Harbour site');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Harbour site' })).toBeOnTheScreen();
});

test('a location is deleted after a question that names it', async () => {
  await renderFacility();
  await pressButton('Lot A');
  await pressButton('Delete location');
  await screen.findByText('Delete Lot A?');

  await pressButton('Delete');

  await screen.findByRole('button', { name: 'Lift 2' });
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Lot A' })).toBeNull());
});

test('a dealer that is set up and has no orders is led to its first vehicle', async () => {
  await renderFacility();

  await pressButton('Next: Add a vehicle');

  expect(await screen.findByRole('heading', { name: 'New vehicle' })).toBeOnTheScreen();
});

test('an edited station sends only the changed field', async () => {
  const { server } = await renderFacility();
  await pressButton(/^Workshop/);
  await fillField('Flag a car after (hours)', '12');

  await pressButton('Save');

  await waitFor(() =>
    expect(server.getRequests('PATCH /admin/stations/:id').map(({ body }) => body)).toEqual([
      { idleThresholdHours: 12 },
    ]),
  );
});
