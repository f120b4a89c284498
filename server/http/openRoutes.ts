import { aboutSchema } from "@complaint-tracker/contract";
import { sql } from "drizzle-orm";
import * as z from "zod/mini";
import type { Parts } from "../parts";
import type { Api } from "./api";
import { unavailable } from "./refusal";

export function openRoutes(api: Api, { db, rules }: Parts): void {
  // Never rate limited, so requests that arrive together share one query.
  let check: Promise<unknown> | null = null;

  api.get(
    "/health",
    {
      config: { access: "open", rateLimit: false },
      schema: { summary: "Whether the server and its database answer", response: { 204: z.undefined() } },
    },
    async (_request, reply) => {
      check ??= db.execute(sql`select 1`).finally(() => (check = null));
      await check.catch((cause: unknown) => Promise.reject(unavailable(cause)));
      return reply.status(204).send();
    },
  );

  api.get(
    "/about",
    { config: { access: "open" }, schema: { summary: "Whom to ask about the app", response: { 200: aboutSchema } } },
    () => ({ supportEmail: rules.supportEmail }),
  );

  api.get("/openapi.json", { config: { access: "open" }, schema: { summary: "This description" } }, () =>
    api.swagger(),
  );
}
