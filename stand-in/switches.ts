import type { Fault } from "./faultGate";

/** The health check keeps answering, so that the app takes the server for busy and not for gone. */
const ALL_BUT_HEALTH = "^\\w+ (?!/health$)";

/** What each word that a developer types switches the gate to. */
export const SWITCHES = new Map<string, Fault[]>([
  ["429", [{ mode: "rate_limited", matching: ALL_BUT_HEALTH, retryAfterSeconds: 90 }]],
  ["423", [{ mode: "code_locked", matching: "^POST /auth/verify" }]],
  ["5xx", [{ mode: "unavailable", matching: ALL_BUT_HEALTH }]],
  ["timeout", [{ mode: "timeout", matching: ALL_BUT_HEALTH }]],
  ["offline", [{ mode: "offline" }]],
  ["ok", []],
]);
