import { insightsSchema, type Insights } from '@prepline/contract';
import {
  COORDINATOR,
  expectAccessibleControls,
  pressButton,
  renderApp,
  type RenderedApp,
} from '@prepline/mobile/testing';
import { EMPTY_INSIGHTS } from '@prepline/mobile/testing/vehicleBuilders';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

const INSIGHTS: Insights = {
  ...EMPTY_INSIGHTS,
  finishedCount: 12,
  leadTimeHours: 96,
  weeks: [
    { startsAt: '2027-01-03T23:00:00.000Z', finishedCount: 12, leadTimeHours: 96 },
    { startsAt: '2027-01-10T23:00:00.000Z', finishedCount: 0, leadTimeHours: null },
  ],
};

function renderInsights(insights: Insights): Promise<RenderedApp> {
  return renderApp({
    user: COORDINATOR,
    initialUrl: '/insights',
    prepareServer: (server) => server.setResponse('GET /insights', insightsSchema, insights),
  });
}

test('every control is accessible', async () => {
  await renderInsights(INSIGHTS);
  await screen.findByLabelText('Finished: 12');

  expectAccessibleControls();
});

test('the chart has a summary for screen readers', async () => {
  await renderInsights(INSIGHTS);

  expect(
    await screen.findByLabelText(/Week of 4 Jan: 4 days\. Week of 11 Jan: no cars finished\./),
  ).toBeOnTheScreen();
});

test('a share without data shows a dash, not zero', async () => {
  await renderInsights(INSIGHTS);

  expect(await screen.findByLabelText('On time: –')).toBeOnTheScreen();
});

test('choosing a period requests it', async () => {
  const { server } = await renderInsights(INSIGHTS);

  await fireEventAsync.press(await screen.findByRole('tab', { name: '90 days' }));

  await waitFor(() =>
    expect(server.getRequests('GET /insights').at(-1)?.query).toMatchObject({ days: '90' }),
  );
});

test('a period without finished cars has nothing to share', async () => {
  await renderInsights(EMPTY_INSIGHTS);
  await screen.findByText('No cars finished in this period');

  expect(screen.getByRole('button', { name: 'Share as CSV' })).toBeDisabled();
});

test('a failed export says why', async () => {
  const { server } = await renderInsights(INSIGHTS);
  server.injectFault('GET /insights/export', 'unavailable');

  await pressButton('Share as CSV');

  expect(
    await screen.findByText('The file could not be shared. Needs connection'),
  ).toBeOnTheScreen();
});

test('the figures are explained for the chosen period', async () => {
  await renderInsights(INSIGHTS);

  await pressButton('What the figures mean');

  expect(screen.getByText('Cars whose last step was done in the past 30 days.')).toBeOnTheScreen();
});
