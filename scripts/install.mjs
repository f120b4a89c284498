// Installs the dependencies unless they already match the lock file. It runs first, so it imports only from Node.
import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

const read = (path) => JSON.parse(readFileSync(path, "utf8"));
const packagesOf = (lockFile) => (existsSync(lockFile) ? read(lockFile).packages : {});

const oldestNode = read("package.json").engines.node.replace(">=", "");
if (process.versions.node.localeCompare(oldestNode, "en", { numeric: true }) < 0) {
  console.error(`This project needs Node ${oldestNode} or later, and this is ${process.versions.node}.`);
  process.exit(1);
}

const installed = packagesOf("node_modules/.package-lock.json");
const isMissing = ([path, { version, optional }]) =>
  path.includes("node_modules/") && !optional && (!installed[path] || installed[path].version !== version);

if (Object.entries(packagesOf("package-lock.json")).some(isMissing)) {
  console.log("Installing dependencies…");
  // The last two flags undo what NODE_ENV=production or an enclosing `npm install --global` would pass down.
  const command = "npm install --no-save --ignore-scripts --no-audit --no-fund --include=dev --global=false";
  process.exit(spawnSync(command, { shell: true, stdio: "inherit" }).status ?? 1);
}
