import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type Routes = {
  Welcome: undefined;
  CodeEntry: undefined;
  Cases: undefined;
  CaseDetail: { caseId: string };
  NewCase: { shopId: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
