import { idSchema, SCREEN_PATHS } from "@complaint-tracker/contract";
import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { Platform } from "react-native";
import type { Routes } from "./navigation";

const config = {
  screens: {
    Welcome: SCREEN_PATHS.welcome,
    CodeEntry: SCREEN_PATHS.codeEntry,
    Cases: SCREEN_PATHS.cases,
    CaseDetail: SCREEN_PATHS.caseDetail,
    NewCase: SCREEN_PATHS.newCase,
    Settings: SCREEN_PATHS.settings,
  },
};

export type FirstScreen = "Welcome" | "CodeEntry" | "Cases";

/**
 * The stack that a web address opens, always with the first screen beneath, so that Back leads somewhere.
 * During sign-in a wanted case stays in the address as `?caseId=`, where it also survives a reload.
 */
function stackFor(first: FirstScreen, path: string): { name: string; params?: object }[] {
  const asked = getStateFromPath<Routes>(path, config)?.routes[0];
  const caseId = idSchema.safeParse((asked?.params as { caseId?: unknown } | undefined)?.caseId).data;
  if (first !== "Cases") return [{ name: first, params: caseId ? { caseId } : undefined }];
  if (caseId) return [{ name: first }, { name: "CaseDetail", params: { caseId } }];
  return asked?.name === "Settings" || asked?.name === "NewCase" ? [{ name: first }, asked] : [{ name: first }];
}

export function webLinks(first: FirstScreen): LinkingOptions<Routes> {
  return {
    enabled: Platform.OS === "web",
    prefixes: [],
    config,
    getStateFromPath: (path) => ({ routes: stackFor(first, path) }),
  };
}
