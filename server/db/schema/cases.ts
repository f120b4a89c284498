import { AUTHORS, CASE_STATUSES, SHOP_EVENT_TYPES } from "@complaint-tracker/contract";
import { bigint, boolean, date, index, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";
import { users } from "./users";

export const shops = pgTable("shops", {
  id: uuid().primaryKey(),
  name: text().notNull(),
  orgNumber: text().notNull().unique(),
  supportsNewCases: boolean().notNull(),
  keyHash: text().notNull().unique(),
  /** The number of the newest event in the shop's feed. */
  lastEvent: bigint({ mode: "number" }).notNull().default(0),
});

export const cases = pgTable(
  "cases",
  {
    id: uuid().primaryKey(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    customerEmail: text().notNull(),
    reference: text().notNull(),
    title: text().notNull(),
    product: text().notNull(),
    purchaseDate: date(),
    description: text().notNull(),
    status: text({ enum: CASE_STATUSES }).notNull(),
    createdAt: instant().notNull(),
    /** The time of the newest item in the case's timeline. */
    updatedAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.shopId, table.reference),
    index().on(table.customerEmail),
    index().on(table.shopId, table.createdAt, table.id),
  ],
);

export const messages = pgTable(
  "messages",
  {
    id: uuid().primaryKey(),
    caseId: uuid()
      .notNull()
      .references(() => cases.id, { onDelete: "cascade" }),
    author: text({ enum: AUTHORS }).notNull(),
    body: text().notNull(),
    language: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.caseId, table.createdAt)],
);

export const statusEvents = pgTable(
  "status_events",
  {
    id: uuid().primaryKey(),
    caseId: uuid()
      .notNull()
      .references(() => cases.id, { onDelete: "cascade" }),
    from: text({ enum: CASE_STATUSES }).notNull(),
    to: text({ enum: CASE_STATUSES }).notNull(),
    at: instant().notNull(),
    note: text(),
  },
  (table) => [index().on(table.caseId, table.at)],
);

export const readMarks = pgTable(
  "read_marks",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    caseId: uuid()
      .notNull()
      .references(() => cases.id, { onDelete: "cascade" }),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.caseId] }), index().on(table.caseId)],
);

export const translations = pgTable(
  "translations",
  {
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: "cascade" }),
    targetLanguage: text().notNull(),
    text: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.messageId, table.targetLanguage] })],
);

export const shopEvents = pgTable(
  "shop_events",
  {
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    number: bigint({ mode: "number" }).notNull(),
    type: text({ enum: SHOP_EVENT_TYPES }).notNull(),
    caseId: uuid()
      .notNull()
      .references(() => cases.id, { onDelete: "cascade" }),
    messageId: uuid(),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.shopId, table.number] }), index().on(table.caseId)],
);
