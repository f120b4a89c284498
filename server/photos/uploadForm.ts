import { randomUUID } from "node:crypto";
import { open, rm, type FileHandle } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { idSchema, PHOTO_LIMITS } from "@complaint-tracker/contract";
import type { FastifyRequest } from "fastify";
import { invalidField, Refusal, unavailable } from "../http/refusal";

/** An upload that has arrived whole. It takes no memory until it is read, which it may be more than once. */
type ReceivedUpload = { id: string; file: AsyncIterable<Buffer> };

/** Small pieces are collected as garbage much sooner than whole files. */
const PIECE_BYTES = 128 * 1024;

/** Room for the id, the boundaries and the part headers. */
const FORM_BYTES = PHOTO_LIMITS.bytes + 64 * 1024;
const FORM_LIMITS = { fileSize: PHOTO_LIMITS.bytes, files: 1, parts: 10, fieldSize: 1024 };

export const UPLOAD_FORM = {
  consumes: ["multipart/form-data"],
  body: {
    type: "object",
    required: ["file"],
    properties: {
      id: { type: "string", format: "uuid", description: "Makes the upload safe to repeat." },
      file: { type: "string", format: "binary", description: "A JPEG, PNG, WebP or HEIC image." },
    },
  },
};

function tooLarge(): Refusal {
  return new Refusal("too_large", `The file is over ${PHOTO_LIMITS.bytes / 2 ** 20} MB.`);
}

function badForm(): Refusal {
  return new Refusal("invalid_input", "Send one whole multipart form, with `id` and one `file`.", { field: "file" });
}

/** A file with no name, so that not even a killed server leaves an original, with its GPS tags, on the disk. */
async function openScratchFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `upload-${randomUUID()}`);
  const scratch = await open(path, "wx+", 0o600);
  await rm(path);
  return scratch;
}

async function* piecesOf(scratch: FileHandle, bytes: number): AsyncGenerator<Buffer> {
  for (let position = 0; position < bytes; position += PIECE_BYTES) {
    const piece = Buffer.alloc(Math.min(PIECE_BYTES, bytes - position));
    await scratch.read(piece, 0, piece.length, position);
    yield piece;
  }
}

async function readForm(request: FastifyRequest, scratch: FileHandle): Promise<ReceivedUpload> {
  // The parser would wait for ever on a request that ended before it began to listen.
  if (request.raw.destroyed) throw badForm();
  let givenId: unknown = randomUUID();
  let bytes: number | undefined;
  for await (const part of request.parts({ limits: FORM_LIMITS })) {
    if (part.type === "field") {
      if (part.fieldname === "id") givenId = part.value;
      continue;
    }
    if (part.fieldname !== "file") throw badForm();
    part.file.once("limit", () => part.file.destroy(tooLarge()));
    bytes = 0;
    for await (const chunk of part.file as AsyncIterable<Buffer>) {
      await scratch.appendFile(chunk).catch((cause: unknown) => Promise.reject(unavailable(cause)));
      bytes += chunk.length;
    }
  }
  if (bytes === undefined) throw invalidField("file", "required");
  const id = idSchema.safeParse(givenId).data;
  if (!id) throw new Refusal("invalid_input", "id must be a UUID.", { field: "id" });
  return { id, file: { [Symbol.asyncIterator]: () => piecesOf(scratch, bytes) } };
}

/** Receives the form and gives it to `use`. The file lasts until that settles. */
export async function withUpload<Result>(
  request: FastifyRequest,
  use: (upload: ReceivedUpload) => Promise<Result>,
): Promise<Result> {
  if (Number(request.headers["content-length"]) > FORM_BYTES) throw tooLarge();
  const scratch = await openScratchFile();
  try {
    const upload = await readForm(request, scratch).catch((error: unknown) => {
      // A client that is still sending reads the refusal only once the rest has been taken.
      request.raw.unpipe().resume();
      if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
      throw error instanceof Refusal ? error : badForm();
    });
    return await use(upload);
  } finally {
    await scratch.close();
  }
}
