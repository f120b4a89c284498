import type { Attachment, Case, ConsumerCase, ConsumerMessage, Message } from "@complaint-tracker/contract";
import type { KeyValue } from "../storage/keyValue";
import type { FormPart, PhotoFiles } from "./photoFiles";

export type Clock = {
  now: () => number;
  /** Gives the function that calls the timer off. */
  after: (ms: number, action: () => void) => () => void;
};

export type Upload = { caseId: string; id: string; file: FormPart };

/** Each call may be repeated: the ids make the server answer with what it has stored. */
export type Transport = {
  fileCase: (complaint: ConsumerCase, signal: AbortSignal) => Promise<Case>;
  upload: (upload: Upload, signal: AbortSignal, onProgress: (bytesSent: number) => void) => Promise<Attachment>;
  reply: (caseId: string, message: ConsumerMessage, signal: AbortSignal) => Promise<Message>;
};

/** What the server has stored. */
export type Arrival = { filed: Case } | { message: Message; attachments: Attachment[] };

/** A record has changed, because of `arrival` if there is one. */
export type TabNews = { id: string; arrival?: Arrival };

/** All running copies of the app that share one address's records: one on a phone, any number in a browser. */
export type Tabs = {
  /** Runs `work` when no other work of that name runs in any of them, in the order asked. */
  inTurn: <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;
  tellOthers: (news: TabNews) => void;
  listen: (listener: (news: TabNews) => void) => () => void;
};

/** All that an outbox is built from. */
export type OutboxParts = {
  address: string;
  storage: KeyValue;
  files: PhotoFiles;
  transport: Transport;
  tabs: Tabs;
  clock: Clock;
  random: () => number;
  newId: () => string;
  /** Awaited before the item leaves the queue, so that screens always find it in one place or the other. */
  onArrival: (arrival: Arrival) => Promise<void> | void;
  /** The cached copy of a case may be out of date, as when the server has refused a reply to it. */
  onCaseInDoubt: (caseId: string) => void;
};
