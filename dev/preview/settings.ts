import * as z from 'zod';

/** The `localStorage` key of the refresh token. A test signs in by writing it. */
export const REFRESH_TOKEN_KEY = 'keychain.refreshToken';

/** `ask` is a permission that the system has not prompted for yet, and that the user then grants. */
const permissionSchema = z.enum(['granted', 'ask', 'denied']).default('granted');
export type PermissionSetting = z.infer<typeof permissionSchema>;

/** The preview's query parameters; docs/development.md describes each. */
export const previewSettingsSchema = z.object({
  api: z.url().optional(),
  clock: z.enum(['12', '24']).default('24'),
  camera: z.enum(['granted', 'ask', 'denied', 'broken']).default('granted'),
  barcode: z.string().optional(),
  libraryCount: z.coerce.number<string | number>().int().min(0).default(1),
  push: permissionSchema,
  banners: z.enum(['temporary', 'persistent', 'off']).default('temporary'),
  storage: z.enum(['available', 'full']).default('available'),
});
export type PreviewSettings = z.output<typeof previewSettingsSchema>;
export type PreviewQuery = z.input<typeof previewSettingsSchema>;
