import etag from "@fastify/etag";
import { accountRoutes } from "./account/routes";
import { caseRoutes } from "./cases/routes";
import { guardRoutes, type Authenticators } from "./http/access";
import type { Api } from "./http/api";
import { baseServer } from "./http/baseServer";
import { describeRoutes } from "./http/openApi";
import { openRoutes } from "./http/openRoutes";
import { requestCounter } from "./http/requestRate";
import { serveWebApp } from "./http/webApp";
import type { Parts } from "./parts";
import { photoRoutes } from "./photos/routes";
import { authenticateOperator, authenticateShop } from "./shops/authenticate";
import { shopRoutes } from "./shops/routes";
import { authenticateConsumer } from "./sign-in/authenticate";
import { signInRoutes } from "./sign-in/routes";
import { translationRoutes } from "./translation/routes";

const FEATURES = [openRoutes, signInRoutes, accountRoutes, caseRoutes, photoRoutes, shopRoutes, translationRoutes];
const WITH_ETAGS = new Set([caseRoutes, shopRoutes]);

/** Builds the server from its parts. Listening and background work are the caller's. */
export async function buildServer(parts: Parts): Promise<Api> {
  const { requestsPerMinute, publicUrl, webRoot } = parts.rules;
  const server = baseServer(parts);
  const authenticators: Authenticators = {
    consumer: (token) => authenticateConsumer(parts, token),
    shop: (token) => authenticateShop(parts, token),
    operator: (token) => authenticateOperator(parts, token),
  };
  guardRoutes(server, authenticators, await requestCounter(server, requestsPerMinute));
  await describeRoutes(server, publicUrl);
  for (const routes of FEATURES) {
    await server.register(async (api) => {
      if (WITH_ETAGS.has(routes)) await api.register(etag);
      await routes(api, parts);
    });
  }
  if (webRoot) await server.register((scope) => serveWebApp(scope, webRoot, publicUrl));
  return server;
}
