/** Serves the demo and the app to a phone on the same network. Its arguments go to `expo start`. */
import { spawn } from "node:child_process";
import { once } from "node:events";
import { settingOf } from "../server/cli/environment";
import { EXPO_ENV, run } from "./run";

const HOST = settingOf(process.env, "HOST") ?? "0.0.0.0";
const PORT = settingOf(process.env, "PORT") ?? "3000";

const demo = spawn(process.execPath, ["dist/cli.js", "serve", "--demo"], {
  env: { ...process.env, HOST, PORT },
  stdio: ["ignore", "pipe", "inherit"],
});
demo.on("exit", (code) => code && process.exit(code));
process.on("exit", () => demo.kill());
demo.stdout.pipe(process.stdout);
// Expo's QR code comes last, after the demo's own welcome.
while (!String(await once(demo.stdout, "data")).includes("Ctrl-C"));

// The app calls the machine that it was loaded from, on this port.
const flags = [HOST === "127.0.0.1" ? "--localhost" : "--lan", ...process.argv.slice(2)];
await run(`expo start ${flags.join(" ")}`, {
  cwd: "app",
  env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: undefined, EXPO_PUBLIC_API_PORT: PORT },
}).catch(() => (process.exitCode = 1));
process.exit();
