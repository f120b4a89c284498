import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("app", import.meta.url)) } },
  test: {
    include: ["{contract,server,stand-in,examples,scripts}/tests/**/*.test.ts", "app/tests/simulation/*.test.ts"],
    // Two processes can share only PostgreSQL and S3, which `npm run test:services` starts.
    exclude: process.env.TEST_DATABASE_URL ? [] : ["server/tests/instances"],
    // An embedded database takes up to 900 MB, and most test files start one.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
