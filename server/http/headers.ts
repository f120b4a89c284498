import { SERVER_MARK_HEADER } from "@complaint-tracker/contract";

/** On every answer. Only the web app's own files may be cached. */
export const ANSWER_HEADERS = {
  [SERVER_MARK_HEADER]: "1",
  "x-content-type-options": "nosniff",
  "cache-control": "private, no-store",
};
