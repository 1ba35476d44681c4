import path from 'node:path';

export const OUTPUT_DIRECTORY = path.resolve(
  process.env.SCREENSHOT_DIRECTORY || path.join(import.meta.dirname, '../output'),
);

/** Holds one picture per variant. The scene's contact sheet is beside it, with the suffix `.png`. */
export function getSceneDirectory(area: string, sceneName: string): string {
  return path.join(OUTPUT_DIRECTORY, area, sceneName.toLowerCase().replace(/[^a-z0-9]+/g, '-'));
}
