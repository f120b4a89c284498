import { readableEmail } from "@complaint-tracker/contract";
import { useQuery } from "@tanstack/react-query";
import { openURL } from "expo-linking";
import { cacheKeys } from "@/lib/cache/keys";
import { readAbout } from "@/services/signIn";
import { useRuntime } from "./useRuntime";

type Support = { address: string; write: () => void };

/** The support contact. Undefined until the server has answered. */
export function useSupport(): Support | undefined {
  const { http } = useRuntime();
  const { data: about } = useQuery({ queryKey: cacheKeys.about, queryFn: () => readAbout(http) });
  if (!about) return undefined;
  return {
    address: readableEmail(about.supportEmail),
    // With no mail app nothing opens, and the address is there to be read.
    write: () => void openURL(`mailto:${about.supportEmail}`).catch(() => {}),
  };
}
