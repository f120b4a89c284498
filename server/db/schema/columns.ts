import { timestamp } from "drizzle-orm/pg-core";

/** Times come from the server's clock, never the database's, and match a JavaScript `Date` exactly. */
export const instant = (): ReturnType<typeof timestamp<"date">> =>
  timestamp({ withTimezone: true, precision: 3, mode: "date" });
