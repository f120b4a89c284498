import { discardStagedPhotos } from "@complaint-tracker/server/photos/attachments";
import { startTestServer } from "@complaint-tracker/server/tests/support/testServer";
import { STAND_IN_CODE } from "@complaint-tracker/stand-in/constants";
import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import sharp from "sharp";

const MOST_PHOTOS = 40;

/** The stand-in with one shop, called with no socket in between. Photo number n is a JPEG n pixels wide. */
export async function startBackend() {
  const standIn = await startTestServer({ log: { write: () => {} } });
  const shop = await standIn.addShop();
  const jpegs = await Promise.all(
    Array.from({ length: MOST_PHOTOS }, (_, index) =>
      sharp({ create: { width: index + 1, height: 1, channels: 3, background: "grey" } })
        .jpeg()
        .toBuffer(),
    ),
  );

  async function call(method, url, payload?, headers = {}) {
    const answer = await standIn.server.inject({ method, url, payload, headers });
    return { status: answer.statusCode, headers: answer.headers, body: answer.body && answer.json() };
  }

  const asShop = (method, url, payload?) =>
    succeeded(call(method, `/shop${url}`, payload, { authorization: `Bearer ${shop.apiKey}` }));
  const readMine = (accessToken, url) =>
    succeeded(call("GET", url, undefined, { authorization: `Bearer ${accessToken}` }));
  let references = 0;

  return {
    shopId: shop.id,
    call,
    asShop,
    readMine,
    jpegNumber: (number) => jpegs[number - 1],
    close: standIn.close,

    async signIn(email) {
      await succeeded(call("POST", "/auth/code", { email }));
      return succeeded(call("POST", "/auth/verify", { email, code: STAND_IN_CODE }));
    },

    async fileCase(customerEmail) {
      const fields = { reference: `S-${++references}`, customerEmail, title: "Lekkasje", description: "Den lekker." };
      return (await asShop("POST", "/cases", fields)).id;
    },

    /** What the shop has of a case's messages: each one's text and photo numbers. */
    async received(caseId) {
      const { messages, attachments } = await asShop("GET", `/cases/${caseId}`);
      const numberOf = (photoId) => attachments.find(({ id }) => id === photoId).width;
      return messages.map(({ body, attachmentIds }) => ({ text: body, photos: attachmentIds.map(numberOf) }));
    },

    sweepStaged: async (accessToken) => discardStagedPhotos(standIn.parts.db, (await readMine(accessToken, "/me")).id),
  };
}
