import { index, integer, pgTable, uuid } from "drizzle-orm/pg-core";
import { cases } from "./cases";
import { instant } from "./columns";
import { users } from "./users";

/** A case with news to mail, or one that was mailed about too lately to be mailed about again. */
export const notifications = pgTable(
  "notifications",
  {
    caseId: uuid()
      .primaryKey()
      .references(() => cases.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** Messages and status changes that no mail has covered yet. */
    waiting: integer().notNull(),
    notBefore: instant().notNull(),
    /** Failed deliveries in a row. */
    failures: integer().notNull().default(0),
  },
  (table) => [index().on(table.notBefore), index().on(table.userId)],
);
