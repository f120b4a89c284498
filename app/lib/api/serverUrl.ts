import Constants from "expo-constants";

const DEVELOPMENT_PORT = 3000;

/** With no slash at its end. In development the server runs on the computer that serves the bundle. */
export function serverUrl(): string {
  const chosen = process.env.EXPO_PUBLIC_API_URL?.trim();
  if (chosen) return chosen.replace(/\/+$/, "");
  const bundleHost = Constants.expoConfig?.hostUri;
  if (!__DEV__ || !bundleHost) throw new Error("This build has no server address. Set EXPO_PUBLIC_API_URL.");
  return `http://${bundleHost.replace(/:\d+$/, "")}:${process.env.EXPO_PUBLIC_API_PORT ?? DEVELOPMENT_PORT}`;
}
