import { expect } from "@playwright/test";

export const button = (page, name) => page.getByRole("button", { name, exact: true });

/** A case's card in the list. */
export const caseRow = (page, { reference }) => page.getByRole("button", { name: reference });

export const bubble = (page, text) => page.getByTestId("message").filter({ hasText: text });

export async function openCase(page, filed) {
  await caseRow(page, filed).click();
  await expect(page.getByTestId("timeline").getByRole("heading", { name: filed.title })).toBeAttached();
}

/** Every route of the API, and none of the web app's own files. A page cannot reload while the browser is offline. */
export const API = "^\\w+ /(auth|me|cases|messages|attachments|translation|about|health)\\b";

/** All that the app keeps in the browser's storage, as one text. */
export function storedText(page) {
  return page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open("complaint-tracker"));
    const records = await done(database.transaction("records").objectStore("records").getAll());
    database.close();
    return records.join("\n");
  });
}

/** Translates the shop's last message into the language of that name. */
export async function translateInto(page, label) {
  await button(page, "Translate").last().click();
  await page.getByRole("combobox", { name: "Translate to" }).selectOption({ label });
  await button(page.getByRole("dialog"), "Translate").click();
}
