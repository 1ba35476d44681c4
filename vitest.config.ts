import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) } },
  test: {
    include: ['{contract,server,dev,e2e,bench}/**/*.test.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
    // Each test server holds up to 12 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    expect: { poll: { timeout: 10_000 } },
  },
});
