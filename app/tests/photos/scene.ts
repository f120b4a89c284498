import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { inspectPhoto, quarteredPhoto } from "../../../server/tests/support/images";
import { fill, launchSignedIn, press, standIn } from "../support/app";
import { listFakeFiles, readFakeFile } from "../support/photoFakes";
import { picker } from "../support/photoFakes/picker";

export const REPLY = "Your reply";
const TITLE = /Vaskemaskinen lekker/;

/** Photos that can be told apart at the shop: the first is 100 wide, the next 101. */
export const smallPhotos = (count, first = 0) =>
  Promise.all(
    Array.from({ length: count }, async (_, index) => ({
      name: `IMG_${first + index}.jpg`,
      bytes: await quarteredPhoto({ width: 100 + first + index, height: 60 }),
    })),
  );

/** Signs in with one case, and stays on the list. */
export async function listWithCase(shopFields?) {
  const shop = await standIn.api.addShop(shopFields);
  const { id: caseId } = await shop.fileCase(standIn.email);
  await launchSignedIn();
  await screen.findByText(TITLE);

  /** The consumer's messages as the shop has them, each photo inspected. */
  async function received(id = caseId) {
    const { messages } = await shop.readCase(id);
    const stored = async (photoId) => inspectPhoto(await succeeded(shop.get(`/shop/attachments/${photoId}`)));
    const own = messages.filter(({ author }) => author === "customer");
    return Promise.all(
      own.map(async ({ body, attachmentIds }) => ({ body, photos: await Promise.all(attachmentIds.map(stored)) })),
    );
  }
  return { shop, caseId, received };
}

export async function enterCase() {
  await press(TITLE);
  await screen.findByRole("button", { name: "Library", disabled: false });
}

export async function openCase() {
  const scene = await listWithCase();
  await enterCase();
  return scene;
}

/** Taps Library or Camera, picks the photos, and waits until the picker has handed them over. */
export async function pick(photos, button = "Library") {
  picker.next = photos;
  await press(button);
  await waitFor(() => expect(picker.next.length).toBe(0));
  await screen.findByRole("button", { name: button, busy: false });
}

/** Waits until this many photos show their previews. */
export const previewsOf = (count) =>
  waitFor(() => {
    const pictures = screen.getAllByTestId("picture");
    expect(pictures.filter(({ props }) => readFakeFile(props.source)).length).toBe(count);
    return pictures;
  });

export async function send(text?) {
  if (text) await fill(REPLY, text);
  await screen.findByRole("button", { name: "Send", disabled: false });
  await press("Send");
  await screen.findByRole("button", { name: "Send", disabled: true });
}

export function doubleTap(name) {
  const button = screen.getByRole("button", { name });
  fireEvent.press(button);
  fireEvent.press(button);
}

export const bubbleOf = (text) =>
  within(screen.getAllByTestId("message").find((bubble) => within(bubble).queryByText(text)));

export const shownIn = (text, words) => waitFor(() => bubbleOf(text).getByText(words));

export const keptFiles = () => listFakeFiles().filter((uri) => uri.includes("/Documents/"));
export const widthsOf = ({ photos }) => photos.map(({ width }) => width);
