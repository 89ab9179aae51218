import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,functions,dev}/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/dist/**', 'dev/output/**', 'dev/tests/app/**'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    silent: 'passed-only',
  },
});
