import sharp, { type OverlayOptions } from 'sharp';

const GAP = 12;
const LABEL_HEIGHT = 34;
const BACKGROUND = '#94a3b8';

export interface LabelledPicture {
  /** Letters, digits and dashes. */
  label: string;
  file: string;
}

function drawLabel(label: string, width: number): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${LABEL_HEIGHT}">
      <text y="24" font-family="sans-serif" font-size="18" font-weight="700">${label}</text>
    </svg>`,
  );
}

/** Writes the pictures side by side, each under its label. */
export async function writeContactSheet(file: string, pictures: LabelledPicture[]): Promise<void> {
  const overlays: OverlayOptions[] = [];
  let left = GAP;
  let maxHeight = 0;

  for (const picture of pictures) {
    const { width, height } = await sharp(picture.file).metadata();

    overlays.push({ input: drawLabel(picture.label, width), left, top: 0 });
    overlays.push({ input: picture.file, left, top: LABEL_HEIGHT });
    left += width + GAP;
    maxHeight = Math.max(maxHeight, height);
  }

  const height = LABEL_HEIGHT + maxHeight + GAP;
  await sharp({ create: { width: left, height, channels: 3, background: BACKGROUND } })
    .composite(overlays)
    .toFile(file);
}
