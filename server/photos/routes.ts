import { attachmentSchema } from "@complaint-tracker/contract";
import multipart from "@fastify/multipart";
import * as z from "zod/mini";
import { findCase } from "../cases/lookup";
import { partyOf } from "../http/access";
import { idParams, type Api } from "../http/api";
import type { Parts } from "../parts";
import { stagePhoto } from "./staging";
import { UPLOAD_FORM, withUpload } from "./uploadForm";
import { uploadQueue } from "./uploadQueue";
import { viewPhoto } from "./viewing";

const SIDES = [
  { access: "consumer", prefix: "" },
  { access: "shop", prefix: "/shop" },
] as const;

const VIEWS = [
  { variant: "full", suffix: "", summary: "A photo" },
  { variant: "thumbnail", suffix: "/thumbnail", summary: "A photo's thumbnail" },
] as const;

const JPEG_REPLY = { content: { "image/jpeg": { schema: z.any() } } };

export async function photoRoutes(api: Api, parts: Parts): Promise<void> {
  await api.register(multipart);
  const admitUpload = uploadQueue(parts);

  for (const { access, prefix } of SIDES) {
    api.post(
      `${prefix}/cases/:id/attachments`,
      {
        config: { access, streamedBody: UPLOAD_FORM },
        schema: {
          summary: "Upload a photo, for a message to name",
          params: idParams,
          response: { 200: attachmentSchema, 201: attachmentSchema },
        },
      },
      async (request, reply) => {
        const party = partyOf(request);
        // Before the body, so that only a party to a case can take up scratch space.
        const toCase = await findCase(party, parts.db, request.params.id);
        const { attachment, isNew } = await admitUpload(party, (store) =>
          withUpload(request, ({ id, file }) => stagePhoto(party, parts, { toCase, id }, () => store(file))),
        );
        return reply.status(isNew ? 201 : 200).send(attachment);
      },
    );

    for (const { variant, suffix, summary } of VIEWS) {
      api.get(
        `${prefix}/attachments/:id${suffix}`,
        { config: { access }, schema: { summary, params: idParams, response: { 200: JPEG_REPLY } } },
        async (request, reply) => {
          const bytes = await viewPhoto(partyOf(request), parts, request.params.id, variant);
          return reply.type("image/jpeg").send(bytes);
        },
      );
    }
  }
}
