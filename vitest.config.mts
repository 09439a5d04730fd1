import { defaultExclude, defineConfig } from "vitest/config";

const BUNDLE_TESTS = "test/bundles/*.test.ts";

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: "unit",
          // Files ending in .test.tsx render screens and run under Jest; .spec.ts files run in Chromium.
          include: ["{apps,packages,dev,test}/**/*.test.ts"],
          exclude: [...defaultExclude, BUNDLE_TESTS],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      // Run by itself, because Metro takes every core.
      { test: { name: "bundles", include: [BUNDLE_TESTS], testTimeout: 60_000 } },
    ],
  },
});
