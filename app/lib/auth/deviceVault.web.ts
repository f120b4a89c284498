import { VAULT_KEY, type Tokens, type Vault } from "./vault";

/** A browser has no keychain. All tabs share localStorage, and hear of each other's changes to it. */
export const deviceVault: Vault = {
  read: async () => JSON.parse(localStorage.getItem(VAULT_KEY) ?? "null") as Tokens | null,
  write: async (tokens) => localStorage.setItem(VAULT_KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(VAULT_KEY),
  watch: (listener) => {
    window.addEventListener("storage", listener);
    return () => window.removeEventListener("storage", listener);
  },
};
