import { AWKWARD_TEXT, startCaseServer, tinyPhoto } from "@complaint-tracker/server/tests/cases/scene";
import { paddedTo } from "@complaint-tracker/server/tests/support/images";
import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { startComplaintForm } from "../complaintForm";

const server = await startCaseServer();
let kari, shop, form, submission;
beforeEach(async () => {
  [kari, shop] = [await server.signIn(), await server.addShop()];
  form = await startComplaintForm({ serverUrl: server.url, shopKey: shop.apiKey, port: 0 });
  const page = await (await fetch(form.url)).text();
  expect(page).not.toContain(shop.apiKey);
  submission = /name="submission" value="([^"]+)"/.exec(page)[1];
});
afterEach(() => form.close());

/** Sends the form as a browser does, which sends an empty file when none is chosen. */
async function submit(fields = {}, photos = [["", ""]]) {
  const typed = { submission, email: kari.email, product: "TV", purchaseDate: "", description: "Flimrer", ...fields };
  const body = new FormData();
  for (const [name, value] of Object.entries(typed)) body.set(name, value);
  for (const [name, bytes] of photos) body.append("photos", new Blob([bytes]), name);
  const response = await fetch(form.url, { method: "POST", body });
  const page = await response.text();
  expect(page).not.toContain(shop.apiKey);
  return { status: response.status, page, alerts: page.match(/(?<=<p role="alert">)[^<]+/g) ?? [] };
}

async function casesInApp() {
  const listed = (await succeeded(kari.get("/cases"))).shops.flatMap(({ cases }) => cases);
  return Promise.all(listed.map(({ id }) => succeeded(kari.get(`/cases/${id}`))));
}

const twoPhotos = [
  ["foran.jpg", tinyPhoto],
  ["bak.jpg", tinyPhoto],
];

test("a complaint appears in the app, with its photos as the customer's first message", async () => {
  const fields = { product: AWKWARD_TEXT, purchaseDate: "2025-12-24", description: `Én\nTo ${AWKWARD_TEXT}` };
  const { status, page, alerts } = await submit({ ...fields, email: ` ${kari.email.toUpperCase()} ` }, twoPhotos);
  const [filed] = await casesInApp();
  expect([status, alerts]).toEqual([200, []]);
  expect(page).toContain(filed.reference);
  expect(filed).toMatchObject({ ...fields, status: "received", messages: [{ author: "customer", body: "" }] });
  expect(filed.attachments).toHaveLength(2);
});

test("a form that is sent again, or twice at once, stores nothing more", async () => {
  const answers = await Promise.all([submit({}, twoPhotos), submit({}, twoPhotos)]);
  const before = await server.storedRows();
  answers.push(await submit({}, twoPhotos));
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(await casesInApp()).toMatchObject([{ messages: [{}], attachments: [{}, {}] }]);
  expect(await server.storedRows()).toEqual(before);
});

test("another complaint, typed into the same form after Back, is another case", async () => {
  await submit();
  await submit({ product: "Radio", description: "Skurrer" });
  expect((await casesInApp()).map(({ title }) => title).sort()).toEqual(["Radio", "TV"]);
});

test("files that are no usable photos are named, and the rest arrives", async () => {
  const files = [["<i>.pdf", "%PDF-1.7"], ["stor.jpg", paddedTo(tinyPhoto, 11 * 2 ** 20)], twoPhotos[0]];
  const { alerts } = await submit({}, files);
  expect(alerts).toEqual([expect.stringContaining("&#60;i&#62;.pdf"), expect.stringContaining("stor.jpg")]);
  expect(await casesInApp()).toMatchObject([{ attachments: [{}] }]);
});

test.each([
  ["e-postadressen", { email: "kari@gmail,com" }],
  ["hvilken vare", { product: " " }],
  ["Kjøpsdato", { purchaseDate: "2999-01-01" }],
  ["høyst 10 bilder", {}, Array(11).fill(twoPhotos[0])],
])("a fault is named (%s), and the form comes back with what was typed, as text", async (words, fields, photos?) => {
  const { status, page, alerts } = await submit({ description: "</textarea><script>", ...fields }, photos);
  expect([status, alerts]).toEqual([400, [expect.stringMatching(new RegExp(words, "i"))]]);
  expect(page).toContain(">&#60;/textarea&#62;&#60;script&#62;</textarea>");
  expect(await casesInApp()).toEqual([]);
});

test("when the tracker refuses the shop's key, the customer keeps the text and is asked to try again", async () => {
  const logged = vi.spyOn(console, "error").mockReturnValue();
  onTestFinished(() => logged.mockRestore());
  await succeeded(server.operator.post(`/operator/shops/${shop.id}/key`));
  const { status, page, alerts } = await submit();
  expect([status, alerts]).toEqual([502, [expect.stringContaining("Prøv igjen")]]);
  expect(page).toContain(">Flimrer</textarea>");
  expect(logged).toHaveBeenCalledWith(expect.stringContaining("unauthenticated"));
});

test("a form that cannot be read gets a page, not a stack", async () => {
  const headers = { "content-type": "multipart/form-data; boundary=x" };
  const response = await fetch(form.url, { method: "POST", headers, body: "--x\r\nbroken" });
  expect([response.status, await response.text()]).toEqual([400, expect.stringContaining("kunne ikke lese skjemaet")]);
});
