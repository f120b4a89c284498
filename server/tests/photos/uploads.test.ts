import { randomUUID } from "node:crypto";
import { PHOTO_LIMITS } from "@complaint-tracker/contract";
import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { describe, expect, test } from "vitest";
import { attachments } from "../../db/schema/photos";
import { heicPhoto, inspectPhoto, UPRIGHT } from "../support/images";
import { smallPhoto, startPhotoServer } from "./scene";

const server = await startPhotoServer();
const statusesOf = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();

test("a reply with two photos reaches the shop, in the order named, with thumbnails", async () => {
  const { kari, shop, caseId, stage, send } = await server.openCase();
  const [second, first] = [await stage(), await stage()];
  expect(first).toMatchObject({ caseId, messageId: null, mimeType: "image/jpeg", width: 96, height: 64 });
  const message = await succeeded(send([first.id, second.id]));

  expect((await shop.readCase(caseId)).attachments).toEqual(
    [first, second].map((photo) => ({ ...photo, messageId: message.id })),
  );
  const { body, headers } = await shop.get(`/shop/attachments/${first.id}`);
  expect(body).toHaveLength(first.bytes);
  expect(Object.fromEntries(headers)).toMatchObject({
    "content-type": "image/jpeg",
    "cache-control": "private, no-store",
    "x-content-type-options": "nosniff",
  });
  const thumbnail = await succeeded(kari.get(`/attachments/${first.id}/thumbnail`));
  expect((await inspectPhoto(thumbnail)).quarters).toEqual(UPRIGHT);
});

test("HEIC bytes under a JPEG's name and type are stored as a real JPEG", async () => {
  const { kari, path } = await server.openCase();
  const { id } = await succeeded(kari.upload(path, heicPhoto()));
  const stored = await inspectPhoto(await succeeded(kari.get(`/attachments/${id}`)));
  expect(stored).toMatchObject({ format: "jpeg", quarters: UPRIGHT });
});

test("the id may be left out, or follow the file", async () => {
  const { kari, path } = await server.openCase();
  const form = new FormData();
  form.set("file", new Blob([smallPhoto]));
  expect((await kari.post(path, form)).status).toBe(201);
  const id = randomUUID();
  form.set("id", id.toUpperCase());
  expect((await kari.post(path, form)).body.id).toBe(id);
});

describe("a staged photo", () => {
  test("is seen by its owner alone, and a sent one by nobody outside the case", async () => {
    const { kari, shop, caseId, path, stage, send } = await server.openCase();
    const stranger = await server.openCase();
    const [hers, its] = [await stage(), await succeeded(shop.upload(`/shop${path}`, smallPhoto))];
    expect(await statusesOf([kari.get(`/attachments/${hers.id}`), shop.get(`/shop/attachments/${its.id}`)])).toEqual([
      200, 200,
    ]);
    expect(await statusesOf([kari.get(`/attachments/${its.id}`), shop.get(`/shop/attachments/${hers.id}`)])).toEqual([
      404, 404,
    ]);
    expect((await shop.readCase(caseId)).attachments).toEqual([]);

    await succeeded(send([hers.id]));
    const outsiders = [
      stranger.kari.get(`/attachments/${hers.id}`),
      stranger.kari.get(`/attachments/${hers.id}/thumbnail`),
      stranger.shop.get(`/shop/attachments/${hers.id}`),
      stranger.kari.upload(path, smallPhoto),
      stranger.shop.upload(`/shop${path}`, smallPhoto),
    ];
    expect(await statusesOf(outsiders)).toEqual([404, 404, 404, 404, 404]);
  });

  test("cannot be named when unknown, another's, in another case or already sent, and the rest stay staged", async () => {
    const { kari, shop, path, stage, send } = await server.openCase();
    const otherCase = await shop.fileCase(kari.email);
    const [good, sent] = [await stage(), await stage()];
    await succeeded(send([sent.id]));
    const shops = await succeeded(shop.upload(`/shop${path}`, smallPhoto));
    const elsewhere = await succeeded(kari.upload(`/cases/${otherCase.id}/attachments`, smallPhoto));
    const bad = [randomUUID(), shops.id, elsewhere.id, sent.id];

    expect((await send([good.id, ...bad])).body).toMatchObject({ code: "unknown_attachment", attachmentIds: bad });
    expect((await send([good.id])).status).toBe(201);
  });

  test("goes to only one of several messages that name it at once", async () => {
    const { stage, send } = await server.openCase();
    const { id } = await stage();
    expect(await statusesOf([send([id]), send([id]), send([id])])).toEqual([201, 422, 422]);
  });

  test("counts towards 200, also when uploads to several cases arrive together", async () => {
    const { kari, shop, caseId, path, send } = await server.openCase();
    const { id: userId } = await succeeded(kari.get("/me"));
    const filler = { caseId, side: "consumer", stagedBy: userId, objectKey: "x.jpg", bytes: 1, width: 1, height: 1 };
    const rows = Array.from({ length: PHOTO_LIMITS.stagedPerOwner - 1 }, () => ({
      ...filler,
      id: randomUUID(),
      createdAt: new Date(),
    }));
    await server.parts.db.insert(attachments).values(rows);
    const others = await Promise.all([1, 2, 3, 4].map(() => shop.fileCase(kari.email)));

    const answers = await Promise.all(others.map(({ id }) => kari.upload(`/cases/${id}/attachments`, smallPhoto)));
    expect(answers.map(({ body }) => body.code).sort()).toEqual([...Array(3).fill("too_many_staged"), undefined]);
    await succeeded(send([rows[0].id]));
    expect((await kari.upload(path, smallPhoto)).status).toBe(201);
  });
});

describe("a repeated upload", () => {
  test("answers with the stored record, also once it is sent and the case has closed", async () => {
    const { kari, shop, caseId, path, stage, send } = await server.openCase();
    const photo = await stage();
    expect(await kari.upload(path, smallPhoto, photo.id)).toMatchObject({ status: 200, body: photo });
    const { id: messageId } = await succeeded(send([photo.id]));
    await shop.setStatus(caseId, "closed");

    expect(await kari.upload(path, smallPhoto, photo.id)).toMatchObject({ status: 200, body: { ...photo, messageId } });
    expect((await kari.upload(path, smallPhoto)).body.code).toBe("case_closed");
    expect((await shop.upload(`/shop${path}`, smallPhoto)).status).toBe(201);
  });

  test("is a conflict that reveals nothing when the id is another case's or the other side's", async () => {
    const { shop, path, stage, send } = await server.openCase();
    const stranger = await server.openCase();
    const { id, objectKey } = await stage();
    await succeeded(send([id]));
    for (const { body } of [
      await stranger.kari.upload(stranger.path, smallPhoto, id),
      await shop.upload(`/shop${path}`, smallPhoto, id),
    ]) {
      expect(body.code).toBe("id_conflict");
      expect(JSON.stringify(body)).not.toContain(objectKey);
    }
  });
});
