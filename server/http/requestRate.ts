import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { Refusal } from "./refusal";

const CALLERS_REMEMBERED = 100_000;

function whoCounts({ caller, ip }: FastifyRequest): string {
  if (!caller) return `address ${normalizeIP(ip)}`;
  return caller.kind === "operator" ? caller.kind : caller.id;
}

/** Gives a function that counts a request, and refuses it past the limit. Each instance counts by itself. */
export async function requestCounter(
  server: FastifyInstance,
  perMinute: number,
): Promise<(request: FastifyRequest) => Promise<void>> {
  await server.register(rateLimit, {
    global: false,
    max: perMinute,
    keyGenerator: whoCounts,
    cache: CALLERS_REMEMBERED,
  });
  const count = server.createRateLimit();
  return async (request) => {
    const counted = await count(request);
    if (counted.isAllowed || !counted.isExceeded) return;
    throw new Refusal("rate_limited", `More than ${perMinute} requests in a minute.`, {
      retryAfterSeconds: counted.ttlInSeconds,
    });
  };
}
