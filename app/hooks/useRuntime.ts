import type { UiLanguage } from "@complaint-tracker/contract";
import { createContext, use } from "react";
import { useStore } from "zustand";
import type { Runtime } from "@/lib/runtime";

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime needs the App above it.");
  return runtime;
}

export type SignInState = "signed_out" | "awaiting_code" | "signed_in";

/** Decides which screens exist: Welcome, Code entry, or the rest. */
export function useSignInState(): SignInState {
  const { session, pendingCodes } = useRuntime();
  const signedIn = useStore(session.store, ({ account }) => account !== null);
  const awaitingCode = useStore(pendingCodes.store, ({ pending }) => pending !== null);
  if (signedIn) return "signed_in";
  return awaitingCode ? "awaiting_code" : "signed_out";
}

/** False also when the phone has a network but our server does not answer. */
export function useOnline(): boolean {
  return useStore(useRuntime().connection.store, ({ online }) => online);
}

/** A choice applies at once, and reaches the server by itself as soon as it can. */
export function useLanguage(): { language: UiLanguage; chooseLanguage: (language: UiLanguage) => void } {
  const { store, choose } = useRuntime().language;
  return { language: useStore(store, ({ language }) => language), chooseLanguage: choose };
}
