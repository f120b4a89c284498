import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { colors } from "@/constants/design";
import { useSignInState } from "@/hooks/useRuntime";
import { webLinks } from "@/lib/links";
import type { Routes } from "@/lib/navigation";
import CodeEntry from "./auth/CodeEntry";
import Welcome from "./auth/Welcome";
import CaseDetail from "./main/CaseDetail";
import Cases from "./main/Cases";
import NewCase from "./main/NewCase";
import Settings from "./main/Settings";

const Stack = createNativeStackNavigator<Routes>();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const FIRST_SCREEN = { signed_out: "Welcome", awaiting_code: "CodeEntry", signed_in: "Cases" } as const;

/** Which screens exist follows from the sign-in state alone. Each change of it starts afresh from the web address. */
export function Navigator(): ReactElement {
  const { t } = useTranslation();
  const first = FIRST_SCREEN[useSignInState()];
  const linking = useMemo(() => webLinks(first), [first]);
  const formatter = (options?: { title?: string }): string =>
    [options?.title, t("common.appName")].filter(Boolean).join(" – ");

  return (
    <NavigationContainer key={first} theme={THEME} linking={linking} documentTitle={{ formatter }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {first === "Welcome" && (
          <Stack.Screen name="Welcome" component={Welcome} options={{ title: t("common.signIn") }} />
        )}
        {first === "CodeEntry" && (
          <Stack.Screen name="CodeEntry" component={CodeEntry} options={{ title: t("common.enterCode") }} />
        )}
        {first === "Cases" && (
          <>
            <Stack.Screen name="Cases" component={Cases} />
            <Stack.Screen name="CaseDetail" component={CaseDetail} getId={({ params }) => params.caseId} />
            <Stack.Screen name="NewCase" component={NewCase} options={{ title: t("newCase.title") }} />
            <Stack.Screen name="Settings" component={Settings} options={{ title: t("settings.title") }} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
