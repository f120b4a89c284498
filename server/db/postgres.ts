import type { Socket } from "node:net";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { DRIZZLE_OPTIONS, MIGRATIONS, type OpenDatabase } from "./database";

const MIGRATION_LOCK = 7_301_001;
const CONNECT_TIMEOUT_MS = 5000;
/** Longer than the pool keeps an idle connection, so only one in use can be this silent. */
const SILENCE_TIMEOUT_MS = 15_000;
/**
 * An instance that loses its network in a transaction leaves locks that PostgreSQL would keep for hours, and whoever
 * waits for them would keep a connection each. These have it end both.
 */
const SERVER_TIMEOUTS_MS = { idle_in_transaction_session_timeout: 10_000, statement_timeout: 12_000 };

/** A pool that drops each connection that breaks or goes silent, and so recovers by itself. */
function selfHealingPool(url: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    ...SERVER_TIMEOUTS_MS,
  });
  const inUse = new WeakSet<pg.PoolClient>();
  pool.on("acquire", (client) => inUse.add(client));
  pool.on("release", (_error, client) => inUse.delete(client));
  // The pool has already dropped the idle connection that this tells of.
  pool.on("error", () => {});
  pool.on("connect", (client) => {
    const socket = (client as pg.PoolClient & pg.Client).connection.stream as Socket;
    socket.setTimeout(SILENCE_TIMEOUT_MS, () => socket.destroy());
    client.on("error", () => {
      if (!inUse.has(client)) return;
      // Drizzle never releases a connection whose BEGIN failed, and would release any other a second time.
      client.release(true);
      client.release = () => {};
    });
  });
  return pool;
}

/** Connects to a PostgreSQL server and brings its schema up to date. Instances that start together take turns. */
export async function openPostgres(url: string): Promise<OpenDatabase> {
  const migrator = new pg.Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  await migrator.connect();
  try {
    await migrator.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    await migrate(drizzle(migrator), MIGRATIONS);
  } finally {
    await migrator.end();
  }
  const pool = selfHealingPool(url);
  return { db: drizzle(pool, DRIZZLE_OPTIONS), close: () => pool.end() };
}
