import { randomUUID } from "node:crypto";
import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { afterEach, expect, test } from "vitest";
import { deleteDueFiles } from "../../photos/files";
import { smallPhoto, startPhotoServer } from "./scene";

const server = await startPhotoServer();
const second = await server.addInstance();
const DAY = 24 * 3600;
const GRACE = 301;
const fail = () => Promise.reject(new Error("storage is down"));

afterEach(server.expectTidyStorage);

/** Runs `event` after an upload was let in and before it commits. */
function duringUpload(event) {
  server.hooks.put = (key) => key.includes("thumbnail") && event();
}

test("eight repeats at once, through two instances, store one photo", async () => {
  const { kari, path } = await server.openCase();
  const callers = [kari, second.withToken(kari.session.accessToken)];
  const id = randomUUID();
  const answers = await Promise.all(Array.from({ length: 8 }, (_, n) => callers[n % 2].upload(path, smallPhoto, id)));

  expect(answers.map(({ status }) => status).sort()).toEqual([...Array(7).fill(200), 201]);
  expect(new Set(answers.map(({ body }) => body.objectKey)).size).toBe(1);
});

test("one id sent to two cases at once goes to one of them", async () => {
  const scenes = [await server.openCase(), await server.openCase()];
  const id = randomUUID();
  const answers = await Promise.all(scenes.map(({ kari, path }) => kari.upload(path, smallPhoto, id)));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test("storage that fails halfway answers 503, the retry works, and the half is swept", async () => {
  const { kari, path } = await server.openCase();
  const id = randomUUID();
  duringUpload(fail);
  expect((await kari.upload(path, smallPhoto, id)).body).toMatchObject({ status: 503, code: "unavailable" });
  server.mendStorage();
  expect((await kari.upload(path, smallPhoto, id)).status).toBe(201);
  server.advanceClock(GRACE);
});

test("a photo that cannot be read answers 503, not 404", async () => {
  const { kari, stage } = await server.openCase();
  const { id } = await stage();
  server.hooks.get = fail;
  expect((await kari.get(`/attachments/${id}`)).body.code).toBe("unavailable");
});

test("the sweep leaves an upload in progress alone", async () => {
  const { kari, path } = await server.openCase();
  duringUpload(server.runJobs);
  expect((await kari.upload(path, smallPhoto)).status).toBe(201);
});

test("an upload so slow that its files were swept is not acknowledged", async () => {
  const { kari, path } = await server.openCase();
  duringUpload(() => {
    server.advanceClock(GRACE);
    return server.runJobs();
  });
  expect((await kari.upload(path, smallPhoto)).status).toBe(503);
});

test.each([
  ["the case closes", 409, ({ shop, caseId }) => shop.setStatus(caseId, "closed")],
  ["the shop deletes the case", 404, ({ shop, caseId }) => shop.delete(`/shop/cases/${caseId}`)],
  ["the user deletes the sign-in", 401, ({ kari }) => kari.delete("/me")],
])("an upload leaves nothing when %s meanwhile", async (_event, status, act) => {
  const scene = await server.openCase();
  duringUpload(() => act(scene));
  expect((await scene.kari.upload(scene.path, smallPhoto)).status).toBe(status);
});

test("deleting the sign-in erases staged photos and keeps sent ones", async () => {
  const { kari, stage, send } = await server.openCase();
  const [staged, sent] = [await stage(), await stage()];
  await succeeded(send([sent.id]));
  await succeeded(kari.delete("/me"));
  await server.runJobs();
  expect([staged, sent].map(({ objectKey }) => server.keys.has(objectKey))).toEqual([false, true]);
});

test("a deleted case's files are erased once, by any instance, also after storage was down", async () => {
  const { shop, caseId, stage, send } = await server.openCase();
  const photos = await Promise.all(Array.from({ length: 25 }, stage));
  await succeeded(send([photos[0].id]));
  await succeeded(shop.delete(`/shop/cases/${caseId}`));
  server.hooks.remove = fail;
  await expect(server.runJobs()).rejects.toThrow("storage is down");

  const removed = [];
  server.hooks.remove = (key) => removed.push(key);
  server.advanceClock(GRACE);
  await Promise.all([deleteDueFiles(server.parts), deleteDueFiles(second.parts)]);
  expect(removed).toHaveLength(50);
  expect(photos.filter(({ objectKey }) => server.keys.has(objectKey))).toEqual([]);
});

test("a staged photo is swept after seven days, and can then be uploaded again and sent", async () => {
  const { kari, shop, caseId, path, stage, send } = await server.openCase();
  const [staged, sent] = [await stage(), await stage()];
  await succeeded(send([sent.id]));
  server.advanceClock(7 * DAY - 600);
  await server.runJobs();
  expect(server.keys).toContain(staged.objectKey);
  server.advanceClock(600);
  await server.runJobs();
  expect(server.keys).not.toContain(staged.objectKey);

  const again = await server.signIn(kari.email);
  const reply = () => again.post(`/cases/${caseId}/messages`, { id: randomUUID(), attachmentIds: [staged.id] });
  expect((await reply()).status).toBe(422);
  await succeeded(again.upload(path, smallPhoto, staged.id));
  await succeeded(reply());
  expect((await shop.readCase(caseId)).attachments.map(({ id }) => id)).toEqual([sent.id, staged.id]);
});
