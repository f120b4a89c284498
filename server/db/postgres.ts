import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { DRIZZLE_OPTIONS, MIGRATIONS, type OpenDatabase } from "./database";

const MIGRATION_LOCK = 7_301_001;

/** Connects to a PostgreSQL server and brings its schema up to date. Instances that start together take turns. */
export async function openPostgres(url: string): Promise<OpenDatabase> {
  const migrator = new pg.Client(url);
  await migrator.connect();
  try {
    await migrator.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    await migrate(drizzle(migrator), MIGRATIONS);
  } finally {
    await migrator.end();
  }
  const pool = new pg.Pool({ connectionString: url });
  return { db: drizzle(pool, DRIZZLE_OPTIONS), close: () => pool.end() };
}
