import { randomUUID } from "node:crypto";
import type { Case, StatusChange } from "@complaint-tracker/contract";
import { statusEvents } from "../db/schema/cases";
import type { ShopCaller } from "../http/access";
import { queueNotification } from "../notifications/queue";
import type { Parts } from "../parts";
import { lockCase } from "./lookup";
import { advanceCase, nextItemTime } from "./timeline";
import { caseView } from "./views";

export function changeStatus(
  shop: ShopCaller,
  { db, now }: Parts,
  caseId: string,
  { status, note }: StatusChange,
): Promise<Case> {
  return db.transaction(async (tx) => {
    const locked = await lockCase(shop, tx, caseId);
    if (locked.status === status) return caseView(locked);

    const at = nextItemTime(locked, now());
    await tx
      .insert(statusEvents)
      .values({ id: randomUUID(), caseId, from: locked.status, to: status, at, note: note || null });
    const advanced = await advanceCase(tx, locked, { status, updatedAt: at });
    await queueNotification(tx, advanced, now());
    return caseView(advanced);
  });
}
