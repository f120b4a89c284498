import { IsRestoringProvider, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { createQueryClient, keepOnDevice } from "@/lib/cache/queryStore";
import { deviceStorage } from "@/lib/storage/deviceStorage";

type Props = { address: string; children: ReactNode };

/** Server data for one address. Nothing is fetched until the device's copy is on screen. */
export function CacheProvider({ address, children }: Props): ReactElement {
  const [client] = useState(createQueryClient);
  const [restoring, setRestoring] = useState(true);

  useEffect(() => {
    const mounted = new AbortController();
    void keepOnDevice(client, deviceStorage, address, mounted.signal).then(() => setRestoring(false));
    return () => mounted.abort();
  }, [client, address]);

  return (
    <QueryClientProvider client={client}>
      <IsRestoringProvider value={restoring}>{children}</IsRestoringProvider>
    </QueryClientProvider>
  );
}
