// Renders the PNG files in mobile/assets/ from logo.svg. Run it with `npx tsx` after changing the logo.
import path from 'node:path';

import sharp from 'sharp';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../../mobile/assets');
const INDIGO = '#5a5ce6';
const TRANSPARENT = '#ffffff00';

interface Icon {
  fileName: string;
  sizePixels: number;
  /** The logo's width as a fraction of `sizePixels`. */
  logoScale: number;
  background: string;
}

const ICONS: Icon[] = [
  { fileName: 'icon.png', sizePixels: 1024, logoScale: 0.62, background: INDIGO },
  // Android launchers may mask everything outside the central 61% of an adaptive icon.
  { fileName: 'adaptive-icon.png', sizePixels: 1024, logoScale: 0.44, background: TRANSPARENT },
  { fileName: 'splash-icon.png', sizePixels: 1024, logoScale: 0.56, background: TRANSPARENT },
  { fileName: 'notification-icon.png', sizePixels: 96, logoScale: 0.92, background: TRANSPARENT },
];

async function renderIcon({ fileName, sizePixels, logoScale, background }: Icon): Promise<void> {
  const logoPixels = Math.round(sizePixels * logoScale);
  const logo = await sharp(path.join(ASSET_DIRECTORY, 'logo.svg'), { density: 144 })
    .trim()
    .resize(logoPixels)
    .toBuffer();

  await sharp({ create: { width: sizePixels, height: sizePixels, channels: 4, background } })
    .composite([{ input: logo }])
    .png({ palette: true })
    .toFile(path.join(ASSET_DIRECTORY, fileName));
}

await Promise.all(ICONS.map(renderIcon));
