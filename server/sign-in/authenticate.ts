import { eq, getTableColumns, sql } from "drizzle-orm";
import { oncePerDatabase } from "../db/prepared";
import { sessions } from "../db/schema/signIn";
import { users } from "../db/schema/users";
import type { Consumer } from "../http/access";
import type { Parts } from "../parts";
import { readToken } from "./tokens";

const userOfSession = oncePerDatabase((db) =>
  db
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder("sessionId")))
    .prepare("user_of_session"),
);

/** Asks the database at every request, so a session that has ended is refused at once by every instance. */
export async function authenticateConsumer(parts: Parts, token: string): Promise<Consumer | null> {
  const access = readToken(parts, "access", token);
  if (!access || access.number <= parts.now().getTime()) return null;
  const { sessionId } = access;
  const [user] = await userOfSession(parts.db).execute({ sessionId });
  return user ? { kind: "consumer", ...user, sessionId } : null;
}
