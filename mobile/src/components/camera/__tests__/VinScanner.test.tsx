import {
  buildOrder,
  deviceState,
  expectAccessibleControls,
  pressButton,
  renderApp,
  scanBarcode,
} from '@prepline/mobile/testing';
import { screen } from '@testing-library/react-native';

const VIN = 'YV1UZK5V2N1234567';

async function openScanner() {
  await renderApp({ orders: [buildOrder()] });
  await pressButton('Scan VIN');
}

async function scanLabel(data: string) {
  await openScanner();
  await screen.findByTestId('camera-preview');
  await scanBarcode(data);
}

test("an imported car's label fills the search field with its VIN, without the leading I", async () => {
  await scanLabel(`I${VIN}`);

  expect(await screen.findByDisplayValue(VIN)).toBeOnTheScreen();
});

test('another barcode is explained, and scanning goes on', async () => {
  await scanLabel('4006381333931');

  expect(await screen.findByText(/That barcode is not a VIN/)).toBeOnTheScreen();
  expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
});

test('with the camera denied it offers settings', async () => {
  deviceState.cameraPermission.state = 'blocked';

  await openScanner();

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('every control is accessible', async () => {
  await openScanner();
  await screen.findByTestId('camera-preview');

  expectAccessibleControls();
});
