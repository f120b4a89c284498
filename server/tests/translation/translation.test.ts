import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { libreTranslator } from "../../translation/libreTranslate";
import { AWKWARD_TEXT, startCaseServer, tinyPhoto } from "../cases/scene";
import { GERMAN, startLibreTranslateDouble } from "../support/libreTranslateDouble";

const API_KEY = "key-of-the-operator";
const NORWEGIAN = "Kan du sende oss et bilde av skaden?";
const engine = await startLibreTranslateDouble({ apiKey: API_KEY, basePath: "/engine" });
afterAll(engine.close);
const server = await startCaseServer({ translator: libreTranslator(`${engine.url}/`, API_KEY) });
const { kari, shop, filed, history } = await server.openCase();
beforeEach(() => void (engine.requests.length = 0));

const asKariWith = async (translator) => (await server.addInstance({ translator })).withToken(kari.session.accessToken);
const shopWrites = async (text = NORWEGIAN) => (await shop.reply(filed.id, text)).id;
const translate = async (id, target = "de", as = kari) => (await as.post(`/messages/${id}/translate`, { target })).body;
const IN_GERMAN = { text: GERMAN[NORWEGIAN], detectedLanguage: "nb" };
const UNAVAILABLE = { status: 503, code: "translation_unavailable" };

test("the languages are the engine's", async () => {
  const { languages } = await succeeded(kari.get("/translation/languages"));
  expect(languages).toEqual(expect.arrayContaining(["nb", "de", "pt-BR", "zh-Hans"]));
  expect(languages.length).toBeGreaterThan(30);
});

test("the engine gets the text alone, with its source named, only on request, and the original stays", async () => {
  const id = await shopWrites();
  await history();
  expect(engine.requests).toEqual([]);
  const shopsView = await shop.readCase(filed.id);
  expect(await translate(id)).toEqual(IN_GERMAN);
  expect(engine.requests).toEqual([{ q: NORWEGIAN, source: "nb", target: "de", format: "text", api_key: API_KEY }]);
  expect((await history()).messages.at(-1)).toMatchObject({ id, body: NORWEGIAN, language: "nb" });
  expect(await shop.readCase(filed.id)).toEqual(shopsView);
});

test("a translation is kept for each message and language, for every instance, and outlives the engine", async () => {
  const [first, second] = [await shopWrites(), await shopWrites("Vi sender deg en ny vare i morgen.")];
  for (const answer of await Promise.all([1, 2, 3].map(() => translate(first)))) expect(answer).toEqual(IN_GERMAN);
  expect((await translate(first, "pt-BR")).text).toBe(`[nb>pt-BR] ${NORWEGIAN}`);
  expect((await translate(second)).text).toBe("[nb>de] Vi sender deg en ny vare i morgen.");

  const stopped = await startLibreTranslateDouble();
  await stopped.close();
  const elsewhere = await asKariWith(libreTranslator(stopped.url));
  expect(await translate(first, "de", elsewhere)).toEqual(IN_GERMAN);
  expect(await translate(first, "fr", elsewhere)).toMatchObject(UNAVAILABLE);
  expect((await elsewhere.get("/translation/languages")).body).toMatchObject(UNAVAILABLE);
});

test("markup, quotes, emoji and line breaks go to the engine and back as text", async () => {
  const text = `Vi har mottatt saken din og ser på den nå.\n\n${AWKWARD_TEXT}`;
  const id = await shopWrites(text);
  for (const answer of [await translate(id), await translate(id)]) expect(answer.text).toBe(`[nb>de] ${text}`);
  expect(engine.requests).toHaveLength(1);
});

test("a message in the target language, or of photos alone, comes back without the engine", async () => {
  const english = "We have received your complaint and will look into it.";
  expect(await translate(await shopWrites(), "nb")).toEqual({ text: NORWEGIAN, detectedLanguage: "nb" });
  expect(await translate(await shopWrites(english), "en")).toEqual({ text: english, detectedLanguage: "en" });
  const photo = await succeeded(shop.upload(`/shop/cases/${filed.id}/attachments`, tinyPhoto));
  expect((await translate((await shop.reply(filed.id, "", { attachmentIds: [photo.id] })).id)).text).toBe("");
  expect(engine.requests).toEqual([]);
});

test("with no engine there are no languages and no translation", async () => {
  const as = await asKariWith(null);
  expect((await as.get("/translation/languages")).body).toEqual({ languages: [] });
  expect(await translate(await shopWrites(), "de", as)).toMatchObject(UNAVAILABLE);
});

test("a case that is erased while the engine works keeps no translation", async () => {
  const { id: caseId } = await shop.fileCase(kari.email);
  const { id } = await shop.reply(caseId, NORWEGIAN);
  engine.beforeNext(() => shop.delete(`/shop/cases/${caseId}`));
  expect(await translate(id)).toMatchObject({ status: 404 });
  expect((await server.storedRows()).join()).not.toContain(id);
});

describe("the answer is 503, nothing is kept or logged, and the next try works, when the engine", () => {
  async function expectFailure(as = kari) {
    const id = await shopWrites();
    const problem = await translate(id, "de", as);
    expect(problem).toMatchObject(UNAVAILABLE);
    expect(JSON.stringify([problem, server.logLines])).not.toMatch(new RegExp(`skaden|${API_KEY}`));
    expect(await translate(id)).toEqual(IN_GERMAN);
  }

  test.each([400, 403, 429, 500])("answers %i, quoting the message", (status) => {
    engine.failNext(status, NORWEGIAN);
    return expectFailure();
  });

  test.each([
    ["answers with a page", (response) => response.writeHead(200).end(`<html>${NORWEGIAN}</html>`)],
    ["answers with no translation", (_response, answer) => answer(200, { translatedText: "" })],
    ["answers with a NUL", (_response, answer) => answer(200, { translatedText: "a\0b" })],
    ["drops the connection", (response) => response.destroy()],
  ])("%s", (_name, intercept) => {
    engine.beforeNext(intercept);
    return expectFailure();
  });

  test.each([
    ["never answers", () => new Promise(() => {})],
    ["stops in the middle of its answer", (response) => response.writeHead(200).write('{"translatedText":"K')],
  ])("%s", async (_name, intercept) => {
    const stalling = await startLibreTranslateDouble();
    onTestFinished(stalling.close);
    stalling.beforeNext(intercept);
    await expectFailure(await asKariWith(libreTranslator(stalling.url, "", { languages: 30_000, translate: 300 })));
  });

  test("refuses the key", async () => expectFailure(await asKariWith(libreTranslator(engine.url, "wrong"))));

  test("redirects, which is not followed", async () => {
    const elsewhere = await startLibreTranslateDouble();
    onTestFinished(elsewhere.close);
    engine.beforeNext((response) => response.writeHead(307, { location: `${elsewhere.url}/translate` }).end());
    await expectFailure();
    expect(elsewhere.requests).toEqual([]);
  });
});
