import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    // Files ending in .test.tsx render screens and run under Jest; .spec.ts files run in Chromium.
    include: ["{apps,packages,dev,test}/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
