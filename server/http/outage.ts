/** SQLSTATEs for a lost connection, a deadlock, no room, a shutdown, failed I/O, a timeout and a standby. */
const DATABASE_STATE = /^((08|40|53|57|58)\w{3}|25006|25P03)$/;
/** ECONNREFUSED, ENOSPC and the like. */
const SYSTEM_CODE = /^E(?!RR_)[A-Z_]+$/;
/** What pg says, with no code, of a connection that it lost or never got. */
const LOST_CONNECTION = /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** Whether an error comes from something that the server stands on, and not from a fault in its own code. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = "", message, cause } = error as NodeJS.ErrnoException;
  return DATABASE_STATE.test(code) || SYSTEM_CODE.test(code) || LOST_CONNECTION.test(message) || isOutage(cause);
}
