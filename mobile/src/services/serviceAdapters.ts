import type { DeviceAdapters } from '@/device/adapters';

/** The adapters that the services use. None of them needs React Native. */
export type ServiceAdapters = Pick<
  DeviceAdapters,
  | 'apiUrl'
  | 'createId'
  | 'clearImageCache'
  | 'openSocket'
  | 'clock'
  | 'storage'
  | 'tokenStore'
  | 'network'
  | 'lifecycle'
  | 'crashReporter'
  | 'photoFiles'
>;
