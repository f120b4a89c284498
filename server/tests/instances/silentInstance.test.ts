import { sql } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";
import { openPostgres } from "../../db/postgres";
import { isOutage } from "../../http/outage";
import { createPostgresDatabase } from "../support/testServer";

test("the locks of an instance that goes silent in a transaction are freed, and its work is undone", async () => {
  const { db, close } = await openPostgres(await createPostgresDatabase());
  onTestFinished(close);
  await db.execute(sql`create table counter as select 0 as n`);

  let increment;
  const silent = db.transaction(async (tx) => {
    await tx.execute(sql`update counter set n = 100`);
    increment = db.execute(sql`update counter set n = n + 1`).execute();
    await increment;
  });
  await expect(silent).rejects.toSatisfy(isOutage);
  await increment;
  expect((await db.execute(sql`select n from counter`)).rows).toEqual([{ n: 1 }]);
});
