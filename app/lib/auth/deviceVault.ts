import * as SecureStore from "expo-secure-store";
import { VAULT_KEY, type Tokens, type Vault } from "./vault";

export const deviceVault: Vault = {
  read: async () => JSON.parse((await SecureStore.getItemAsync(VAULT_KEY)) ?? "null") as Tokens | null,
  write: (tokens) =>
    SecureStore.setItemAsync(VAULT_KEY, JSON.stringify(tokens), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(VAULT_KEY),
};
