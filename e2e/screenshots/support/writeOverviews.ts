import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import { writeContactSheet } from './contactSheet';
import { OUTPUT_DIRECTORY } from './outputPaths';
import { OVERVIEW_VARIANTS } from './variants';

const SCENES_PER_SHEET = 5;

async function writeAreaOverviews(area: string): Promise<void> {
  const areaDirectory = path.join(OUTPUT_DIRECTORY, area);
  // A scene's own sheet is written last, so a scene that failed has none.
  const sceneNames = (await readdir(areaDirectory))
    .filter((name) => name.endsWith('.png'))
    .map((name) => path.basename(name, '.png'));

  for (const { name: variantName } of OVERVIEW_VARIANTS) {
    const pictures = sceneNames.map((label) => ({
      label,
      file: path.join(areaDirectory, label, `${variantName}.png`),
    }));

    for (let sheetNumber = 1; pictures.length > 0; sheetNumber++) {
      const file = path.join(OUTPUT_DIRECTORY, `${area}-${variantName}-${sheetNumber}.png`);
      await writeContactSheet(file, pictures.splice(0, SCENES_PER_SHEET));
    }
  }
}

/** Global teardown: writes the contact sheets that show an area's scenes side by side. */
export default async function writeOverviews(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  for (const entry of await readdir(OUTPUT_DIRECTORY, { withFileTypes: true })) {
    if (entry.isDirectory()) await writeAreaOverviews(entry.name);
  }
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
}
