import { screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { bringToFront, press, sendToBackground, waitUntilGone } from "../support/app";
import { launchCameraAsync, picker, requestCameraPermissionsAsync } from "../support/photoFakes/picker";
import { openCase, pick, previewsOf, send, shownIn, smallPhotos } from "./scene";

test("acceptance 7: with the camera denied, Camera shows an explanation with Open settings, and text still sends", async () => {
  const { received } = await openCase();
  picker.cameraAllowed = false;
  await press("Camera");

  await screen.findByText(/allow the app to use the camera in Settings/);
  expect(launchCameraAsync).not.toHaveBeenCalled();
  await press("Open settings");
  expect(openSettings).toHaveBeenCalledTimes(1);
  await send("Bare tekst");
  await shownIn("Bare tekst", "Sent");
  expect(await received()).toEqual([{ body: "Bare tekst", photos: [] }]);
});

test("the camera is asked for at its tap, never at launch or for the library", async () => {
  await openCase();
  await pick(await smallPhotos(1));
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  await pick(await smallPhotos(1), "Camera");
  expect(requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("the camera works on coming back from settings", async () => {
  await openCase();
  picker.cameraAllowed = false;
  await press("Camera");
  await press("Open settings");
  sendToBackground();
  picker.cameraAllowed = true;
  bringToFront();

  await pick(await smallPhotos(1), "Camera");
  await previewsOf(1);
  expect(screen.queryByText("Allow the camera")).toBeNull();
});

test.each([
  ["Library", "ERR_USER_REJECTED_PERMISSIONS", "Allow access to photos"],
  ["Camera", "ERR_USER_REJECTED_PERMISSIONS", "Allow the camera"],
  ["Camera", "ERR_MISSING_CAMERA_PERMISSION", "Allow the camera"],
])("%s refused as it opens, with %s, offers settings, and Not now closes that", async (button, code, title) => {
  await openCase();
  picker.failWith = code;
  await press(button);
  await screen.findByText(title);
  expect(screen.getByRole("button", { name: "Open settings" })).toBeVisible();
  await press("Not now");
  await waitUntilGone(() => screen.queryByText(title));
  expect(openSettings).not.toHaveBeenCalled();
});

test.each([
  ["Camera", "ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT", /No camera was found/],
  ["Library", "ERR_FAILED_TO_READ_IMAGE", /The photos could not be fetched/],
])("%s failing with %s gives a message, which the next pick clears", async (button, code, message) => {
  await openCase();
  picker.failWith = code;
  await press(button);
  await screen.findByText(message);
  await pick(await smallPhotos(1));
  await previewsOf(1);
  expect(screen.queryByText(message)).toBeNull();
});
