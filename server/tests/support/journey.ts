import { randomUUID } from "node:crypto";
import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { quarteredPhoto } from "./images";

/** A consumer's reply with one photo, by default a generated JPEG. Gives the photo's id. */
export async function replyWithPhoto(consumer, caseId, photo?) {
  const { id } = await succeeded(consumer.upload(`/cases/${caseId}/attachments`, photo ?? (await quarteredPhoto())));
  const message = { id: randomUUID(), body: "Her er bildet av typeskiltet.", attachmentIds: [id] };
  await succeeded(consumer.post(`/cases/${caseId}/messages`, message));
  return id;
}
