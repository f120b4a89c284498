import { languageListSchema, translationRequestSchema, translationSchema } from "@complaint-tracker/contract";
import { consumerOf } from "../http/access";
import { idParams, type Api } from "../http/api";
import type { Parts } from "../parts";
import { offeredLanguages, translateMessage } from "./translations";

export function translationRoutes(api: Api, parts: Parts): void {
  const config = { access: "consumer" } as const;

  api.get(
    "/translation/languages",
    {
      config,
      schema: {
        summary: "List the languages that messages can be translated into",
        response: { 200: languageListSchema },
      },
    },
    () => offeredLanguages(parts),
  );

  api.post(
    "/messages/:id/translate",
    {
      config,
      schema: {
        summary: "Machine translate a message",
        params: idParams,
        body: translationRequestSchema,
        response: { 200: translationSchema },
      },
    },
    (request) => translateMessage(consumerOf(request), parts, request.params.id, request.body.target),
  );
}
