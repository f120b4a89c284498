import type { Attachment, CaseHistory, Message, StatusEvent } from "@complaint-tracker/contract";

export type TimelineEntry = { id: string; at: string } & (
  | { kind: "filed"; current: boolean }
  | { kind: "status"; event: StatusEvent; current: boolean }
  | { kind: "message"; message: Message; photos: Attachment[] }
);

/** The filing, then messages and status changes together, oldest first. */
export function timelineOf({ id, createdAt, messages, statusEvents, attachments }: CaseHistory): TimelineEntry[] {
  const photosById = new Map(attachments.map((photo) => [photo.id, photo]));
  const entries: TimelineEntry[] = [
    ...messages.map((message) => ({
      kind: "message" as const,
      id: message.id,
      at: message.createdAt,
      message,
      photos: message.attachmentIds.flatMap((photoId) => photosById.get(photoId) ?? []),
    })),
    ...statusEvents.map((event) => ({
      kind: "status" as const,
      id: event.id,
      at: event.at,
      event,
      current: event === statusEvents.at(-1),
    })),
  ];
  entries.sort((one, other) => Date.parse(one.at) - Date.parse(other.at));
  return [{ kind: "filed", id: `filed-${id}`, at: createdAt, current: statusEvents.length === 0 }, ...entries];
}

/** Where the stretch that ends before `end` starts, when it has room for so many entries and each photo counts as one. */
export function stretchStart(entries: TimelineEntry[], end: number, room: number): number {
  let start = end;
  for (let used = 0; start > 0 && used < room;) {
    const entry = entries[--start];
    used += (entry?.kind === "message" && entry.photos.length) || 1;
  }
  return start;
}

/** The time of the shop's newest message or status change, unless the user has read it. */
export function newestUnreadAt({ messages, statusEvents, lastReadAt }: CaseHistory): string | undefined {
  return messages
    .filter(({ author }) => author === "shop")
    .map(({ createdAt }) => createdAt)
    .concat(statusEvents.map(({ at }) => at))
    .filter((at) => at > (lastReadAt ?? ""))
    .sort()
    .at(-1);
}
