import { useQuery } from "@tanstack/react-query";
import { cachedImageUri } from "@/lib/media/imageCache";
import { localPhotoUri } from "@/lib/media/photoFolder";
import { compressedFile } from "@/lib/outbox/outgoing";
import type { LocalPhoto } from "@/lib/outbox/views";
import { downloadPhoto, type PhotoSize } from "@/services/photoDownloads";
import { useAccount } from "./useAccount";

/** A sent photo is known by its id alone. One that is still on the device has a state. */
export type ShownPhoto = { id: string } & Partial<LocalPhoto>;

type PhotoUri = { uri: string | undefined; failed: boolean; retry: () => void };

const RETRY_AFTER_MS = 15_000;

// The address of a file holds for this launch only, and finding it needs no connection.
const ON_DEVICE = {
  persister: undefined,
  networkMode: "always",
  staleTime: Infinity,
  retry: false,
  refetchOnReconnect: true,
} as const;

/**
 * Where to find a photo's picture. Until a sent photo has been downloaded, the picture that it had while unsent stands
 * in, so a bubble does not blink as it turns to sent. Originals are never shown: that would decode ten at once.
 */
export function usePhotoUri({ id, state, file, fault }: ShownPhoto, size: PhotoSize): PhotoUri {
  const { address, http } = useAccount();
  const local = useQuery({
    ...ON_DEVICE,
    queryKey: ["photo", id, "local"],
    queryFn: () => localPhotoUri(address, compressedFile(id)),
    enabled: file === compressedFile(id) && fault !== "missing",
  });
  const sent = useQuery({
    ...ON_DEVICE,
    queryKey: ["photo", id, size],
    queryFn: () => cachedImageUri(`${id}-${size}`, () => downloadPhoto(http, id, size)),
    enabled: !state,
    refetchInterval: (query) => query.state.status === "error" && RETRY_AFTER_MS,
  });
  const source = state ? local : sent;
  return {
    uri: sent.data ?? (fault !== "missing" && (size === "thumbnail" || state) ? local.data : undefined),
    failed: source.isError,
    retry: () => void source.refetch(),
  };
}
