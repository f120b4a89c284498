import {
  newShopSchema,
  shopChangeSchema,
  shopListSchema,
  shopSchema,
  shopWithKeySchema,
} from "@complaint-tracker/contract";
import { idParams, type Api } from "../http/api";
import type { Parts } from "../parts";
import { changeShop, listShops, registerShop, replaceShopKey } from "./register";

export function operatorRoutes(api: Api, parts: Parts): void {
  const config = { access: "operator" } as const;

  api.post(
    "/operator/shops",
    {
      config,
      schema: {
        summary: "Register a shop; its key is shown this once",
        body: newShopSchema,
        response: { 201: shopWithKeySchema },
      },
    },
    async (request, reply) => reply.status(201).send(await registerShop(parts, request.body)),
  );

  api.get("/operator/shops", { config, schema: { summary: "List the shops", response: { 200: shopListSchema } } }, () =>
    listShops(parts),
  );

  api.patch(
    "/operator/shops/:id",
    {
      config,
      schema: { summary: "Change a shop", params: idParams, body: shopChangeSchema, response: { 200: shopSchema } },
    },
    (request) => changeShop(parts, request.params.id, request.body),
  );

  api.post(
    "/operator/shops/:id/key",
    {
      config,
      schema: {
        summary: "Replace a shop's key; the old one stops working at once",
        params: idParams,
        response: { 200: shopWithKeySchema },
      },
    },
    (request) => replaceShopKey(parts, request.params.id),
  );
}
