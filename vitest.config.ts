import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("app", import.meta.url)) } },
  test: {
    include: ["{contract,server,stand-in,examples,scripts}/tests/**/*.test.ts", "app/tests/simulation/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
