import { scanBarcode } from '@prepline/mobile/testing/device';
import { deviceState } from '@prepline/mobile/testing/mocks/deviceState';
import { CAMERA_IMAGE } from '@prepline/mobile/testing/mocks/expoCamera';
import { readFile } from '@prepline/mobile/testing/mocks/expoFileSystem';
import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import type { CameraHandle } from '../../camera';
import { camera } from '../camera';

test.each(['granted', 'requestable', 'blocked'] as const)(
  'the permission state %s is reported',
  async (state) => {
    deviceState.cameraPermission.state = state;

    expect(await camera.getPermission()).toBe(state);
  },
);

test('takePicture resolves to the URI of the captured file', async () => {
  const ref = createRef<CameraHandle>();
  render(<camera.Preview ref={ref} isFlashOn={false} />);

  const uri = await ref.current!.takePicture();

  expect(readFile(uri)).toEqual(CAMERA_IMAGE);
});

test.each(['code39', 'code128', 'datamatrix', 'qr'])('a %s barcode is scanned', async (type) => {
  const onBarcode = jest.fn();
  render(<camera.Preview isFlashOn={false} onBarcode={onBarcode} />);

  await scanBarcode('YV1UZK5V2N1234567', type);

  expect(onBarcode).toHaveBeenCalledWith('YV1UZK5V2N1234567');
});

test.each([
  ['the flash for a picture', undefined, { flash: 'on', enableTorch: false }],
  ['the torch while scanning', jest.fn(), { flash: 'off', enableTorch: true }],
])('isFlashOn turns on %s', (_description, onBarcode, expectedProps) => {
  render(<camera.Preview isFlashOn onBarcode={onBarcode} />);

  expect(screen.getByTestId('camera-preview').props).toMatchObject(expectedProps);
});
