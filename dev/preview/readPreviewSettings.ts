import { previewSettingsSchema, type PreviewSettings } from './settings';

const SETTINGS_KEY = 'previewSettings';

/** The router drops the query when it navigates, so the tab keeps its settings for a reload. */
export function readPreviewSettings(): PreviewSettings {
  const settings = previewSettingsSchema.parse({
    ...JSON.parse(sessionStorage.getItem(SETTINGS_KEY) ?? '{}'),
    ...Object.fromEntries(new URLSearchParams(location.search)),
  });

  sessionStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
  return settings;
}
