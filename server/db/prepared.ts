import type { SQL } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import { DRIZZLE_OPTIONS, type Database } from "./database";

/** Builds a prepared query once for each database, and not at each request. */
export function oncePerDatabase<Query>(prepare: (db: Database) => Query): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (db) => {
    const query = queries.get(db) ?? prepare(db);
    queries.set(db, query);
    return query;
  };
}

/** Plain SQL as a named statement, which PostgreSQL parses and plans once for each connection. */
export function preparedSql<Values extends Record<string, unknown>, Row>(
  name: string,
  statement: SQL,
): (db: Database, values: Values) => Promise<Row[]> {
  const query = new PgDialect(DRIZZLE_OPTIONS).sqlToQuery(statement);
  return async (db, values) => {
    const result = await db._.session.prepareQuery(query, undefined, name, false).execute(values);
    return (result as { rows: Row[] }).rows;
  };
}
