import { problemSchema, SERVER_MARK_HEADER } from "@complaint-tracker/contract";
import type * as z from "zod/mini";
import { readDemoKeys, type DemoKeys } from "./demoKeys";
import { settingOf } from "./environment";

const TIME_LIMIT_MS = 120_000;

export type Client = {
  json: <Answer>(answer: z.ZodMiniType<Answer>, method: string, path: string, body?: object) => Promise<Answer>;
  bytes: (path: string) => Promise<Uint8Array>;
};

/** The server's refusal, worded for a person. */
export class Refused extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const SHOP_KEY = { flag: "--key", setting: "SHOP_KEY", source: '"shops add" shows a key.' };
export const OPERATOR_TOKEN = {
  flag: "--token",
  setting: "OPERATOR_TOKEN",
  source: "A server that was given none keeps its own in secrets.json, in its DATA_DIR.",
};
type SecretName = typeof SHOP_KEY;

export const URL_OPTION = ["--url <address>", "the server (default: SERVER_URL, or this machine at PORT)"] as const;

export function clientOf(url: string, secret: string, { flag, setting }: SecretName): Client {
  if (!/^https?:\/\//i.test(url) || !URL.canParse(url)) throw new Error(`${url} is not an http or https address.`);
  if (!/^[!-~]+$/.test(secret)) throw new Error(`${flag} or ${setting} holds a space or a character that no key has.`);

  async function send(method: string, path: string, body?: object): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url.replace(/\/+$/, "") + path, {
      method,
      headers: { authorization: `Bearer ${secret}`, ...(isJson && { "content-type": "application/json" }) },
      body: isJson ? JSON.stringify(body) : body,
      redirect: "manual",
      signal: AbortSignal.timeout(TIME_LIMIT_MS),
    }).catch((error: Error & { cause?: { code?: string } }) => {
      throw new Error(`No answer from ${url} (${error.cause?.code ?? error.message}). Is the server running?`);
    });
    if (!response.headers.has(SERVER_MARK_HEADER)) {
      throw new Error(`${url} answered ${response.status}, but not as a complaint-tracker server. Check the address.`);
    }
    if (response.ok) return response;
    const { code, detail } = problemSchema.parse(await response.json());
    const wrongSecret = `${url} does not accept the key. Give the right one with ${flag} or ${setting}.`;
    throw new Refused(code, code === "unauthenticated" ? wrongSecret : detail);
  }

  return {
    json: async (answer, method, path, body) => answer.parse(await (await send(method, path, body)).json()),
    bytes: async (path) => new Uint8Array(await (await send("GET", path)).arrayBuffer()),
  };
}

/** The server that the flags or settings name, or else the demo. The demo's keys go to no other address. */
export async function chooseServer(
  name: SecretName,
  flags: { url?: string; secret?: string },
): Promise<{ client: Client } | { demo: DemoKeys }> {
  const url = flags.url ?? settingOf(process.env, "SERVER_URL");
  const secret = flags.secret?.trim() ?? settingOf(process.env, name.setting);
  if (secret !== undefined) {
    return { client: clientOf(url ?? `http://127.0.0.1:${settingOf(process.env, "PORT") ?? 3000}`, secret, name) };
  }
  const demo = url === undefined && (await readDemoKeys());
  if (!demo)
    throw new Error(
      `Give ${name.flag} or set ${name.setting}. ${name.source} Only the demo, from its own folder, needs neither.`,
    );
  return { demo };
}
