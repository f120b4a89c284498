import {
  codeGuessSchema,
  codeRequestSchema,
  codeSentSchema,
  refreshRequestSchema,
  sessionSchema,
  type CodeRequest,
} from "@complaint-tracker/contract";
import * as z from "zod/mini";
import { consumerOf } from "../http/access";
import type { Api } from "../http/api";
import type { Parts } from "../parts";
import { requestCode, type Claimant } from "./codes";
import { endSession, refreshSession } from "./sessions";
import { verifyCode } from "./verify";

function claimantOf({ email, language = "en" }: CodeRequest): Claimant {
  return { email, language };
}

export function signInRoutes(api: Api, parts: Parts): void {
  api.post(
    "/auth/code",
    {
      config: { access: "open" },
      schema: { summary: "Mail a one-time code", body: codeRequestSchema, response: { 200: codeSentSchema } },
    },
    ({ body, ip }) => requestCode(claimantOf(body), parts, ip),
  );

  api.post(
    "/auth/verify",
    {
      config: { access: "open" },
      schema: { summary: "Trade a code for a session", body: codeGuessSchema, response: { 200: sessionSchema } },
    },
    ({ body }) => verifyCode(claimantOf(body), parts, body.code),
  );

  api.post(
    "/auth/refresh",
    {
      config: { access: "open" },
      schema: { summary: "Renew a session", body: refreshRequestSchema, response: { 200: sessionSchema } },
    },
    ({ body }) => refreshSession(parts, body.refreshToken),
  );

  api.post(
    "/auth/sign-out",
    { config: { access: "consumer" }, schema: { summary: "End this device's session", response: { 204: z.void() } } },
    async (request, reply) => {
      await endSession(consumerOf(request), parts);
      return reply.status(204).send();
    },
  );
}
