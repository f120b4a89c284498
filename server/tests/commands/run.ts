import { rm } from "node:fs/promises";
import { afterEach, beforeEach, vi } from "vitest";
import { casesCommand } from "../../cli/cases";
import { shopsCommand } from "../../cli/shops";
import { temporaryFolder } from "../support/serverProcess";

/** Gives each test its own DATA_DIR, and the settings that `chosen` returns in place of the machine's. */
export function isolateCommands(chosen) {
  beforeEach(async () => {
    const settings = { SERVER_URL: "", SHOP_KEY: "", OPERATOR_TOKEN: "", DATA_DIR: await temporaryFolder() };
    for (const [name, value] of Object.entries({ ...settings, ...(await chosen()) })) vi.stubEnv(name, value);
  });
  afterEach(async () => {
    await rm(process.env.DATA_DIR, { recursive: true });
    vi.unstubAllEnvs();
  });
}

/** Runs a command in this process, and gives all that it printed. A failure rejects with its message. */
async function run(command, args) {
  const lines = [];
  const spies = ["log", "error"].map((level) =>
    vi.spyOn(console, level).mockImplementation((line) => lines.push(line)),
  );
  try {
    await command.parseAsync(args, { from: "user" });
    return lines.join("\n");
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
}

export const cases = (...args) => run(casesCommand(), args);
export const shops = (...args) => run(shopsCommand(), args);
