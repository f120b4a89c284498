import type { User, UserChange } from "@complaint-tracker/contract";
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { cacheKeys } from "@/lib/cache/keys";
import { changeUser, readUser } from "@/services/user";
import { useAccount } from "./useAccount";

export function useUser(): UseQueryResult<User> {
  const { http } = useAccount();
  return useQuery({ queryKey: cacheKeys.user, queryFn: () => readUser(http) });
}

/** Changes are saved in the order in which they were made. */
export function useUserChange(): UseMutationResult<User, Error, UserChange> {
  const client = useQueryClient();
  const { http } = useAccount();
  return useMutation({
    scope: { id: "user" },
    mutationFn: (change: UserChange) => changeUser(http, change),
    onSuccess: async (user) => {
      await client.cancelQueries({ queryKey: cacheKeys.user });
      client.setQueryData(cacheKeys.user, user);
    },
  });
}
