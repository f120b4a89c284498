import type { Attachment } from "@complaint-tracker/contract";
import type { ReactElement } from "react";
import { PhotoGrid } from "./PhotoGrid";

export function SentPhotos({ attachments }: { attachments: Attachment[] }): ReactElement {
  return <PhotoGrid photos={attachments} />;
}
