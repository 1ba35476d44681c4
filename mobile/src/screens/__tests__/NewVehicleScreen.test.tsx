import { templateListSchema, vehicleModelListSchema } from '@prepline/contract';
import {
  COORDINATOR,
  expectAccessibleControls,
  pickDate,
  pressButton,
  renderApp,
  type RenderedApp,
} from '@prepline/mobile/testing';
import { buildTwoStepTemplate } from '@prepline/mobile/testing/vehicleBuilders';
import { fireEventAsync, screen } from '@testing-library/react-native';

async function renderForm(regNo: string): Promise<RenderedApp> {
  const app = await renderApp({
    user: COORDINATOR,
    initialUrl: '/new-vehicle',
    prepareServer(server) {
      server.setResponse('GET /admin/templates', templateListSchema, {
        templates: [buildTwoStepTemplate()],
      });
      server.setResponse('GET /vehicles/models', vehicleModelListSchema, {
        models: [{ make: 'Kia', model: 'Niro' }],
      });
    },
  });

  await screen.findByText('Used car');
  await fireEventAsync.changeText(screen.getByLabelText('Registration number'), regNo);
  return app;
}

test('every control of the form is accessible', async () => {
  await renderForm('XYZ789');

  expectAccessibleControls();
});

test('an invalid registration number is explained and not sent', async () => {
  const { server } = await renderForm('X');

  await pressButton('Save vehicle');

  expect(await screen.findByText('Use 2 to 7 letters and digits')).toBeOnTheScreen();
  expect(server.getRequests('POST /vehicles')).toEqual([]);
});

test('a suggestion fills in make and model', async () => {
  await renderForm('XYZ789');

  await pressButton('Use Kia Niro');

  expect(screen.getByLabelText('Make')).toHaveDisplayValue('Kia');
  expect(screen.getByLabelText('Model')).toHaveDisplayValue('Niro');
});

test('the button counts the orders of the checked template', async () => {
  await renderForm('XYZ789');

  await fireEventAsync.press(screen.getByRole('radio', { name: /^Used car/, checked: false }));

  expect(screen.getByRole('radio', { name: /^Used car/ })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Create with 2 work orders' })).toBeOnTheScreen();
});

test("the platform's date picker sets the due date to the end of the local day", async () => {
  const { server } = await renderForm('XYZ789');

  await pressButton(/^Due date/);
  await pickDate(new Date('2027-01-20T10:00:00+01:00'));
  await pressButton('Save vehicle');
  await screen.findByRole('heading', { name: 'Vehicle' });

  expect(server.getRequests('POST /vehicles')[0]?.body).toMatchObject({
    dueAt: '2027-01-20T22:59:59.999Z',
  });
});

test('saving again after a lost response is not taken for a duplicate', async () => {
  const { server } = await renderForm('XYZ789');
  server.injectFault('POST /vehicles', 'lost_response');

  await pressButton('Save vehicle');
  await screen.findByText('Needs connection');
  await pressButton('Save vehicle');

  expect(await screen.findByRole('heading', { name: 'Vehicle' })).toBeOnTheScreen();
});

test('closing the form with input asks first', async () => {
  await renderForm('XYZ789');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
