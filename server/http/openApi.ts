import { problemSchema } from "@complaint-tracker/contract";
import swagger from "@fastify/swagger";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import * as z from "zod/mini";
import { version } from "../../package.json";

const bearer = (description: string) => ({ type: "http", scheme: "bearer", description }) as const;

const PROBLEM = {
  description: "A refusal or a failure. Act on its `code`.",
  content: { "application/problem+json": { schema: { $ref: "#/components/schemas/Problem" } } },
};

/** Collects the description of the routes added after it, from their schemas and their access. */
export async function describeRoutes(server: FastifyInstance, publicUrl: string): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Complaint tracker", version },
      servers: [{ url: publicUrl }],
      components: {
        schemas: { Problem: z.toJSONSchema(problemSchema, { io: "input" }) as object },
        securitySchemes: {
          consumer: bearer("The access token from POST /auth/verify."),
          shop: bearer("The shop's key."),
          operator: bearer("The server's OPERATOR_TOKEN."),
        },
      },
    },
    transform: (input) => {
      const { url, schema } = jsonSchemaTransform(input);
      const { access = "open", streamedBody } = input.route.config ?? {};
      const security = access === "open" ? [] : [{ [access]: [] }];
      const response = { ...(schema?.response as object), default: PROBLEM };
      return { url, schema: { ...schema, ...streamedBody, tags: [access], security, response } };
    },
  });
}

/* eslint-disable @typescript-eslint/consistent-type-definitions -- only an interface can extend Fastify's */
declare module "fastify" {
  interface FastifyContextConfig {
    /** Describes a body that the route reads by itself, and that therefore has no schema to validate it. */
    streamedBody?: { consumes: string[]; body: object };
  }
}
