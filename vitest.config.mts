import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/**/*.test.ts', 'test/project/*.test.ts'],
    setupFiles: ['test/support/seed.ts'],
    // V8's optimising compiler for WebAssembly runs out of memory on the Swift grammar.
    execArgv: ['--liftoff-only'],
    testTimeout: 60_000,
  },
});
