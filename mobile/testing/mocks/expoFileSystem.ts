import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { deviceState, type MockImage } from './deviceState';

function getContainerPath(uri: string): string {
  return uri.replace(`${deviceState.containerUri}/`, '/');
}

function writeFile(uri: string, content: MockImage | Uint8Array): void {
  const filePath = getContainerPath(uri);

  if (deviceState.isDiskFull) throw new Error(`ENOSPC: no space left on device, write ${uri}`);
  if (!deviceState.directories.has(path.dirname(filePath))) {
    throw new Error(`The parent directory of ${uri} does not exist`);
  }
  deviceState.files.set(filePath, content);
}

export function readFile(uri: string): MockImage | Uint8Array | undefined {
  return deviceState.files.get(getContainerPath(uri));
}

/** Writes an image where the camera, the picker and the manipulator do, and returns its URI. */
export function writeCacheImage(image: MockImage): string {
  const { uri } = new File(Paths.cache, `${randomUUID()}.${image.format}`);

  writeFile(uri, image);
  return uri;
}

class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments
      .map((segment) => (segment instanceof Entry ? segment.uri : segment))
      .join('/');
  }

  get name(): string {
    return path.basename(this.uri);
  }
}

export class File extends Entry {
  get exists(): boolean {
    return readFile(this.uri) !== undefined;
  }

  create({ overwrite = false } = {}): void {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    writeFile(this.uri, new Uint8Array());
  }

  write(content: Uint8Array): void {
    writeFile(this.uri, content);
  }

  delete(): void {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    deviceState.files.delete(getContainerPath(this.uri));
  }

  async move(destination: File, { overwrite = false } = {}): Promise<void> {
    // A caller that does not await the move must not find the file at its destination.
    await new Promise(setImmediate);

    const content = readFile(this.uri);
    if (!content) throw new Error(`${this.uri} does not exist`);
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);

    writeFile(destination.uri, content);
    this.delete();
    this.uri = destination.uri;
  }
}

export class Directory extends Entry {
  get exists(): boolean {
    return deviceState.directories.has(getContainerPath(this.uri));
  }

  create({ idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    deviceState.directories.add(getContainerPath(this.uri));
  }

  list(): File[] {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);

    return [...deviceState.files.keys()]
      .filter((filePath) => path.dirname(filePath) === getContainerPath(this.uri))
      .map((filePath) => new File(deviceState.containerUri + filePath));
  }
}

export const Paths = {
  get cache() {
    return new Directory(deviceState.containerUri, 'cache');
  },
  get document() {
    return new Directory(deviceState.containerUri, 'document');
  },
};
