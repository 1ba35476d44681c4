import { orderSchema, type Order } from '@prepline/contract';
import {
  buildOrder,
  COORDINATOR,
  expectAccessibleControls,
  pressButton,
  renderApp,
  type RenderedApp,
} from '@prepline/mobile/testing';
import { fireEventAsync, screen } from '@testing-library/react-native';

function renderForm(order: Order): Promise<RenderedApp> {
  return renderApp({
    user: COORDINATOR,
    orders: [order],
    initialUrl: `/edit-step?orderId=${order.id}`,
    prepareServer: (server) => server.setResponse('POST /orders/:id/edit', orderSchema, order),
  });
}

test('every control of the form is accessible', async () => {
  await renderForm(buildOrder());
  await screen.findByLabelText('Description');

  expectAccessibleControls();
});

test('only the changed field is sent, with the version that was shown', async () => {
  const { server } = await renderForm(buildOrder({ version: 3 }));

  await fireEventAsync.changeText(await screen.findByLabelText('Description'), 'Polish');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Orders' });

  expect(server.getRequests('POST /orders/:id/edit')[0]?.body).toEqual({
    description: 'Polish',
    version: 3,
  });
});

test('a step that has started cannot be edited', async () => {
  await renderForm(buildOrder({ status: 'in_progress' }));

  expect(await screen.findByText('This step can no longer be changed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
