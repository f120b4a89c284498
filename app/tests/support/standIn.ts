import { openFaultGate } from "@complaint-tracker/stand-in/faultGate";
import { driveApi, freshEmail } from "@complaint-tracker/stand-in/tests/apiDriver";

async function tellHost(order, url?, argument?) {
  const body = JSON.stringify({ order, url, argument });
  return JSON.parse(await (await fetch(process.env.STAND_IN_HOST, { method: "POST", body })).text());
}

/** This test's own stand-in, which `openStandIn` fills in before each test. */
export const standIn = {
  url: "",
  /** An address that no other test uses. */
  email: "",
  /** The app reaches the server through this fault switch. */
  gate: undefined,
  /** Calls the server past the gate, as a shop or another device would. */
  api: undefined,
  mail: () => tellHost("mail", standIn.url),
  advanceClock: (seconds) => tellHost("advanceClock", standIn.url, seconds),
  /** The next codes to be mailed, in place of the fixed one. */
  queueCodes: (...codes) => tellHost("queueCodes", standIn.url, codes),
  /** How many of the app's requests so far match a regular expression for `METHOD /path`. */
  count: (pattern) => standIn.gate.requests.filter((line) => new RegExp(pattern).test(line)).length,
};

export async function openStandIn() {
  const url = await tellHost("open");
  const codeFor = async () => (await standIn.mail()).at(-1).subject.match(/\d{6}/)[0];
  Object.assign(standIn, { url, email: freshEmail(), gate: await openFaultGate(url), api: driveApi(url, { codeFor }) });
  process.env.EXPO_PUBLIC_API_URL = standIn.gate.url;
}

export async function closeStandIn() {
  await standIn.gate.close();
  await tellHost("close", standIn.url);
}
