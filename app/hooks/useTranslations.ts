import type { Message, Translation } from "@complaint-tracker/contract";
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { cacheKeys } from "@/lib/cache/keys";
import { readLanguages, translateMessage } from "@/services/translation";
import { useAccount } from "./useAccount";

/** What the translation service offers: nothing, where the operator runs none. */
export function useOfferedLanguages(): UseQueryResult<string[]> {
  const { http } = useAccount();
  return useQuery({ queryKey: cacheKeys.languages, queryFn: () => readLanguages(http) });
}

type ByTarget = Record<string, Translation> | null;

type MessageTranslations = {
  /** The languages that need no connection. */
  cachedTargets: string[];
  /** Takes the target language. */
  request: UseMutationResult<Translation, Error, string>;
};

export function useMessageTranslations({ id, caseId }: Message): MessageTranslations {
  const client = useQueryClient();
  const { http } = useAccount();
  const queryKey = cacheKeys.translations(caseId, id);
  const { data: cached } = useQuery<ByTarget>({ queryKey, queryFn: skipToken });
  const request = useMutation({
    mutationFn: async (target: string) => cached?.[target] ?? translateMessage(http, id, target),
    onSuccess: (translation, target) => {
      client.setQueryData<ByTarget>(queryKey, (others) =>
        others === null ? null : { ...others, [target]: translation },
      );
    },
  });
  return { cachedTargets: Object.keys(cached ?? {}), request };
}
