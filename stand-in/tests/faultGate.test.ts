import { afterAll, expect, test } from "vitest";
import { startStandIn } from "../index";
import { driveApi } from "./apiDriver";

const standIn = await startStandIn();
const { nobody } = driveApi(standIn.gate.url);
afterAll(standIn.close);

test.each([
  ["rate_limited", 429],
  ["code_locked", 423],
  ["unavailable", 503],
])("the switch answers %s once, then lets requests through", async (mode, status) => {
  standIn.gate.switchTo({ mode, times: 1 });
  expect(await nobody.get("/nowhere")).toMatchObject({ status, body: { code: mode } });
  expect(await nobody.get("/nowhere")).toMatchObject({ status: 404, body: { code: "not_found" } });
});

test("offline drops only the requests that match", async () => {
  standIn.gate.switchTo({ mode: "offline", matching: "^GET /cases" });
  await expect(nobody.get("/cases")).rejects.toThrow("fetch failed");
  expect((await nobody.get("/nowhere")).status).toBe(404);
});

test("timeout never answers", async () => {
  standIn.gate.switchTo({ mode: "timeout" });
  await expect(fetch(standIn.gate.url, { signal: AbortSignal.timeout(200) })).rejects.toThrow("timeout");
});
