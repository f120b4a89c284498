import { userChangeSchema, userSchema } from "@complaint-tracker/contract";
import * as z from "zod/mini";
import { consumerOf } from "../http/access";
import type { Api } from "../http/api";
import type { Parts } from "../parts";
import { changePreferences, deleteSignIn, userOf } from "./account";

export function accountRoutes(api: Api, parts: Parts): void {
  const config = { access: "consumer" } as const;

  api.get("/me", { config, schema: { summary: "Read the signed-in user", response: { 200: userSchema } } }, (request) =>
    userOf(consumerOf(request)),
  );

  api.patch(
    "/me",
    {
      config,
      schema: { summary: "Change the user's settings", body: userChangeSchema, response: { 200: userSchema } },
    },
    (request) => changePreferences(consumerOf(request), parts, request.body),
  );

  api.delete(
    "/me",
    { config, schema: { summary: "Delete the sign-in; cases stay with the shops", response: { 204: z.void() } } },
    async (request, reply) => {
      await deleteSignIn(consumerOf(request), parts);
      return reply.status(204).send();
    },
  );
}
