import { existsSync } from "node:fs";
import { cp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { parseArgs, promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { build } from "esbuild";
import manifest from "../package.json";
import { EXPO_ENV, run } from "./run";
import { makeIfStale, sourcesIn } from "./stamps";

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|wasm|ico)$/;
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };

const common = ["package.json", "package-lock.json", "scripts/build.ts", ...sourcesIn("contract")];
const serverSources = sourcesIn("server");

async function bundleServer(): Promise<void> {
  const old = existsSync("dist") ? (await readdir("dist")).filter((name) => name !== "web") : [];
  await Promise.all(old.map((name) => rm(join("dist", name), { recursive: true })));
  // Every file lands in dist/ itself, since the server finds migrations, workers and the web app beside its own module.
  await build({
    entryPoints: [{ in: "server/cli/main.ts", out: "cli" }, ...serverSources.filter((path) => /\.worker\./.test(path))],
    entryNames: "[name]",
    outdir: "dist",
    bundle: true,
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node20",
    external: Object.keys(manifest.dependencies),
  });
  await cp("server/db/migrations", "dist/migrations", { recursive: true });
}

async function precompress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

async function exportWebApp(): Promise<void> {
  await run("expo export --platform web --output-dir .cache/web", {
    cwd: "app",
    env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: undefined },
    stdio: ["ignore", "ignore", "inherit"],
  });
  const files = (await readdir("app/.cache/web", { recursive: true })).filter((name) => COMPRESSIBLE.test(name));
  await Promise.all(files.map((name) => precompress(join("app/.cache/web", name))));
  await rm("dist/web", { recursive: true, force: true });
  await cp("app/.cache/web", "dist/web", { recursive: true });
}

const { values: only } = parseArgs({ options: { server: { type: "boolean" } } });

await makeIfStale({ name: "server", inputs: [...common, ...serverSources], output: "dist/cli.js", make: bundleServer });
if (!only.server) {
  const inputs = [...common, ...sourcesIn("app")];
  await makeIfStale({ name: "web app", inputs, output: "dist/web/index.html", make: exportWebApp });
}
