import type { Camera, PhotoPicker } from './camera';
import type { AppLifecycle, NetworkMonitor, SocketFactory } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { DatePickerComponent } from './datePicker';
import type { PhotoFiles } from './photoFiles';
import type { PushGateway } from './pushGateway';
import type { KeyValueStorage, TokenStore } from './storage';

export interface Clock {
  getTime(): Date;
}

export interface Haptics {
  notifySuccess(): void;
  notifyError(): void;
  notifySelection(): void;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: Uint8Array;
}

/** Everything that the app needs from the device. An entry builds these and hands them in. */
export interface DeviceAdapters {
  apiUrl: string;
  appVersion: string;
  uses24HourClock(): boolean;
  createId(): string;
  openSystemSettings(): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Empties the memory and disk caches of downloaded images. */
  clearImageCache(): Promise<void>;
  openSocket: SocketFactory;
  clock: Clock;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  crashReporter: CrashReporter;
  pushGateway: PushGateway;
  camera: Camera;
  photoPicker: PhotoPicker;
  photoFiles: PhotoFiles;
  haptics: Haptics;
  DatePicker: DatePickerComponent;
}
