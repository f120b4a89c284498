// `npm run fixture:app` uses the app until it holds every kind of unsent work, and keeps what is then on the phone.
import { writeFileSync } from "node:fs";
import { screen, waitFor } from "@testing-library/react-native";
import { version } from "../../../package.json";
import { listWithCase, enterCase, keptFiles, pick, REPLY, send, shownIn, smallPhotos } from "../photos/scene";
import { fill, killApp, phone, press, standIn } from "../support/app";
import { readFakeFile } from "../support/photoFakes";
import { holdDecoding } from "../support/photoFakes/bitmaps";
import { disk } from "../support/photoFakes/fileSystem";
import { picker } from "../support/photoFakes/picker";

const DESCRIPTION = "Describe the fault";

const untilStored = (text) => waitFor(() => expect([...phone.storage].join()).toContain(text));

test(`writes the fixture of ${version}`, async () => {
  standIn.email = "kari+sak@example.com";
  const [refused, uploaded, compressed, ofNewCase, original] = await smallPhotos(5);
  const { shop, caseId } = await listWithCase();
  await enterCase();

  standIn.gate.switchTo(
    { mode: 413, matching: "attachments", times: 1 },
    { mode: "offline", matching: "/messages|^POST /cases$" },
  );
  await pick([refused]);
  await send("Avvist");
  await shownIn("Avvist", /too large/);
  await pick([uploaded]);
  await send("Lastet opp");
  await untilStored("objectKey");
  await pick([compressed]);
  await send("Blåbær på døra 🫐");

  await press("Back");
  await press(/^New case with this shop/);
  await fill("Product (optional)", "Stekeovn S60");
  await fill(DESCRIPTION, "Ovnen er kald");
  await pick([ofNewCase]);
  await press("Send complaint");
  await screen.findByLabelText(REPLY);
  await press("Back");
  await press(/^New case with this shop/);
  await fill(DESCRIPTION, "Halv klage");
  await press("Back");

  await enterCase();
  await waitFor(() => expect(keptFiles().filter((uri) => !uri.endsWith(".jpg"))).toEqual([]));
  holdDecoding();
  await fill(REPLY, "Halvt svar");
  await pick([original]);
  picker.killsApp = true;
  await press("Camera");
  await untilStored("/picker/");
  await killApp();

  const [{ text: tokens }] = phone.keychain.values();
  const { accessToken, refreshToken } = JSON.parse(tokens);
  const fixture = {
    scene: { address: standIn.email, shopId: shop.id, caseId, accessToken, refreshToken },
    storage: Object.fromEntries(phone.storage),
    keychain: Object.fromEntries(phone.keychain),
    files: Object.fromEntries(
      keptFiles().map((uri) => [uri.slice(disk.container.length + 1), readFakeFile(uri).toString("base64")]),
    ),
  };
  writeFileSync(`${__dirname}/fixtures/${version}.json`, `${JSON.stringify(fixture, null, 2)}\n`);
});
