import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";
import { fill, phone, press, relaunchApp, setAirplaneMode, standIn, waitUntilGone } from "../support/app";
import { doubleTap, listWithCase, pick, previewsOf, smallPhotos, widthsOf } from "./scene";

const DESCRIPTION = "Describe the fault";
const PRODUCT = "Product (optional)";

async function openForm() {
  const scene = await listWithCase();
  await press(/^New case with this shop/);
  await screen.findByLabelText(DESCRIPTION);
  const filed = async () =>
    (await succeeded(scene.shop.get("/shop/cases"))).cases.filter(({ id }) => id !== scene.caseId);
  return { ...scene, filed };
}

async function chooseDate(moment) {
  const timestamp = moment.getTime();
  NativeModules.RNCDatePicker.open.mockResolvedValue({ action: "dateSetAction", timestamp });
  await press(/^Purchase date/);
  if (Platform.OS === "ios") {
    fireEvent(await screen.findByTestId("date-picker"), "change", { nativeEvent: { timestamp } });
    await press("Use this date");
  }
  await screen.findByRole("button", { name: "Clear the date" });
}

test("acceptance 9: a new case with a description appears under the shop with status Received", async () => {
  const { filed } = await openForm();
  await fill(DESCRIPTION, "Ovnen blir ikke varm.");
  await press("Send complaint");

  await screen.findByText("Case filed");
  expect(await filed()).toMatchObject([
    { description: "Ovnen blir ikke varm.", status: "received", purchaseDate: null },
  ]);
  await press("Back");
  await screen.findByText("2 cases");
  expect(screen.getAllByText("Received")).toHaveLength(2);
  await press(/^New case with this shop/);
  expect(await screen.findByLabelText(DESCRIPTION)).toHaveDisplayValue("");
});

test("product, date and photos survive a kill, and reach the shop once after a double tap", async () => {
  const { filed, received } = await openForm();
  await fill(PRODUCT, "Stekeovn S60");
  await chooseDate(new Date(2024, 1, 29, 0, 5));
  await fill(DESCRIPTION, "Døra lukker ikke.");
  await pick(await smallPhotos(2));
  await previewsOf(2);
  await relaunchApp();

  await press(/^New case with this shop/);
  expect(await screen.findByLabelText(PRODUCT)).toHaveDisplayValue("Stekeovn S60");
  expect(screen.getByText("29 Feb 2024")).toBeVisible();
  doubleTap("Send complaint");
  await screen.findByText("Sent");
  const cases = await filed();
  expect(cases).toMatchObject([
    { product: "Stekeovn S60", purchaseDate: "2024-02-29", description: "Døra lukker ikke." },
  ]);
  expect((await received(cases[0].id)).map(widthsOf)).toEqual([[100, 101]]);
});

test("each field says what is wrong with it, and nothing is filed until that is mended", async () => {
  const { filed } = await openForm();
  await fill(PRODUCT, "x".repeat(201));
  await chooseDate(new Date(Date.now() + 4 * 86_400_000));
  await fill(DESCRIPTION, " \n\u00a0");
  await press("Send complaint");
  await screen.findByText("Describe the fault, so that the shop can help you.");
  expect(screen.getByText("The text is too long. The limit is 200 characters.")).toBeVisible();
  expect(screen.getByText("The purchase date cannot be in the future.")).toBeVisible();
  expect(standIn.count("POST /cases$")).toBe(0);

  await fill(PRODUCT, "  Ovn  ");
  await press("Clear the date");
  await fill(DESCRIPTION, "Kald");
  await press("Send complaint");
  await screen.findByText("Case filed");
  expect(await filed()).toMatchObject([{ product: "Ovn", purchaseDate: null, description: "Kald" }]);
});

test("offline, the new case opens and is listed as not yet with the shop, and is filed on reconnect", async () => {
  const { filed } = await openForm();
  setAirplaneMode(true);
  await fill(DESCRIPTION, "Skrevet uten nett");
  await press("Send complaint");
  await screen.findByText(/It gets a reference when the shop has received it/);
  await press("Back");
  expect(within(await screen.findByTestId("unsent-row")).getByText("Not sent yet")).toBeVisible();

  setAirplaneMode(false);
  await screen.findByText("2 cases");
  await waitUntilGone(() => screen.queryByTestId("unsent-row"));
  expect(await filed()).toHaveLength(1);
});

test("a new case that is refused stays in the list with its text, Copy and Remove", async () => {
  await openForm();
  standIn.gate.switchTo({ mode: "new_cases_unsupported", matching: "POST /cases$" });
  await fill(PRODUCT, "Stekeovn");
  await fill(DESCRIPTION, "Avvist, men ikke tapt");
  await press("Send complaint");
  await screen.findByText(/This shop no longer takes new cases/);
  await press("Back");

  const row = within(await screen.findByTestId("unsent-row"));
  for (const text of ["New case: Stekeovn", "Avvist, men ikke tapt", "Not sent", "Remove"]) {
    expect(row.getByText(text)).toBeVisible();
  }
  await press("Copy");
  await waitFor(() => expect(phone.clipboard).toBe("Avvist, men ikke tapt"));
});

test("with the disk full, the form stays as it is and says why", async () => {
  const { filed } = await openForm();
  phone.failing.storageWrite = true;
  await fill(DESCRIPTION, "Ingen plass");
  await press("Send complaint");
  await screen.findByText(/because the device is full/);
  expect(screen.getByLabelText(DESCRIPTION)).toHaveDisplayValue("Ingen plass");
  expect(await filed()).toEqual([]);
});
