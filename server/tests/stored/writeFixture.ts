/** Writes this version's data folder as a fixture, with calls whose answers later versions must repeat. */
import { execFileSync } from "node:child_process";
import { createHash, randomUUID } from "node:crypto";
import { readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants } from "node:zlib";
import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { sql } from "drizzle-orm";
import manifest from "../../../package.json";
import { quarteredPhoto } from "../support/images";
import { replyWithPhoto } from "../support/journey";
import { temporaryFolder } from "../support/serverProcess";
import { FIXTURES, serveDataFolder } from "./dataFolder";

const time = new Date().toISOString();
const folder = await temporaryFolder();
const server = await serveDataFolder(folder, time);

const shop = await server.addShop();
const kari = await server.signIn("kari@blåbær.example", "nb");
await succeeded(kari.patch("/me", { uiLanguage: "en", translateTo: "de" }));
const { id } = await shop.fileCase(kari.email, { purchaseDate: "2025-02-28" });
const question = await shop.reply(id, "Kan du sende oss et bilde av typeskiltet på maskinen?");
await succeeded(kari.post(`/cases/${id}/read`, {}));
await shop.setStatus(id, "awaiting_customer", "Vi venter på bilde.");
const photoId = await replyWithPhoto(kari, id);
const staged = await succeeded(kari.upload(`/cases/${id}/attachments`, await quarteredPhoto()));
await succeeded(kari.post("/cases", { id: randomUUID(), shopId: shop.id, description: "Tørketrommelen piper også." }));
await succeeded(server.nobody.post("/auth/code", { email: "ola@example.com" }));

const { accessToken, refreshToken } = kari.session;
const calls = [];
for (const [token, method, path, body] of [
  [accessToken, "GET", "/me"],
  [accessToken, "POST", `/messages/${question.id}/translate`, { target: "de" }],
  [accessToken, "GET", "/cases"],
  [accessToken, "GET", `/cases/${id}`],
  [accessToken, "GET", `/attachments/${photoId}/thumbnail`],
  [shop.apiKey, "GET", `/shop/attachments/${photoId}`],
  [shop.apiKey, "GET", "/shop/events"],
  [server.parts.rules.operatorToken, "GET", "/operator/shops"],
]) {
  const answer = await succeeded(server.withToken(token).call(method, path, body));
  const kept = Buffer.isBuffer(answer) ? { sha256: createHash("sha256").update(answer).digest("hex") } : { answer };
  calls.push({ token, method, path, body, ...kept });
}
// Most of the folder's bulk is log that a checkpoint has made needless. This leaves it in a spare segment, to drop.
await server.parts.db.execute(sql`select pg_switch_wal()`);
await server.close();
const log = join(folder, "database/pg_wal");
const [, ...spares] = readdirSync(log)
  .filter((name) => /^[0-9A-F]{24}$/.test(name))
  .sort();
for (const spare of spares) rmSync(join(log, spare));

const name = join(FIXTURES, manifest.version);
const unfinished = { caseId: id, stagedId: staged.id, codeSentTo: "ola@example.com", accessToken, refreshToken };
const archive = execFileSync("tar", ["-c", "-f", "-", "-C", folder, "."], { maxBuffer: Infinity });
const params = { [constants.BROTLI_PARAM_LGWIN]: constants.BROTLI_MAX_WINDOW_BITS };
writeFileSync(`${name}.tar.br`, brotliCompressSync(archive, { params }));
writeFileSync(`${name}.json`, `${JSON.stringify({ time, unfinished, calls }, null, 2)}\n`);
rmSync(folder, { recursive: true });
console.log(`Wrote ${name}.tar.br and ${name}.json`);
