import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { screen, waitFor } from "@testing-library/react-native";
import { Modal } from "react-native";
import { killApp, launchApp, phone, press, relaunchApp, skipTime, standIn, waitUntilGone } from "../support/app";
import { wipeCacheFolder } from "../support/photoFakes/fileSystem";
import { enterCase, listWithCase, previewsOf, smallPhotos } from "./scene";

async function listWithShopPhotos(count) {
  const { shop, caseId } = await listWithCase();
  const upload = ({ bytes }) => succeeded(shop.upload(`/shop/cases/${caseId}/attachments`, bytes));
  const attachmentIds = (await Promise.all((await smallPhotos(count)).map(upload))).map(({ id }) => id);
  await shop.reply(caseId, "Slik ser delen ut", { attachmentIds });
  await relaunchApp();
  await screen.findByLabelText(/unread update/);
  return attachmentIds;
}

const inViewer = (label, file) =>
  waitFor(() =>
    expect(screen.getByRole("img", { name: label }).findByProps({ testID: "picture" }).props.source).toContain(file),
  );

test("thumbnails are fetched once, and show after a cold start with no connection", async () => {
  await listWithShopPhotos(2);
  await enterCase();
  await previewsOf(2);
  await killApp();
  phone.connected = false;
  await launchApp();
  await enterCase();
  await previewsOf(2);
  expect(standIn.count("GET /attachments/")).toBe(2);
});

test("thumbnails that the system has wiped are fetched again, though the token has expired", async () => {
  await listWithShopPhotos(2);
  await enterCase();
  await previewsOf(2);
  await killApp();
  wipeCacheFolder();
  await skipTime(24 * 3600);
  await launchApp();
  await enterCase();
  await previewsOf(2);
  expect(standIn.count("POST /auth/refresh")).toBe(1);
});

test("a thumbnail opens the viewer at its photo in full size, which turns pages and closes", async () => {
  const [first, second] = await listWithShopPhotos(2);
  await enterCase();
  await press("Photo 2 of 2");
  await inViewer("Photo 2 of 2", `${second}-full`);
  await press("Next photo");
  await press("Previous photo");
  await inViewer("Photo 1 of 2", `${first}-full`);
  await press("Close");
  await waitUntilGone(() => screen.queryByTestId("photo-stage"));
});

test("when the whole photo cannot be loaded, the viewer keeps the thumbnail, says so, and tries again at a tap", async () => {
  const [id] = await listWithShopPhotos(1);
  standIn.gate.switchTo({ mode: "unavailable", matching: `GET /attachments/${id}$` });
  await enterCase();
  await press("Photo 1 of 1");
  await screen.findByText("The photo could not be loaded in full size.");
  await inViewer("Photo 1 of 1", `${id}-thumbnail`);
  standIn.gate.switchTo();
  await press("Try again");
  await inViewer("Photo 1 of 1", `${id}-full`);
});

test("a Wi-Fi login page is never kept as a thumbnail", async () => {
  await listWithShopPhotos(1);
  standIn.gate.switchTo({ mode: 200, matching: "/thumbnail" });
  await enterCase();
  await screen.findByLabelText("Photo 1 of 1 could not be loaded");
  expect(screen.queryByTestId("picture")).toBeNull();
  standIn.gate.switchTo();
  await press("Photo 1 of 1 could not be loaded");
  await press("Close");
  await previewsOf(1);
});

test("the viewer turns with an iPhone, where a modal is otherwise upright only", async () => {
  await listWithShopPhotos(1);
  await enterCase();
  await press("Photo 1 of 1");
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toEqual(["portrait", "landscape"]);
});
