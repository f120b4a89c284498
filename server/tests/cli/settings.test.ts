import { resolve } from "node:path";
import { expect, test } from "vitest";
import { readSettings } from "../../cli/settings";

const NEEDED = { SMTP_URL: "smtp://127.0.0.1:25", MAIL_FROM: "saker@example.com", SUPPORT_EMAIL: "hjelp@example.com" };
const read = (env) => readSettings({ ...NEEDED, ...env }, false);

test("the defaults serve this machine alone", () => {
  expect(read({})).toMatchObject({
    PORT: 3000,
    HOST: "127.0.0.1",
    PUBLIC_URL: "http://127.0.0.1:3000",
    DATA_DIR: resolve("data"),
    TRUST_PROXY: "loopback",
    CODES_PER_IP_PER_HOUR: 120,
    REQUESTS_PER_MINUTE: 1200,
  });
});

test.each([
  [{ PORT: "", DATABASE_URL: " ", S3_BUCKET: '""', DATA_DIR: "" }, {}],
  [{ PORT: " 8080\r" }, { PORT: "8080" }],
  [{ PUBLIC_URL: "\u00a0HTTPS://Saker.example/ " }, { PUBLIC_URL: "https://saker.example" }],
  [{ TRANSLATE_URL: "http://127.0.0.1:5000/lt//" }, { TRANSLATE_URL: "http://127.0.0.1:5000/lt" }],
  [{ MAIL_FROM: '"Mine saker <a@example.com>"' }, { MAIL_FROM: "Mine saker <a@example.com>" }],
  [{ DATA_DIR: "/srv/saker/ " }, { DATA_DIR: "/srv/saker" }],
])("%j reads as %j", (typed, clean) => {
  expect(read(typed)).toEqual(read(clean));
});

test.each([
  ["0.0.0.0", "http://127.0.0.1:81"],
  ["::1", "http://[::1]:81"],
])("on HOST %s, mail links to %s", (HOST, url) => {
  expect(read({ HOST, PORT: "81" }).PUBLIC_URL).toBe(url);
});

test("a quoted name in MAIL_FROM and a list of proxies are kept", () => {
  const env = { MAIL_FROM: '"Saker, Norge" <a@example.com>', TRUST_PROXY: "loopback, 10.0.0.0/8,fd00::/64" };
  expect(read(env)).toMatchObject(env);
});

test.each([
  ["PORT", "3000x"],
  ["PORT", "65536"],
  ["PUBLIC_URL", "saker.example"],
  ["PUBLIC_URL", "https://example.com/saker"],
  ["DATABASE_URL", "mysql://127.0.0.1/saker"],
  ["SMTP_URL", "127.0.0.1:25"],
  ["SMTP_URL", "smtp://user:pass#word@127.0.0.1"],
  ["SMTP_URL", "smtp://"],
  ["MAIL_FROM", "Mine saker"],
  ["SUPPORT_EMAIL", "hjelp@example,com"],
  ["SECRET", "too-short-a-value"],
  ["TRUST_PROXY", "true"],
  ["TRUST_PROXY", "10.0.0.0/33"],
  ["REQUESTS_PER_MINUTE", "-7"],
])("%s=%s is refused by name", (name, value) => {
  expect(() => read({ [name]: value })).toThrow(`${name} must`);
});

test("a refusal shows no value", () => {
  expect(() => read({ SECRET: "hemmelig", SMTP_URL: "user:hemmelig@host" })).toThrow(/^(?!.*hemmelig).*SECRET/s);
});

test("all that is missing is named at once", () => {
  expect(() => readSettings({}, false)).toThrow(/SMTP_URL.*MAIL_FROM.*SUPPORT_EMAIL/s);
  expect(() => read({ DATABASE_URL: "postgres://127.0.0.1/saker" })).toThrow(/SECRET.*OPERATOR_TOKEN/s);
  expect(() => read({ S3_BUCKET: "photos" })).toThrow(/S3_ENDPOINT.*S3_REGION.*S3_ACCESS_KEY_ID.*S3_SECRET/s);
});

test("the demo needs nothing, and keeps away from real data", () => {
  expect(readSettings({ DATA_DIR: "/srv/saker" }, true).DATA_DIR).toBe(resolve("/srv/saker/demo"));
  expect(() => readSettings({ DATABASE_URL: "postgres://127.0.0.1/saker" }, true)).toThrow(
    "DATABASE_URL must be unset",
  );
  expect(() => readSettings({ S3_BUCKET: "photos" }, true)).toThrow("S3_BUCKET must be unset");
});
