import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";
import { users } from "./users";

/** An address's live codes and its limits. They share one row, so that the row's lock puts its requests in line. */
export const addressCodes = pgTable("address_codes", {
  /** An HMAC of the address. */
  key: text().primaryKey(),
  newestDigest: text(),
  newestExpiresAt: instant(),
  earlierDigest: text(),
  earlierExpiresAt: instant(),
  /** Zero is the lock. Null before the first code and after a right guess. */
  guessesLeft: integer(),
  /** Newest first, and only as many as the limit looks at. */
  requestTimes: instant().array().notNull(),
  /** Since the last right guess. Newest first, and only as many as the limit looks at. */
  wrongGuessTimes: instant().array().notNull().default([]),
});

/** The codes that one client address has asked for, in the hour that began with its first. */
export const clientCodeCounts = pgTable("client_code_counts", {
  /** An HMAC of the client address. */
  key: text().primaryKey(),
  requests: integer().notNull(),
  endsAt: instant().notNull(),
});

export const sessions = pgTable(
  "sessions",
  {
    /** The digest of a random key that only the session's tokens hold. */
    id: text().primaryKey(),
    /** Null makes the row a tombstone: the session was signed out, or its user deleted. */
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    /** The number of the newest refresh token. */
    generation: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
