import { ensureChromium } from "./chromium";
import { EXPO_ENV, run } from "./run";

type Step = () => Promise<void>;

const HAS_HERMES_COMPILER = process.arch === "x64" || process.platform === "darwin";

const command =
  (line: string): Step =>
  () =>
    run(line);

const bundleForPhones: Step = () =>
  run(`expo export -p android -p ios --output-dir .cache/phones${HAS_HERMES_COMPILER ? "" : " --no-bytecode"}`, {
    cwd: "app",
    env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: "https://saker.example" },
    stdio: ["ignore", "ignore", "inherit"],
  });

const STEPS: Record<string, Step> = {
  format: command("npm run -s check:format"),
  lint: command("npm run -s check:lint"),
  types: command("npm run -s check:types"),
  unused: command("npm run -s check:unused"),
  server: command("npm run -s test:server"),
  app: command("npm test -s -w app"),
  bundles: bundleForPhones,
  browser: () => ensureChromium().then(command("npm run -s test:browser")),
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS);
if (!chosen.every((name) => name in STEPS)) {
  console.error(`The steps are: ${Object.keys(STEPS).join(", ")}.`);
  process.exit(1);
}

const results: string[] = [];
for (const [name, step] of Object.entries(STEPS).filter(([name]) => chosen.includes(name))) {
  console.log(`\n── ${name}`);
  const started = Date.now();
  const outcome = await step().then(
    () => "passed",
    (error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
      return "FAILED";
    },
  );
  results.push(`${outcome}  ${name} (${Math.round((Date.now() - started) / 1000)} s)`);
}
console.log(`\n${results.join("\n")}`);
