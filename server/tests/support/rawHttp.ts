import { once } from "node:events";
import { request } from "node:http";
import { buffer } from "node:stream/consumers";

/** Sends a request's headers, and leaves the body to the test. `answer` is null when the connection just ended. */
export function beginRequest(url, headers = {}, method = "POST") {
  const outgoing = request(url, { method, headers: { connection: "keep-alive", ...headers }, agent: false });
  outgoing.on("error", () => {}).flushHeaders();
  const answer = once(outgoing, "response").then(
    async ([response]) => {
      const bytes = await buffer(response);
      const isJson = response.headers["content-type"]?.includes("json");
      return { status: response.statusCode, headers: response.headers, body: isJson ? JSON.parse(bytes) : bytes };
    },
    () => null,
  );
  return { outgoing, answer };
}

/** An upload as it goes over the wire. */
export async function encodedUpload(token, file) {
  const form = new FormData();
  form.set("file", new Blob([file]), "photo.jpg");
  const encoded = new Response(form);
  const body = Buffer.from(await encoded.arrayBuffer());
  return { body, headers: { authorization: `Bearer ${token}`, "content-type": encoded.headers.get("content-type") } };
}
