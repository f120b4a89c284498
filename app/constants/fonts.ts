import { Poppins_400Regular } from "@expo-google-fonts/poppins/400Regular";
import { Poppins_500Medium } from "@expo-google-fonts/poppins/500Medium";
import { Poppins_600SemiBold } from "@expo-google-fonts/poppins/600SemiBold";
import { Poppins_700Bold } from "@expo-google-fonts/poppins/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { Platform } from "react-native";

/** What `useFonts` loads. Imported weight by weight, since a package's root brings every one. */
export const FONT_FILES = {
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
  Poppins_700Bold,
  ...Ionicons.font,
};

// Poppins has no Greek, Cyrillic or Arabic, for which a browser would otherwise take a serif.
const fallback = Platform.OS === "web" ? ", system-ui, sans-serif" : "";

export const fonts = {
  regular: `Poppins_400Regular${fallback}`,
  medium: `Poppins_500Medium${fallback}`,
  semibold: `Poppins_600SemiBold${fallback}`,
  bold: `Poppins_700Bold${fallback}`,
};
