/** Runs the steps named, or else those that need only Node. A failed step does not stop the rest. */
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

/** The last three need more than Node: PostgreSQL and SeaweedFS, Linux, and the npm registry. */
const ALL_STEPS: Record<string, Step> = {
  ...STEPS,
  services: command("npm run -s test:services -- server/tests"),
  faults: command("npm run -s faults -- --short"),
  package: () => ensureChromium().then(command("npm run -s test:package")),
};

const typed = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS);
const chosen = typed.includes("all") ? Object.keys(ALL_STEPS) : typed;
if (!chosen.every((name) => Object.hasOwn(ALL_STEPS, name))) {
  console.error(`The steps are: ${Object.keys(ALL_STEPS).join(", ")}, or all.`);
  process.exit(1);
}

const results: string[] = [];
for (const [name, step] of Object.entries(ALL_STEPS).filter(([name]) => chosen.includes(name))) {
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
