import { isUtf8 } from "node:buffer";
import type { FastifyInstance } from "fastify";
import { REQUEST_LIMITS } from "./limits";
import { Refusal } from "./refusal";

function isNestedDeeper(value: unknown, levels: number): boolean {
  if (typeof value !== "object" || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => isNestedDeeper(inner, levels - 1));
}

function badBody(detail: string): Refusal {
  return new Refusal("invalid_input", detail, { field: "body" });
}

export function notJson(): Refusal {
  return badBody("The body must be valid JSON, sent as application/json.");
}

/** Makes JSON the only kind of body. An empty one counts as none, and text in another encoding is refused, not garbled. */
export function parseJsonBodies(server: FastifyInstance): void {
  const parse = server.getDefaultJsonParser("error", "error");
  server.removeAllContentTypeParsers();
  // Clients such as axios and curl label an empty body as a form. A route that reads its own body refuses by itself.
  server.addContentTypeParser("*", ({ headers, routeOptions }, _body, done) => {
    const isEmpty = !headers["transfer-encoding"] && !Number(headers["content-length"]);
    done(isEmpty || routeOptions.config.streamedBody ? null : notJson());
  });
  server.addContentTypeParser<Buffer>("application/json", { parseAs: "buffer" }, (request, bytes, done) => {
    if (bytes.length === 0) return done(null, undefined);
    if (!isUtf8(bytes)) return done(badBody("The body must be encoded as UTF-8."));
    void parse(request, bytes.toString(), (error, body) => {
      const tooDeep = isNestedDeeper(body, REQUEST_LIMITS.jsonDepth);
      done(tooDeep ? badBody(`The body is nested more than ${REQUEST_LIMITS.jsonDepth} levels deep.`) : error, body);
    });
  });
}
