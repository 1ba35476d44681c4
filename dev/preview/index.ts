import { registerRootComponent } from 'expo';

import { createAppRoot } from '@/createAppRoot';

import { createPreviewAdapters } from './createPreviewAdapters';
import { readPreviewSettings } from './readPreviewSettings';

registerRootComponent(createAppRoot(createPreviewAdapters(readPreviewSettings())));
