import { createInterface } from "node:readline";
import { parseArgs } from "node:util";
import { prepareDemo } from "@complaint-tracker/server/cli/demo/seed";
import { DEMO_EMAIL } from "@complaint-tracker/server/cli/demo/stories";
import { STAND_IN_CODE } from "./constants";
import { startStandIn } from "./index";
import { SWITCHES } from "./switches";

const { values } = parseArgs({
  options: {
    port: { type: "string", default: "3000" },
    web: { type: "string" },
    keys: { type: "string", default: ".cache/stand-in" },
  },
});
// The shops' keys go here, and never over those of the demo.
process.env.DATA_DIR = values.keys;

const standIn = await startStandIn({ port: Number(values.port), rules: { webRoot: values.web } });
await prepareDemo(standIn.parts, standIn.url);

const prompt = `Type one of ${[...SWITCHES.keys()].join(", ")} and press Enter.`;
console.log(`
  Open        ${standIn.gate.url}
  Sign in as  ${DEMO_EMAIL}, with the code ${STAND_IN_CODE}
  As a shop   DATA_DIR=${values.keys} node dist/cli.js cases list

  ${prompt} Ctrl-C stops the stand-in, which keeps nothing.`);

for await (const line of createInterface({ input: process.stdin })) {
  const word = line.trim().toLowerCase();
  const faults = SWITCHES.get(word);
  if (faults) standIn.gate.switchTo(...faults);
  console.log(faults ? `Switched to ${word}.` : prompt);
}
