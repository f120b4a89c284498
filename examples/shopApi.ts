export type Tracker = { serverUrl: string; shopKey: string };

export type Complaint = {
  submission: string;
  email: string;
  product: string;
  purchaseDate: string;
  description: string;
};

/** The part of a problem document that the form uses. */
type Problem = { code: string; field?: string };

export class TrackerRefusal extends Error {
  constructor(readonly problem: Problem) {
    super(problem.code);
  }
}

async function post(
  { serverUrl, shopKey }: Tracker,
  path: string,
  body: object,
): Promise<{ id: string; reference: string }> {
  const isUpload = body instanceof FormData;
  const response = await fetch(`${serverUrl}/shop${path}`, {
    method: "POST",
    headers: { authorization: `Bearer ${shopKey}`, ...(!isUpload && { "content-type": "application/json" }) },
    body: isUpload ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(60_000),
  });
  if (!response.ok) throw new TrackerRefusal((await response.json()) as Problem);
  return (await response.json()) as { id: string; reference: string };
}

/** The reference comes from the submission's id, so a form that is sent twice files one case. */
export function fileCase(tracker: Tracker, complaint: Complaint): ReturnType<typeof post> {
  return post(tracker, "/cases", {
    reference: `WEB-${complaint.submission.slice(0, 13).toUpperCase()}`,
    customerEmail: complaint.email,
    title: complaint.product,
    product: complaint.product,
    purchaseDate: complaint.purchaseDate || null,
    description: complaint.description,
  });
}

/** Adds the photos as the customer's first message, and gives the names of the files that were not usable photos. */
export async function passOnPhotos(
  tracker: Tracker,
  caseId: string,
  messageId: string,
  photos: File[],
): Promise<string[]> {
  const attachmentIds = [];
  const refused = [];
  for (const photo of photos) {
    const upload = new FormData();
    upload.set("file", photo);
    try {
      attachmentIds.push((await post(tracker, `/cases/${caseId}/attachments`, upload)).id);
    } catch (error) {
      const unusable =
        error instanceof TrackerRefusal && ["unsupported_image", "too_large"].includes(error.problem.code);
      if (!unusable) throw error;
      refused.push(photo.name);
    }
  }
  if (attachmentIds.length > 0) {
    await post(tracker, `/cases/${caseId}/messages`, { id: messageId, author: "customer", attachmentIds });
  }
  return refused;
}
