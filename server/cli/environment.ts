import { join, resolve } from "node:path";
import { trimBlank } from "@complaint-tracker/contract";

export type Environment = Record<string, string | undefined>;

/** A setting without the spaces and quotes that env files leave around it. An empty one is unset. */
export function settingOf(env: Environment, name: string): string | undefined {
  return trimBlank(trimBlank(env[name] ?? "").replace(/^"([^"]*)"$|^'([^']*)'$/, "$1$2")) || undefined;
}

export function dataFolder(env: Environment, demo: boolean): string {
  return join(resolve(settingOf(env, "DATA_DIR") ?? "data"), demo ? "demo" : "");
}
