import { mkdir, open, opendir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';

import type { PhotoStore } from './photoStore';

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

// A rename survives a power loss only once its directory has been flushed.
async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export function createDirectoryPhotoStore(directory: string): PhotoStore {
  return {
    async writeFile(name, content) {
      await mkdir(directory, { recursive: true });
      await writeFileAtomic(path.join(directory, name), content, { mode: 0o640 });
      await flushDirectory(directory);
    },

    async readFile(name) {
      const handle = await open(path.join(directory, name)).catch(ignoreMissingFile);
      return handle?.createReadStream() ?? null;
    },

    deleteFile: (name) => rm(path.join(directory, name), { force: true }),

    async *listFiles() {
      const entries = await opendir(directory).catch(ignoreMissingFile);

      for await (const { name } of entries ?? []) {
        const stats = await stat(path.join(directory, name)).catch(ignoreMissingFile);
        if (stats?.isFile()) yield { name, modifiedAt: stats.mtime };
      }
    },
  };
}
