import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['tests/**/*.test.ts'],
    exclude: ['tests/screens/**'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
