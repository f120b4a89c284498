import { CODE_LIMITS } from "@complaint-tracker/contract";
import { and, eq, sql } from "drizzle-orm";
import { secondsAfter } from "../clock";
import { preparedSql } from "../db/prepared";
import { addressCodes, clientCodeCounts } from "../db/schema/signIn";
import { Refusal } from "../http/refusal";
import type { Parts } from "../parts";
import { SIGN_IN_RULES } from "./rules";

/** One request for a code, as the limits know it. */
export type CountedRequest = { addressKey: string; clientKey: string; at: Date };

const { requestWindowSeconds } = SIGN_IN_RULES;
const PER_HOUR = sql.raw(String(CODE_LIMITS.perHour));
const at = sql`${sql.placeholder("at")}::timestamptz`;

/*
 * Many people share a client address, so this commit must not hold its row while the disk is flushed. It is safe all
 * the same: the code works only after a later commit, which waits for the disk and so flushes this one too.
 */
const countWithinLimits = preparedSql<
  CountedRequest & { hourAgo: Date; inAnHour: Date; clientLimit: number },
  { counted: boolean }
>(
  "count_code_request",
  sql`
    with client as (
      insert into client_code_counts as old (key, requests, ends_at)
      values (${sql.placeholder("clientKey")}, 1, ${sql.placeholder("inAnHour")})
      on conflict (key) do update set
        requests = case when old.ends_at > ${at} then old.requests + 1 else 1 end,
        ends_at = case when old.ends_at > ${at} then old.ends_at else excluded.ends_at end
      where old.ends_at <= ${at} or old.requests < ${sql.placeholder("clientLimit")}
      returning 1
    ), address as (
      insert into address_codes as old (key, request_times)
      select ${sql.placeholder("addressKey")}, array[${at}] from client
      on conflict (key) do update set request_times = (excluded.request_times || old.request_times)[:${PER_HOUR}]
      where (old.request_times[${PER_HOUR}] > ${sql.placeholder("hourAgo")}) is not true
      returning 1
    )
    select exists (select from address) as counted, set_config('synchronous_commit', 'off', true)`,
);

/** Until both the address and the client may ask again. */
async function secondsToWait({ db, rules, now }: Parts, request: CountedRequest): Promise<number> {
  const [address] = await db.select().from(addressCodes).where(eq(addressCodes.key, request.addressKey));
  const [client] = await db.select().from(clientCodeCounts).where(eq(clientCodeCounts.key, request.clientKey));
  const oldest = address?.requestTimes[CODE_LIMITS.perHour - 1];
  const freeAt = Math.max(
    oldest ? secondsAfter(oldest, requestWindowSeconds).getTime() : 0,
    client && client.requests >= rules.codesPerIpPerHour ? client.endsAt.getTime() : 0,
  );
  return Math.max(1, Math.ceil((freeAt - now().getTime()) / 1000));
}

/** Counts the request before its mail is sent, so that parallel requests cannot pass a limit together. */
export async function countRequest(parts: Parts, request: CountedRequest): Promise<void> {
  const [result] = await countWithinLimits(parts.db, {
    ...request,
    hourAgo: secondsAfter(request.at, -requestWindowSeconds),
    inAnHour: secondsAfter(request.at, requestWindowSeconds),
    clientLimit: parts.rules.codesPerIpPerHour,
  });
  if (result?.counted) return;
  const retryAfterSeconds = await secondsToWait(parts, request);
  throw new Refusal("rate_limited", "Too many codes have been requested.", { retryAfterSeconds });
}

/** Takes back a request whose mail could not be handed over. */
export async function uncountRequest({ db }: Parts, request: CountedRequest): Promise<void> {
  const times = addressCodes.requestTimes;
  // By position, since another request may have come in the same millisecond.
  const position = sql`array_position(${times}, ${request.at.toISOString()})`;
  await db
    .update(addressCodes)
    .set({ requestTimes: sql`${times}[:${position} - 1] || ${times}[${position} + 1:]` })
    .where(and(eq(addressCodes.key, request.addressKey), sql`${position} is not null`));
  await db
    .update(clientCodeCounts)
    .set({ requests: sql`greatest(${clientCodeCounts.requests} - 1, 0)` })
    .where(eq(clientCodeCounts.key, request.clientKey));
}
