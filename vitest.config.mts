import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{assets,constants,src,server,dev,test}/**/*.test.ts'],
          exclude: ['test/{reference,release}/**', '**/node_modules/**'],
        },
      },
      { extends: true, test: { name: 'reference', include: ['test/reference/*.test.ts'] } },
      { extends: true, test: { name: 'release', include: ['test/release/*.test.ts'] } },
    ],
  },
});
