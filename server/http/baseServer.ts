import fastify from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import * as z from "zod/mini";
import type { Parts } from "../parts";
import type { Api } from "./api";
import { answerBrokenRequest, endSilentRequests, finishRequestsOnClose } from "./connections";
import { answerError } from "./errors";
import { ANSWER_HEADERS } from "./headers";
import { parseJsonBodies } from "./jsonBody";
import { REQUEST_LIMITS } from "./limits";
import { privateLogging } from "./log";
import { notFound } from "./refusal";

z.config(z.locales.en());

/** A server with no routes yet, which holds every request to the limits and answers every failure in the same way. */
export function baseServer({ log, rules }: Parts): Api {
  const server: Api = fastify({
    ...privateLogging(log),
    routerOptions: { ignoreTrailingSlash: true },
    trustProxy: rules.trustProxy,
    bodyLimit: REQUEST_LIMITS.jsonBytes,
    connectionTimeout: REQUEST_LIMITS.silenceSeconds * 1000,
    requestTimeout: REQUEST_LIMITS.wholeRequestSeconds * 1000,
    // Fastify's own 503 would lack our headers. A request that still arrives is served.
    return503OnClosing: false,
    clientErrorHandler: answerBrokenRequest,
    frameworkErrors: (_badPath, request, reply) => answerError(notFound(), request, reply),
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(answerError);
  server.setNotFoundHandler(() => Promise.reject(notFound()));
  server.addHook("onRequest", (_request, reply, done) => {
    reply.headers(ANSWER_HEADERS);
    done();
  });
  parseJsonBodies(server);
  endSilentRequests(server);
  finishRequestsOnClose(server);
  return server;
}
