import { sql } from "drizzle-orm";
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
    /** Which side of the case uploaded it. */
    side: text({ enum: ["consumer", "shop"] }).notNull(),
    /** The user or shop that uploaded it. Null once it is sent. */
    stagedBy: uuid(),
    objectKey: text().notNull(),
    bytes: integer().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.caseId),
    index().on(table.messageId),
    index()
      .on(table.stagedBy)
      .where(sql`staged_by is not null`),
  ],
);

/** Stored photos that no attachment names: those discarded, and those whose upload has not committed. */
export const fileDeletions = pgTable(
  "file_deletions",
  {
    objectKey: text().primaryKey(),
    dueAt: instant().notNull(),
    /** Above zero, the files may be gone already. */
    attempts: integer().notNull().default(0),
  },
  (table) => [index().on(table.dueAt)],
);
