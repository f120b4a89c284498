import type { AxiosInstance } from "axios";

export type PhotoSize = "thumbnail" | "full";

const SLOW_LINK_MS = 120_000;

export async function downloadPhoto(http: AxiosInstance, id: string, size: PhotoSize): Promise<ArrayBuffer> {
  const path = size === "thumbnail" ? `/attachments/${id}/thumbnail` : `/attachments/${id}`;
  return (await http.get<ArrayBuffer>(path, { responseType: "arraybuffer", timeout: SLOW_LINK_MS })).data;
}
