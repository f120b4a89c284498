import {
  caseHistorySchema,
  casePageSchema,
  caseSchema,
  eventPageSchema,
  messageSchema,
  shopCaseSchema,
  shopMessageSchema,
  statusChangeSchema,
} from "@complaint-tracker/contract";
import * as z from "zod/mini";
import { eraseCase } from "../cases/erasure";
import { fileShopCase } from "../cases/filing";
import { caseHistory } from "../cases/history";
import { casePageQuerySchema, listShopCases } from "../cases/lists";
import { addMessage } from "../cases/messages";
import { changeStatus } from "../cases/status";
import { shopOf } from "../http/access";
import { idParams, type Api } from "../http/api";
import type { Parts } from "../parts";
import { eventQuerySchema, eventsAfter } from "./events";
import { operatorRoutes } from "./operatorRoutes";

export function shopRoutes(api: Api, parts: Parts): void {
  const config = { access: "shop" } as const;

  api.post(
    "/shop/cases",
    {
      config,
      schema: {
        summary: "File a case for a customer",
        body: shopCaseSchema,
        response: { 200: caseSchema, 201: caseSchema },
      },
    },
    async (request, reply) => {
      const { created, record } = await fileShopCase(shopOf(request), parts, request.body);
      return reply.status(created ? 201 : 200).send(record);
    },
  );

  api.get(
    "/shop/cases",
    {
      config,
      schema: {
        summary: "List the shop's cases, newest first",
        querystring: casePageQuerySchema,
        response: { 200: casePageSchema },
      },
    },
    (request) => listShopCases(shopOf(request), parts, request.query),
  );

  api.get(
    "/shop/cases/:id",
    {
      config,
      schema: { summary: "Read a case with its history", params: idParams, response: { 200: caseHistorySchema } },
    },
    (request) => caseHistory(shopOf(request), parts, request.params.id),
  );

  api.post(
    "/shop/cases/:id/messages",
    {
      config,
      schema: {
        summary: "Write to the customer, or pass on what the form received",
        params: idParams,
        body: shopMessageSchema,
        response: { 200: messageSchema, 201: messageSchema },
      },
    },
    async (request, reply) => {
      const { created, record } = await addMessage(shopOf(request), parts, request.params.id, request.body);
      return reply.status(created ? 201 : 200).send(record);
    },
  );

  api.post(
    "/shop/cases/:id/status",
    {
      config,
      schema: {
        summary: "Set a case's status",
        params: idParams,
        body: statusChangeSchema,
        response: { 200: caseSchema },
      },
    },
    (request) => changeStatus(shopOf(request), parts, request.params.id, request.body),
  );

  api.delete(
    "/shop/cases/:id",
    {
      config,
      schema: {
        summary: "Erase a case with its messages and photos",
        params: idParams,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await eraseCase(shopOf(request), parts, request.params.id);
      return reply.status(204).send();
    },
  );

  api.get(
    "/shop/events",
    {
      config,
      schema: {
        summary: "Follow what customers do in the app",
        querystring: eventQuerySchema,
        response: { 200: eventPageSchema },
      },
    },
    (request) => eventsAfter(shopOf(request), parts, request.query.after),
  );

  operatorRoutes(api, parts);
}
