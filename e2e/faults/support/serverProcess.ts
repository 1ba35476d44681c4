import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

const PRELOAD_URL = new URL('reportPeakMemory.js', import.meta.url).href;

export interface ServerProcess {
  /** Resolves once the server listens, and rejects if it exits first. */
  url: Promise<string>;
  /** Known once the process has exited after SIGTERM. */
  getPeakMemoryBytes(): number | undefined;
  /** Resolves to the exit code, which is null after SIGKILL. */
  stop(signal: 'SIGTERM' | 'SIGKILL'): Promise<number | null>;
}

export function spawnServer(entryFile: string, environment: NodeJS.ProcessEnv): ServerProcess {
  const child = spawn(process.execPath, ['--import', PRELOAD_URL, entryFile], {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const logLines = createInterface(child.stdout);
  const exitCode = new Promise<number | null>((resolve) => child.once('close', resolve));

  let peakMemoryBytes: number | undefined;
  logLines.on('line', (line) => {
    if (line.startsWith('{"peakMemoryBytes"')) ({ peakMemoryBytes } = JSON.parse(line));
  });

  const url = new Promise<string>((resolve, reject) => {
    logLines.on('line', (line) => {
      const address = /Server listening at ([^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    child.once('close', (code) => reject(new Error(`The server exited with code ${code}`)));
  });

  return {
    url,
    getPeakMemoryBytes: () => peakMemoryBytes,
    stop(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}
