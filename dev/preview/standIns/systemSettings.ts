import type { Permission } from './permission';
import { showSystemBanner } from './systemBanner';

/** Stands in for the settings app with a banner. A tap grants `permissions` and returns to the app. */
export function showSystemSettings(permissions: Permission[]): void {
  showSystemBanner({
    source: 'System settings',
    title: 'Settings for Prepline',
    body: 'Tap to allow the camera and notifications.',
    onPress() {
      for (const permission of permissions) permission.grant();
      document.dispatchEvent(new Event('visibilitychange'));
    },
  });
}
