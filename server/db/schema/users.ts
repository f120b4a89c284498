import { UI_LANGUAGES } from "@complaint-tracker/contract";
import { boolean, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";

export const users = pgTable("users", {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  uiLanguage: text({ enum: UI_LANGUAGES }).notNull(),
  languageChosen: boolean().notNull().default(false),
  translateTo: text().notNull(),
  notifyByEmail: boolean().notNull().default(true),
  createdAt: instant().notNull(),
});

export type UserRow = typeof users.$inferSelect;
