import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

// Tests that need no React Native. Those that do are `*.native.test.*` and run under Jest.
export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['**/__tests__/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/*.native.test.*'],
    setupFiles: ['dotenv/config'],
    env: { DOTENV_CONFIG_QUIET: 'true' },
    // More workers could exceed PostgreSQL's default limit of 100 connections.
    maxWorkers: Math.min(3, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
