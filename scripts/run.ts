import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";

/** Keeps Expo's command line from calling its maker or reading a developer's .env file. */
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_DOTENV: "1" };

/** Runs a shell command on this terminal, and rejects unless it succeeds. `env` adds to the environment. */
export async function run(command: string, { env, ...options }: SpawnOptions = {}): Promise<void> {
  const child = spawn(command, { shell: true, stdio: "inherit", env: { ...process.env, ...env }, ...options });
  const [code] = await once(child, "exit");
  if (code !== 0) throw new Error(`Failed: ${command}`);
}
