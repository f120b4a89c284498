import {
  caseHistorySchema,
  caseListSchema,
  caseSchema,
  consumerCaseSchema,
  consumerMessageSchema,
  messageSchema,
  readMarkSchema,
} from "@complaint-tracker/contract";
import * as z from "zod/mini";
import { consumerOf } from "../http/access";
import { idParams, type Api } from "../http/api";
import type { Parts } from "../parts";
import { fileConsumerCase } from "./filing";
import { caseHistory } from "./history";
import { listConsumerCases } from "./lists";
import { addMessage } from "./messages";
import { markRead } from "./readMarks";

export function caseRoutes(api: Api, parts: Parts): void {
  const config = { access: "consumer" } as const;

  api.get(
    "/cases",
    { config, schema: { summary: "List my cases by shop, newest activity first", response: { 200: caseListSchema } } },
    (request) => listConsumerCases(consumerOf(request), parts),
  );

  api.get(
    "/cases/:id",
    {
      config,
      schema: { summary: "Read a case with its history", params: idParams, response: { 200: caseHistorySchema } },
    },
    (request) => caseHistory(consumerOf(request), parts, request.params.id),
  );

  api.post(
    "/cases",
    {
      config,
      schema: {
        summary: "File a case with a shop that I have a case with",
        body: consumerCaseSchema,
        response: { 200: caseSchema, 201: caseSchema },
      },
    },
    async (request, reply) => {
      const { created, record } = await fileConsumerCase(consumerOf(request), parts, request.body);
      return reply.status(created ? 201 : 200).send(record);
    },
  );

  api.post(
    "/cases/:id/messages",
    {
      config,
      schema: {
        summary: "Reply to the shop",
        params: idParams,
        body: consumerMessageSchema,
        response: { 200: messageSchema, 201: messageSchema },
      },
    },
    async (request, reply) => {
      const { created, record } = await addMessage(consumerOf(request), parts, request.params.id, request.body);
      return reply.status(created ? 201 : 200).send(record);
    },
  );

  api.post(
    "/cases/:id/read",
    {
      config,
      schema: {
        summary: "Mark a case as read",
        params: idParams,
        body: z.nullish(readMarkSchema),
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await markRead(consumerOf(request), parts, request.params.id, request.body?.upTo);
      return reply.status(204).send();
    },
  );
}
