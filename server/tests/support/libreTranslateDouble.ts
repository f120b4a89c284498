import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { fakeTranslator } from "@complaint-tracker/stand-in/memoryParts";

/** The sentences that the double really translates. Any other text comes back as `[source>target] text`. */
export const GERMAN = {
  "Vi har mottatt saken din og ser på den nå.": "Wir haben Ihren Fall erhalten und prüfen ihn jetzt.",
  "Kan du sende oss et bilde av skaden?": "Können Sie uns ein Foto des Schadens schicken?",
  "Reklamasjonen er godkjent, og du får pengene tilbake.":
    "Die Reklamation wurde anerkannt, und Sie erhalten Ihr Geld zurück.",
};

/** Answers `GET /languages` and `POST /translate` as LibreTranslate's API is documented to, on loopback. */
export async function startLibreTranslateDouble({ apiKey = undefined, basePath = "" } = {}) {
  const codes = await fakeTranslator.languages();
  const requests = [];
  const interceptors = [];

  function translate({ q, source, target, format = "text", api_key }) {
    if (apiKey && !api_key) return [400, { error: "Please contact the server operator to get an API key" }];
    if (apiKey && api_key !== apiKey) return [403, { error: "Invalid API key" }];
    const missing = Object.entries({ q, source, target }).find(([, value]) => !value);
    if (missing) return [400, { error: `Invalid request: missing ${missing[0]} parameter` }];
    const unknown = [source, target].find((code) => !codes.includes(code));
    if (unknown) return [400, { error: `${unknown} is not supported` }];
    if (!["text", "html"].includes(format)) return [400, { error: `${format} format is not supported` }];
    const german = source === "nb" && target === "de" && Object.hasOwn(GERMAN, q);
    return [200, { translatedText: german ? GERMAN[q] : `[${source}>${target}] ${q}` }];
  }

  const server = createServer(async (request, response) => {
    const answer = (status, body) =>
      response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(body));
    const route = `${request.method} ${request.url}`;
    if (route === `GET ${basePath}/languages`) {
      return answer(
        200,
        codes.map((code) => ({ code, name: code, targets: codes })),
      );
    }
    if (route !== `POST ${basePath}/translate`) return answer(404, { error: "Not Found" });
    const body = await json(request);
    requests.push(body);
    await interceptors.shift()?.(response, answer);
    if (!response.headersSent && !response.destroyed) answer(...translate(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${server.address().port}${basePath}`,
    /** The body of every `POST /translate`. */
    requests,
    /** Runs before the next translation, which is then answered as usual unless `intercept` has answered it. */
    beforeNext: (intercept) => void interceptors.push(intercept),
    failNext: (status, error = "Cannot translate text") =>
      void interceptors.push((_, answer) => answer(status, { error })),
    close: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  };
}
