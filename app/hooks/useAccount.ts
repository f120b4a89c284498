import { createContext, use } from "react";
import type { Account } from "@/lib/auth/session";

export const AccountContext = createContext<Account | null>(null);

/** The same object for as long as the signed-in screens are mounted. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error("useAccount is for the signed-in screens.");
  return account;
}
