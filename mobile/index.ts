import { registerRootComponent } from 'expo';

import { createAppRoot } from './src/createAppRoot';
import { createDeviceAdapters } from './src/device/expo/createDeviceAdapters';

registerRootComponent(createAppRoot(createDeviceAdapters()));
