import type { File } from "node:buffer";
import { createHash } from "node:crypto";

export type Tracker = { serverUrl: string; shopKey: string };

export type Complaint = {
  /** Random, and new each time the form is opened. */
  submission: string;
  email: string;
  product: string;
  purchaseDate: string;
  description: string;
};

/** The parts of the answers that the form uses. */
type Problem = { code: string; field?: string };
type Stored = { id: string; reference: string };

const MAX_PHOTO_BYTES = 10 * 2 ** 20;

export class TrackerRefusal extends Error {
  constructor(readonly problem: Problem) {
    super(problem.code);
  }
}

async function post({ serverUrl, shopKey }: Tracker, path: string, body: object): Promise<Stored> {
  const isUpload = body instanceof FormData;
  const response = await fetch(`${serverUrl}/shop${path}`, {
    method: "POST",
    headers: { authorization: `Bearer ${shopKey}`, ...(!isUpload && { "content-type": "application/json" }) },
    body: isUpload ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(60_000),
  });
  if (!response.ok) throw new TrackerRefusal((await response.json()) as Problem);
  return (await response.json()) as Stored;
}

/** A UUID that the same content always gives, which makes a write safe to repeat. */
function idOf(...content: (string | Uint8Array)[]): string {
  const hex = content.reduce((hash, part) => hash.update(part), createHash("sha256")).digest("hex");
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

/** A form that is sent twice files one case. One that is filled in anew, after Back, files another. */
export function fileCase(tracker: Tracker, complaint: Complaint): Promise<Stored> {
  return post(tracker, "/cases", {
    reference: `WEB-${idOf(JSON.stringify(complaint)).slice(0, 13).toUpperCase()}`,
    customerEmail: complaint.email,
    title: complaint.product,
    product: complaint.product,
    purchaseDate: complaint.purchaseDate || null,
    description: complaint.description,
  });
}

/** Whether the file was a usable photo. */
async function stagePhoto(tracker: Tracker, caseId: string, id: string, photo: File): Promise<boolean> {
  if (photo.size > MAX_PHOTO_BYTES) return false;
  const upload = new FormData();
  upload.set("id", id);
  upload.set("file", photo);
  try {
    await post(tracker, `/cases/${caseId}/attachments`, upload);
    return true;
  } catch (error) {
    const unusable = error instanceof TrackerRefusal && ["unsupported_image", "too_large"].includes(error.problem.code);
    if (!unusable) throw error;
    return false;
  }
}

/** Adds the photos as the customer's first message, and gives the names of the files that were not usable photos. */
export async function passOnPhotos(tracker: Tracker, caseId: string, photos: File[]): Promise<string[]> {
  const contents = await Promise.all(photos.map(async (photo) => new Uint8Array(await photo.arrayBuffer())));
  const messageId = idOf(caseId, ...contents);
  const attachmentIds = [];
  const refused = [];
  for (const [place, photo] of photos.entries()) {
    const id = idOf(messageId, String(place));
    if (await stagePhoto(tracker, caseId, id, photo)) attachmentIds.push(id);
    else refused.push(photo.name);
  }
  if (attachmentIds.length > 0) {
    await post(tracker, `/cases/${caseId}/messages`, { id: messageId, author: "customer", attachmentIds });
  }
  return refused;
}
