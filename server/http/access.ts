import type { FastifyInstance, FastifyRequest } from "fastify";
import type { UserRow } from "../db/schema/users";
import { Refusal } from "./refusal";

export type Consumer = UserRow & { kind: "consumer"; sessionId: string };
export type ShopCaller = { kind: "shop"; id: string };
/** Either side of a case. `id` is the user's or the shop's. */
export type Party = Consumer | ShopCaller;
type Caller = Party | { kind: "operator" };

/** Who may call a route. A route that does not say is closed to all. */
export type Access = Caller["kind"] | "open";

/** For each kind of caller, what turns a bearer token into one. */
export type Authenticators = { [Kind in Caller["kind"]]: (token: string) => Promise<(Caller & { kind: Kind }) | null> };

/* eslint-disable @typescript-eslint/consistent-type-definitions -- only an interface can extend Fastify's */
declare module "fastify" {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}
/* eslint-enable @typescript-eslint/consistent-type-definitions */

export function unauthenticated(): Refusal {
  return new Refusal("unauthenticated", "The bearer token is missing, expired or not valid here.");
}

/** Names each request's caller, counts the request against that caller or else its address, and then lets it in or not. */
export function guardRoutes(
  server: FastifyInstance,
  authenticators: Authenticators,
  countRequest: (request: FastifyRequest) => Promise<void>,
): void {
  server.decorateRequest("caller", null);
  server.addHook("onRequest", async (request) => {
    const { access, rateLimit } = request.routeOptions.config;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    if (token && access && access !== "open") request.caller = await authenticators[access](token);
    if (rateLimit !== false) await countRequest(request);
    if (!request.caller && access !== "open" && !request.is404) throw unauthenticated();
  });
}

export function consumerOf({ caller }: FastifyRequest): Consumer {
  if (caller?.kind !== "consumer") throw unauthenticated();
  return caller;
}

export function shopOf({ caller }: FastifyRequest): ShopCaller {
  if (caller?.kind !== "shop") throw unauthenticated();
  return caller;
}

export function partyOf(request: FastifyRequest): Party {
  return request.caller?.kind === "shop" ? request.caller : consumerOf(request);
}
