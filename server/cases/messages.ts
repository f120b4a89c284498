import { randomUUID } from "node:crypto";
import type { Author, Message, ShopMessage } from "@complaint-tracker/contract";
import { and, eq } from "drizzle-orm";
import type { Database } from "../db/database";
import { messages } from "../db/schema/cases";
import type { Party } from "../http/access";
import { idConflict } from "../http/refusal";
import { queueNotification } from "../notifications/queue";
import type { Parts } from "../parts";
import { claimPhotos, sentPhotosOf } from "../photos/attachments";
import { recordEvent } from "../shops/events";
import { caseClosed, holdSignIn, lockCase } from "./lookup";
import { advanceCase, nextItemTime } from "./timeline";
import { messageView, type Stored } from "./views";

async function repeatedMessage(
  party: Party,
  tx: Database,
  id: string,
  caseId: string,
  author: Author,
): Promise<Message> {
  const [row] = await tx
    .select()
    .from(messages)
    .where(and(eq(messages.id, id), eq(messages.caseId, caseId), eq(messages.author, author)));
  if (!row) throw idConflict();
  const photos = (await sentPhotosOf(tx, caseId)).filter((photo) => photo.messageId === id);
  return messageView(
    party,
    row,
    photos.map((photo) => photo.id),
  );
}

/** Adds a message with its photos, and tells the other side. Only a shop chooses the author. */
export function addMessage(
  party: Party,
  { db, now }: Parts,
  caseId: string,
  input: Omit<ShopMessage, "author"> & { author?: Author },
): Promise<Stored<Message>> {
  const { id = randomUUID(), body, attachmentIds } = input;
  const author = party.kind === "consumer" ? "customer" : (input.author ?? "shop");

  return db.transaction(async (tx) => {
    const locked = await lockCase(party, tx, caseId);
    const at = nextItemTime(locked, now());
    const [row] = await tx
      .insert(messages)
      .values({ id, caseId, author, body, createdAt: at })
      .onConflictDoNothing()
      .returning();
    if (!row) return { created: false, record: await repeatedMessage(party, tx, id, caseId, author) };
    if (party.kind === "consumer" && locked.status === "closed") throw caseClosed();

    if (attachmentIds.length > 0) await holdSignIn(tx, locked.customerEmail);
    await claimPhotos(party, tx, caseId, id, attachmentIds);
    const advanced = await advanceCase(tx, locked, { updatedAt: at });
    if (author === "shop") await queueNotification(tx, advanced, now());
    if (party.kind === "consumer") {
      await recordEvent(tx, { shopId: locked.shopId, type: "message.created", caseId, messageId: id, at });
    }
    return { created: true, record: messageView(party, row, attachmentIds) };
  });
}
