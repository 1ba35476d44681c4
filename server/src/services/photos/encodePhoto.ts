import {
  MAX_PHOTO_PIXELS,
  PHOTO_JPEG_QUALITY,
  PHOTO_LONG_EDGE_PIXELS,
  type PhotoSize,
} from '@prepline/contract';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';

import { ApiError } from '../../core/errors';

const THUMBNAIL_LONG_EDGE_PIXELS = 480;
// Resizing buffers hundreds of rows, so its memory grows with the width whatever the pixel count.
const MAX_INPUT_EDGE_PIXELS = 20_000;

// JPEG, PNG and WebP. libvips would also parse SVG, TIFF and others, which no camera produces.
const PHOTO_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const SIGNATURE_BYTES = 12;

// A progressive or interlaced image is decoded whole, at up to 8 bytes per pixel. Large images
// therefore wait for each other, and do not delay those that the app has already resized.
const limitLargeImages = pLimit(1);
const limitResizedImages = pLimit(2);

// Each file is read once, so the operation cache would only hold memory and file descriptors.
sharp.cache(false);

export type EncodedPhoto = Record<PhotoSize, Buffer>;

function rejectUnreadableImage(): never {
  throw new ApiError('unsupported_media_type', 'file must be a complete JPEG, PNG or WebP image');
}

async function readMetadata(filePath: string): Promise<Metadata> {
  const signature = await buffer(createReadStream(filePath, { end: SIGNATURE_BYTES - 1 }));
  if (!PHOTO_SIGNATURE.test(signature.toString('latin1'))) rejectUnreadableImage();

  return sharp(filePath, { limitInputPixels: false }).metadata().catch(rejectUnreadableImage);
}

// sharp writes no metadata unless it is asked to.
function encodeJpeg(input: string | Buffer, longEdgePixels: number): Promise<Buffer> {
  return sharp(input, { autoOrient: true, failOn: 'error' })
    .resize(longEdgePixels, longEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: PHOTO_JPEG_QUALITY * 100 })
    .toBuffer();
}

/** Converts an uploaded file to upright JPEGs without metadata. */
export async function encodePhoto(filePath: string): Promise<EncodedPhoto> {
  const { width, height } = await readMetadata(filePath);
  const longEdgePixels = Math.max(width, height);

  if (width * height > MAX_PHOTO_PIXELS || longEdgePixels > MAX_INPUT_EDGE_PIXELS) {
    throw new ApiError(
      'too_large',
      `A photo must have at most ${MAX_PHOTO_PIXELS} pixels, and ${MAX_INPUT_EDGE_PIXELS} along an edge; received ${width}×${height}`,
    );
  }

  const limit = longEdgePixels > PHOTO_LONG_EDGE_PIXELS ? limitLargeImages : limitResizedImages;
  return limit(async () => {
    const full = await encodeJpeg(filePath, PHOTO_LONG_EDGE_PIXELS).catch(rejectUnreadableImage);
    return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_LONG_EDGE_PIXELS) };
  });
}
