import { randomUUID } from "node:crypto";
import { rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { driveApi, succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { expect, test } from "vitest";
import { quarteredPhoto } from "../support/images";
import { replyWithPhoto } from "../support/journey";
import { startLibreTranslateDouble } from "../support/libreTranslateDouble";
import { buildCli, settingsWith, startServerProcess } from "../support/serverProcess";
import { codeIn, startSmtpListener } from "../support/smtpListener";

const ADDRESS = "hemmelig.kari@example.com";
const TEXT = "Hemmelig melding om vaskemaskinen, som vi har sett på i dag.";

test("a real server logs its failures as JSON, and no address, text, code, token or key", async (t) => {
  await buildCli();
  const smtp = await startSmtpListener();
  const translator = await startLibreTranslateDouble();
  const env = {
    ...settingsWith(smtp.url),
    SECRET: "hemmelig".repeat(4),
    TRANSLATE_URL: translator.url,
    TRANSLATE_API_KEY: "hemmelig-api-key",
  };
  const server = await startServerProcess({ env });
  t.onTestFinished(() => Promise.all([server.close(), smtp.close(), translator.close()]));

  const api = driveApi(server.url, { codeFor: smtp.codeFor });
  const [shop, kari] = [await api.addShop(), await api.signIn(ADDRESS)];
  const { id } = await shop.fileCase(ADDRESS, { description: TEXT });
  await replyWithPhoto(kari, id);
  await succeeded(api.nobody.post("/auth/refresh", { refreshToken: kari.session.refreshToken }));

  await kari.get(`/cases/${ADDRESS}?token=${kari.session.accessToken}`);
  await kari.get(`/%zz${ADDRESS}`);
  await kari.post(`/cases/${id}/messages`, { id: randomUUID(), body: TEXT.repeat(100) });
  await kari.upload(`/cases/${id}/attachments`, Buffer.from(TEXT));
  await api.withToken("hemmelig-token").get("/shop/cases");
  await fetch(`${server.url}/auth/code`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: TEXT,
  });

  // Each service that the server calls now fails, and quotes what it was given.
  smtp.refused.add(ADDRESS);
  const message = await shop.reply(id, TEXT);
  translator.failNext(500, `Cannot translate ${TEXT}`);
  rmSync(join(server.dataDir, "photos"), { recursive: true });
  writeFileSync(join(server.dataDir, "photos"), "");
  const failures = [
    await api.nobody.post("/auth/code", { email: ADDRESS }),
    await kari.post(`/messages/${message.id}/translate`, { target: "de" }),
    await kari.upload(`/cases/${id}/attachments`, await quarteredPhoto()),
  ];
  expect(failures.map(({ status }) => status)).toEqual([503, 503, 503]);
  await server.printed(/"job":"mail case news"/);

  const { output } = await server.stop();
  const lines = output.trim().split("\n").map(JSON.parse);
  expect(lines.map(({ req }) => req?.route)).toEqual(
    expect.arrayContaining(["/auth/code", "/messages/:id/translate", "/cases/:id/attachments"]),
  );
  const { accessToken, refreshToken } = kari.session;
  for (const secret of ["hemmelig", "Hemmelig", accessToken, refreshToken, shop.apiKey, env.OPERATOR_TOKEN, id]) {
    expect(output).not.toContain(secret);
  }
  expect(JSON.stringify(lines.map(({ pid, ...line }) => line))).not.toMatch(
    new RegExp(`\\b${codeIn(smtp.mails[0])}\\b`),
  );
});
