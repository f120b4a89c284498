import { SERVER_MARK_HEADER } from "@complaint-tracker/contract";
import fastify from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import * as z from "zod/mini";
import { accountRoutes } from "./account/routes";
import { caseRoutes } from "./cases/routes";
import { guardRoutes } from "./http/access";
import type { Api } from "./http/api";
import { answerError } from "./http/errors";
import { notFound } from "./http/refusal";
import type { Parts } from "./parts";
import { photoRoutes } from "./photos/routes";
import { authenticateOperator, authenticateShop } from "./shops/authenticate";
import { shopRoutes } from "./shops/routes";
import { authenticateConsumer } from "./sign-in/authenticate";
import { signInRoutes } from "./sign-in/routes";
import { translationRoutes } from "./translation/routes";

z.config(z.locales.en());

const FEATURES = [signInRoutes, accountRoutes, caseRoutes, photoRoutes, shopRoutes, translationRoutes];

/** Builds the server from its parts. Listening and background work are the caller's. */
export async function buildServer(parts: Parts): Promise<Api> {
  const server: Api = fastify({ logger: { stream: parts.log }, trustProxy: parts.rules.trustProxy });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(answerError);
  server.setNotFoundHandler(() => Promise.reject(notFound()));
  server.addHook("onRequest", async (_request, reply) => void reply.header(SERVER_MARK_HEADER, "1"));
  guardRoutes(server, {
    consumer: (token) => authenticateConsumer(parts, token),
    shop: (token) => authenticateShop(parts, token),
    operator: (token) => authenticateOperator(parts, token),
  });
  for (const routes of FEATURES) await server.register(async (api) => routes(api, parts));
  return server;
}
