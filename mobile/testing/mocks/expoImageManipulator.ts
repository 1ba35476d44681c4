import type { MockImage } from './deviceState';
import { readFile, writeCacheImage } from './expoFileSystem';

interface Size {
  width: number;
  height: number;
}

// EXIF orientations 5 to 8 include a quarter turn.
const FIRST_TRANSPOSED_ORIENTATION = 5;

function readUprightSize(uri: string): Size {
  const image = readFile(uri);
  if (!image || image instanceof Uint8Array) throw new Error(`${uri} is not a readable image`);

  const { width, height, exifOrientation = 1 } = image;
  return exifOrientation >= FIRST_TRANSPOSED_ORIENTATION
    ? { width: height, height: width }
    : { width, height };
}

/** Like the native code, it enlarges, and it distorts when `target` has both dimensions. */
function resizeTo(size: Size, target: Partial<Size>): Size {
  const scale = target.width ? target.width / size.width : (target.height ?? 0) / size.height;

  return {
    width: target.width ?? Math.round(size.width * scale),
    height: target.height ?? Math.round(size.height * scale),
  };
}

function manipulate(uri: string) {
  const resizeTargets: Partial<Size>[] = [];

  return {
    resize(target: Partial<Size>) {
      resizeTargets.push(target);
      return this;
    },

    async renderAsync() {
      const size = resizeTargets.reduce<Size>(resizeTo, readUprightSize(uri));

      return {
        ...size,
        async saveAsync({ format, compress }: Pick<MockImage, 'format'> & { compress: number }) {
          return { ...size, uri: writeCacheImage({ ...size, format, quality: compress }) };
        },
        release: () => undefined,
      };
    },

    release: () => undefined,
  };
}

export const SaveFormat = { JPEG: 'jpeg' };
export const ImageManipulator = { manipulate };
