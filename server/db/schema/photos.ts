import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { cases, messages } from "./cases";
import { instant } from "./columns";

export const attachments = pgTable(
  "attachments",
  {
    id: uuid().primaryKey(),
    caseId: uuid()
      .notNull()
      .references(() => cases.id),
    /** Null while the photo is staged. */
    messageId: uuid().references(() => messages.id),
    /** Its place among the message's photos. */
    position: integer(),
    /** The user or shop that uploaded it. Null once it is sent. */
    stagedBy: uuid(),
    objectKey: text().notNull(),
    bytes: integer().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.caseId), index().on(table.messageId), index().on(table.stagedBy)],
);
