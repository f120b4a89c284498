import { eq } from "drizzle-orm";
import { cases } from "../db/schema/cases";
import type { ShopCaller } from "../http/access";
import type { Parts } from "../parts";
import { discardCasePhotos } from "../photos/attachments";
import { holdSignIn, lockCase } from "./lookup";

/** Photos need their files removed. All else that belongs to the case follows its row by cascade. */
export function eraseCase(shop: ShopCaller, { db }: Parts, caseId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const { customerEmail } = await lockCase(shop, tx, caseId);
    await holdSignIn(tx, customerEmail);
    await discardCasePhotos(tx, caseId);
    await tx.delete(cases).where(eq(cases.id, caseId));
  });
}
