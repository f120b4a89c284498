import assert from "node:assert/strict";
import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import pLimit from "p-limit";
import sharp from "sharp";
import { attachments, fileDeletions } from "../../db/schema/photos";
import { until } from "./waiting";

const sorted = (values) => [...values].sort();

/**
 * Reads the attachments' rows with every instance stopped. Files that a fault left behind are deleted five minutes
 * later, so this also brings that time forward.
 */
async function rowsAfterGrace({ instances, openDatabase, storedKeys }) {
  await Promise.all(instances.map((instance) => instance.stop()));
  const { db, close } = await openDatabase();
  await db.update(fileDeletions).set({ dueAt: new Date(0) });
  const rows = await db.select().from(attachments).finally(close);
  const storedBefore = await storedKeys();
  await Promise.all(instances.map((instance) => instance.start()));
  return { rows, storedBefore };
}

async function messagesInFeed(shop, after = "0") {
  const { events, cursor } = await succeeded(shop.get(`/shop/events?after=${after}`));
  return events.length === 0
    ? []
    : [...events.map(({ messageId }) => messageId), ...(await messagesInFeed(shop, cursor))];
}

async function checkPhoto(shop, { id, width }) {
  for (const suffix of ["", "/thumbnail"]) {
    const bytes = await succeeded(shop.get(`/shop/attachments/${id}${suffix}`));
    const { info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
    assert.equal(info.width, width, `Photo ${id} is not the one that was sent.`);
  }
}

/** Compares what the clients had acknowledged with what the shop sees, the database holds and storage keeps. */
export async function audit(deployment, { shop, clients }) {
  const replies = clients.flatMap((client) => client.replies);
  const photos = replies.flatMap((reply) => reply.photos);
  const { rows, storedBefore } = await rowsAfterGrace(deployment);

  for (const client of clients) {
    const { messages } = await shop.readCase(client.caseId);
    assert.deepEqual(
      messages.map(({ id, body, attachmentIds }) => ({ id, body, attachmentIds })),
      client.replies.map(({ message }) => message),
      "A case must hold each acknowledged reply once, in order.",
    );
  }
  assert.deepEqual(sorted(await messagesInFeed(shop)), sorted(replies.map(({ message }) => message.id)));
  assert.deepEqual(sorted(rows.map(({ id }) => id)), sorted(photos.map(({ id }) => id)));

  const named = new Set(rows.flatMap(({ objectKey }) => [objectKey, objectKey.replace(".jpg", ".thumbnail.jpg")]));
  await until("stray files are swept", async () => (await deployment.storedKeys()).every((key) => named.has(key)));
  await pLimit(4).map(photos, (photo) => checkPhoto(shop, photo));
  assert.deepEqual(sorted(await deployment.storedKeys()), sorted(named));
  return { replies: replies.length, photos: photos.length, strays: storedBefore.length - named.size };
}
