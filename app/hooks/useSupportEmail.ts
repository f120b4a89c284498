import { useQuery } from "@tanstack/react-query";
import { readAbout } from "@/services/signIn";
import { useRuntime } from "./useRuntime";

/** Undefined until the server has answered. */
export function useSupportEmail(): string | undefined {
  const { http } = useRuntime();
  return useQuery({ queryKey: ["about"], queryFn: () => readAbout(http) }).data?.supportEmail;
}
