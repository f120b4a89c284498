import { isIP } from "node:net";
import { canonicalEmail, readableEmail } from "@complaint-tracker/contract";
import * as z from "zod/mini";
import { dataFolder, settingOf, type Environment } from "./environment";

const S3 = ["S3_ENDPOINT", "S3_BUCKET", "S3_REGION", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"] as const;

function wholeNumber(least: number, most: number): z.ZodMiniType<number, string> {
  const inRange = (typed: string): boolean => /^\d+$/.test(typed) && Number(typed) >= least && Number(typed) <= most;
  return z.pipe(
    z.string().check(z.refine(inRange, `must be a whole number from ${least} to ${most}`)),
    z.transform(Number),
  );
}

function address(...schemes: string[]): z.ZodMiniString<string> {
  const starts = schemes.map((scheme) => `${scheme}://`);
  const isAddress = (typed: string): boolean =>
    URL.canParse(typed) && starts.some((start) => typed.toLowerCase().startsWith(start) && typed.length > start.length);
  const error = `must be a URL that starts with ${starts.join(" or ")} (percent-encode any # / or ? in a password)`;
  return z.string().check(z.refine(isAddress, { error, abort: true }));
}

function isProxy(entry: string): boolean {
  const [, host = "", bits = "1"] = /^([^/]+)(?:\/(\d+))?$/.exec(entry.trim()) ?? [];
  const longest = { 4: 32, 6: 128 }[isIP(host)] ?? 0;
  return /^(loopback|linklocal|uniquelocal)$/.test(entry.trim()) || (Number(bits) > 0 && Number(bits) <= longest);
}

const webAddress = address("https", "http").check(z.overwrite((typed) => new URL(typed).href.replace(/\/+$/, "")));
const secret = z.string().check(z.regex(/^[!-~]{32,}$/, "must be 32 or more ASCII characters, with no spaces"));
const text = z.optional(z.string());

const settingsSchema = z.object({
  PORT: z._default(wholeNumber(1, 65535), 3000),
  HOST: z._default(z.string(), "127.0.0.1"),
  PUBLIC_URL: z.optional(
    webAddress.check(z.refine((url) => url === new URL(url).origin, "must have no path, as in https://saker.example")),
  ),
  DATABASE_URL: z.optional(address("postgres", "postgresql")),
  S3_ENDPOINT: z.optional(webAddress),
  S3_BUCKET: text,
  S3_REGION: text,
  S3_ACCESS_KEY_ID: text,
  S3_SECRET_ACCESS_KEY: text,
  SMTP_URL: z.optional(address("smtps", "smtp")),
  MAIL_FROM: z._default(
    z
      .string()
      .check(
        z.refine(
          (typed) => canonicalEmail(/^[^<>\r\n]*<(.*)>$/.exec(typed)?.[1] ?? typed) !== null,
          "must be an email address, or Name <address>",
        ),
      ),
    "Mine saker <ikke-svar@example.com>",
  ),
  TRANSLATE_URL: z.optional(webAddress),
  TRANSLATE_API_KEY: text,
  SECRET: z.optional(secret),
  OPERATOR_TOKEN: z.optional(secret),
  SUPPORT_EMAIL: z._default(
    z.string().check(
      z.refine((typed) => canonicalEmail(typed) !== null, "must be an email address"),
      z.overwrite((typed) => readableEmail(canonicalEmail(typed) ?? "")),
    ),
    "hjelp@example.com",
  ),
  TRUST_PROXY: z._default(
    z
      .string()
      .check(
        z.refine(
          (typed) => typed.split(",").every(isProxy),
          "must list addresses or ranges, as in loopback,10.0.0.0/24",
        ),
      ),
    "loopback",
  ),
  CODES_PER_IP_PER_HOUR: z._default(wholeNumber(1, 1e9), 120),
  REQUESTS_PER_MINUTE: z._default(wholeNumber(1, 1e9), 1200),
  WEB_ROOT: text,
});

export type Settings = z.infer<typeof settingsSchema> & { PUBLIC_URL: string; DATA_DIR: string; localUrl: string };

/** Faults in which settings are given, whatever their values. */
function faultsOfChoice(given: Environment, demo: boolean): string[] {
  const needed = (names: readonly string[], why: string): string[] =>
    names.filter((name) => !given[name]).map((name) => `${name} is needed ${why}`);
  if (demo) {
    return ["DATABASE_URL", ...S3]
      .filter((name) => given[name])
      .map((name) => `${name} must be unset: the demo keeps its data apart`);
  }
  return [
    ...needed(["SMTP_URL", "MAIL_FROM", "SUPPORT_EMAIL"], "(serve --demo runs without it)"),
    ...(given.DATABASE_URL ? needed(["SECRET", "OPERATOR_TOKEN"], "with DATABASE_URL") : []),
    ...(S3.some((name) => given[name]) ? needed(S3, "with the other S3 settings") : []),
    ...(given.TRANSLATE_API_KEY ? needed(["TRANSLATE_URL"], "with TRANSLATE_API_KEY") : []),
  ];
}

function localUrlOf(host: string, port: number): string {
  const reachable = host === "0.0.0.0" || host === "::" ? "127.0.0.1" : host;
  return `http://${isIP(reachable) === 6 ? `[${reachable}]` : reachable}:${port}`;
}

/** Throws one error that names every bad setting. It shows no value, since many are secret. */
export function readSettings(env: Environment, demo: boolean): Settings {
  const given = Object.fromEntries(Object.keys(settingsSchema.shape).map((name) => [name, settingOf(env, name)]));
  const { data, error } = settingsSchema.safeParse(given);
  const faults = [
    ...(error?.issues ?? []).map(({ path, message }) => `${String(path[0])} ${message}`),
    ...faultsOfChoice(given, demo),
  ];
  if (!data || faults.length > 0) throw new Error(["Check the settings:", ...faults].join("\n  "));
  const localUrl = localUrlOf(data.HOST, data.PORT);
  return { ...data, localUrl, PUBLIC_URL: data.PUBLIC_URL ?? localUrl, DATA_DIR: dataFolder(env, demo) };
}
