import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useStore } from "zustand";
import type { Occupancy } from "@/lib/auth/occupancy";
import type { Account } from "@/lib/auth/session";
import { createQueryClient } from "@/lib/cache/queryStore";
import { CacheProvider } from "./CacheProvider";
import { SendingProvider } from "./SendingProvider";
import { AccountContext } from "./useAccount";
import { useAccountSync } from "./useAccountSync";
import { useRuntime } from "./useRuntime";

type Props = { occupancy: Occupancy; children: ReactNode };

/** Gives the screens the account, cache and outbox of whoever is signed in. None of them outlives the sign-in. */
export function AccountProvider(props: Props): ReactElement {
  const account = useStore(useRuntime().session.store, (state) => state.account);
  const [signedOutClient] = useState(createQueryClient);
  if (account) return <SignedIn key={account.address} account={account} {...props} />;
  return <QueryClientProvider client={signedOutClient}>{props.children}</QueryClientProvider>;
}

function SignedIn({ account, occupancy, children }: Props & { account: Account }): ReactElement {
  useEffect(() => occupancy.enter(account.address), [occupancy, account]);
  useAccountSync(account);
  return (
    <AccountContext value={account}>
      <CacheProvider address={account.address}>
        <SendingProvider>{children}</SendingProvider>
      </CacheProvider>
    </AccountContext>
  );
}
