import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  test: {
    include: ['**/*.test.ts'],
    setupFiles: ['test/support/seed.ts'],
    testTimeout: 60_000,
    // Far from UTC and from every sample's base, so that any use of the machine's zone fails a test.
    env: { TZ: process.env.TZ ?? 'Pacific/Chatham' },
    onConsoleLog: (text) => !text.includes('Please use the `legacy` build'),
  },
});
