import { createHash } from "node:crypto";
import { AwsClient } from "aws4fetch";
import type { Storage } from "./storage";

export type S3Settings = {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  /** For one whole call. */
  timeoutMs?: number;
};

/** Objects in an existing bucket of any S3-compatible service, addressed by path. */
export function s3Storage({ endpoint, bucket, timeoutMs = 10_000, ...credentials }: S3Settings): Storage {
  const client = new AwsClient({ ...credentials, service: "s3" });

  /** Gives the answer's body, or null when there is no such object. */
  async function call(method: string, key: string, body?: Uint8Array): Promise<Uint8Array | null> {
    const signed = await client.sign(`${endpoint.replace(/\/+$/, "")}/${bucket}/${key}`, {
      method,
      body,
      // With its hash signed, the service refuses a body that was damaged on the way.
      headers: body && { "x-amz-content-sha256": createHash("sha256").update(body).digest("hex") },
    });
    const response = await fetch(signed, { signal: AbortSignal.timeout(timeoutMs) });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) return bytes;
    const code = /<Code>(\w+)<\/Code>/.exec(bytes.toString())?.[1] ?? `HTTP_${response.status}`;
    if (code === "NoSuchKey" && method !== "PUT") return null;
    throw Object.assign(new Error(`S3 answered ${code} to ${method}.`), { code });
  }

  return {
    put: async (key, bytes) => void (await call("PUT", key, bytes)),
    get: (key) => call("GET", key),
    remove: async (key) => void (await call("DELETE", key)),
  };
}
