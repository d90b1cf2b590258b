import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["test/**/*.test.ts"],
    globalSetup: "test/support/global-setup.ts",
    // Each file has its own database, so files can share a worker's loaded modules.
    isolate: false,
    // The property tests send thousands of requests, and CI runs other checks beside them.
    testTimeout: 300_000,
    hookTimeout: 120_000,
  },
});
