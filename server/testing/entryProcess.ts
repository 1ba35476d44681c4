import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';

export interface EntryProcess {
  child: ChildProcess;
  /** Everything written to stdout and stderr so far. */
  getOutput(): string;
  exitCode: Promise<number | null>;
}

/** Runs an entry from source with exactly the given environment, until the current test ends. */
export function spawnEntry(
  entryName: 'main' | 'createDealer',
  environment: Record<string, string>,
  commandArguments: string[] = [],
): EntryProcess {
  const entryFile = fileURLToPath(new URL(`../src/${entryName}.ts`, import.meta.url));
  const child = spawn(process.execPath, ['--import', 'tsx', entryFile, ...commandArguments], {
    env: environment,
  });
  const exitCode = once(child, 'close').then(() => child.exitCode);

  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));

  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });
  return { child, getOutput: () => output, exitCode };
}

export function waitForOutput(entry: EntryProcess, pattern: RegExp): Promise<string> {
  return vi.waitFor(
    () => {
      const match = entry.getOutput().match(pattern);
      if (!match) throw new Error(`Expected ${pattern} in the output: ${entry.getOutput()}`);
      return match[0];
    },
    { timeout: 25_000 },
  );
}
