import type { i18n } from "i18next";
import { useCallback, useEffect, useState } from "react";
import { createOccupancy, type Occupancy } from "@/lib/auth/occupancy";
import { eraseCache } from "@/lib/cache/queryStore";
import { clearImageCaches } from "@/lib/media/imageCache";
import { createRuntime, type Runtime } from "@/lib/runtime";
import { declarePageLanguage } from "@/lib/settings/pageLanguage";
import { deviceStorage } from "@/lib/storage/deviceStorage";
import { createI18n } from "@/locales";
import { eraseUnsent } from "./eraseUnsent";

type Parts = { runtime: Runtime; i18n: i18n; occupancy: Occupancy };
type Status = "reading" | "ready" | "unreadable" | "insecure";

function createParts(): Parts {
  const occupancy = createOccupancy();
  const runtime = createRuntime(async (address, { keepUnsent }) => {
    await occupancy.vacated(address);
    await Promise.all([eraseCache(deviceStorage), clearImageCaches(), keepUnsent || eraseUnsent(address)]);
  });
  return { runtime, occupancy, i18n: createI18n(runtime.language.store.getState().language) };
}

/** Builds what lives as long as the app runs, and reads what the last run left on the device. */
export function useLaunch(): Parts & { status: Status; retry: () => void } {
  const [parts] = useState(createParts);
  const { runtime, i18n } = parts;
  const [status, setStatus] = useState<Status>("reading");

  const restore = useCallback(() => {
    runtime.restore().then(
      // A page served over plain HTTP, other than on localhost, lacks the locks and ids that sending needs.
      () => setStatus(globalThis.isSecureContext === false ? "insecure" : "ready"),
      () => setStatus("unreadable"),
    );
  }, [runtime]);

  useEffect(() => {
    const { store } = runtime.language;
    declarePageLanguage(store.getState().language);
    const stopLanguage = store.subscribe(({ language }, before) => {
      if (language === before.language) return;
      declarePageLanguage(language);
      void i18n.changeLanguage(language);
    });
    const stopWatching = runtime.watch();
    restore();
    return () => {
      stopLanguage();
      stopWatching();
    };
  }, [runtime, i18n, restore]);

  return { ...parts, status, retry: restore };
}
